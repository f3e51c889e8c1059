import type { ReactElement } from 'react';
import { BrandMark, Stack } from '../../components';

/** Continues the native launch screen while the session loads. */
export function SplashScreen(): ReactElement {
  return (
    <Stack
      fill
      align="center"
      justify="center"
      accessible
      role="progressbar"
      aria-label="Loading Frontrack"
    >
      <BrandMark size={96} />
    </Stack>
  );
}
