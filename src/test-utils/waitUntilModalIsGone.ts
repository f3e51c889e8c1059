import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Stops at the first frame in which no modal covers the screen. */
export async function waitUntilModalIsGone(): Promise<void> {
  while (screen.UNSAFE_queryByType(Modal)?.props.visible) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}
