export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  field: 48,
  button: 52,
  fab: 56,
  icon: 20,
  iconLarge: 22,
  iconSmall: 16,
} as const;
