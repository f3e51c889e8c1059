import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { colors } from '../../theme';

const INDICATOR_COLORS = [colors.accent];

/** Returns a pull-to-refresh control that spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isPending, setIsPending] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  async function handleRefresh(): Promise<void> {
    setIsPending(true);
    try {
      await onRefresh?.();
    } finally {
      setIsPending(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={INDICATOR_COLORS}
      progressBackgroundColor={colors.raised}
    />
  );
}
