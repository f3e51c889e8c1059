export const radii = {
  small: 8,
  field: 12,
  card: 14,
  button: 14,
  hero: 18,
  sheet: 24,
  pill: 999,
} as const;
