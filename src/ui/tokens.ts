export const colors = {
  background: '#0A0A18',
  black: '#000000',
  surface: '#FFFFFF0E',
  surfacePressed: '#FFFFFF1F',
  border: '#FFFFFF17',
  /** Opaque surface of sheets and toasts. */
  raised: '#1A1930',
  tabBar: '#0C0C1C',
  coverBottom: '#12112A',
  sphereCore: '#0D0C1F',
  scrim: '#000000A6',
  track: '#FFFFFF29',
  inactive: '#34334A',
  thumb: '#FFFFFF',
  text: '#F5F1EA',
  textMuted: '#ABA8C0',
  textDisabled: '#8A87A0',
  textOnAccent: '#15122B',
  destructive: '#FF9D94',
} as const;

/** A 4 dp grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 16, card: 22, sheet: 28, pill: 28 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  row: 52,
  icon: 20,
  maxContentWidth: 520,
} as const;

export const opacities = {
  pressed: 0.7,
  disabled: 0.4,
  /** The palette's shadow at the top edge of a screen. */
  backdrop: 0.62,
  /** The palette's base behind a selected option. */
  selection: 0.3,
} as const;

export const durationsMs = { control: 160, crossFade: 450 } as const;

/** Returns `#RRGGBBAA` for a `#RRGGBB` colour and an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
