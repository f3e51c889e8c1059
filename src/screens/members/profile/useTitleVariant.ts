import { useIsNarrow } from '../../../components';
import type { TextVariant } from '../../../theme';

const MAX_SHORT_LENGTH = 16;

/** Returns a smaller variant for a long `title`, which would otherwise fill the screen. */
export function useTitleVariant(title: string): TextVariant {
  const isNarrow = useIsNarrow();
  if (title.length <= MAX_SHORT_LENGTH) {
    return isNarrow ? 'subtitle' : 'title';
  }
  return isNarrow ? 'heading' : 'subtitle';
}
