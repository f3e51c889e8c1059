export {
  applyOpacity,
  colors,
  getCategoryTone,
  getTintColor,
  toneColors,
} from './colors';
export type { ColorName, Tone } from './colors';
export { radii } from './radii';
export { sizes, spacing } from './spacing';
export type { SpacingName } from './spacing';
export { typography } from './typography';
export type { TextVariant } from './typography';
