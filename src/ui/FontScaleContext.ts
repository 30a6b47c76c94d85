import { createContext, use } from 'react';

const LARGE_TEXT_SCALE = 1.3;

/** The system font scale, read once at the root instead of by every text. */
export const FontScaleContext = createContext(1);

/** Whether side-by-side content should stack to leave room for its text. */
export function useIsLargeText(): boolean {
  return use(FontScaleContext) >= LARGE_TEXT_SCALE;
}
