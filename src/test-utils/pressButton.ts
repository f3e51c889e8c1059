import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button named `name` is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The handler's promise is not awaited: it may depend on a later press.
  await act(async () => {
    fireEvent.press(button);
  });
}
