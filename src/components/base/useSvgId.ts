import { useId } from 'react';

/** Returns a unique id that is valid in an SVG `url(#id)` reference. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
