export const colors = {
  background: '#151718',
  surface: '#1E2024',
  raised: '#24272C',
  selected: '#33363D',
  border: 'rgba(255,255,255,0.05)',
  borderStrong: 'rgba(255,255,255,0.1)',
  track: 'rgba(255,255,255,0.08)',
  backdrop: '#000000',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSoft: '#BDC3CB',
  textMuted: '#9A9EA5',
  onAccent: '#1A1A1A',

  accent: '#8DC28A',
  accentDeep: '#1A3326',
  slate: '#5B7A95',

  warning: '#F0B830',
  danger: '#F0827E',
  info: '#7FB2F5',
  coral: '#F09A76',
  violet: '#C79BEB',
  teal: '#5FD3CB',

  paper: '#F6F5F0',
  paperText: '#1A1A1A',
  paperTextMuted: '#5C5F63',
  paperBorder: '#C9C8C2',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground colors that are legible on a `TINT_OPACITY` fill of themselves. */
export const toneColors = {
  accent: colors.accent,
  warning: colors.warning,
  danger: colors.danger,
  info: colors.info,
  coral: colors.coral,
  violet: colors.violet,
  teal: colors.teal,
  neutral: colors.textSoft,
} as const;

export type Tone = keyof typeof toneColors;

const TINT_OPACITY = 0.14;
const CATEGORY_TONES: readonly Tone[] = [
  'warning',
  'info',
  'coral',
  'accent',
  'violet',
  'teal',
];

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** Returns the translucent fill behind text or an icon of `tone`. */
export function getTintColor(tone: Tone): string {
  return applyOpacity(toneColors[tone], TINT_OPACITY);
}

/** Hashes `key` to a tone, so one person or batch has the same color on every screen. */
export function getCategoryTone(key: string): Tone {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 65521;
  }
  return CATEGORY_TONES[hash % CATEGORY_TONES.length] ?? 'accent';
}
