export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;
export const SIZE = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  /** The width of the centred column on tablets. */
  column: 640,
} as const;
