export interface Layout {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const LAYOUTS = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 28 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'large-text': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 2,
  },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;
