import { act } from '@testing-library/react-native';

/** Advances the fake timers by `durationMs` and renders the updates that follow. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
