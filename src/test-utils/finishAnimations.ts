import { act } from '@testing-library/react-native';

/** Lets a sheet finish entering or leaving, and the next one take its place. */
export async function finishAnimations(): Promise<void> {
  // Each step flushes the render that starts the next animation or timer.
  for (let step = 0; step < 4; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}
