import { act } from '@testing-library/react-native';
import type { Services } from '../services';
import { pressButton } from './pressButton';

/** Picks `value`, as `YYYY-MM-DD` or `HH:mm`, in the date or time field named `label`. */
export async function pickDateTime(
  services: Services,
  label: string,
  value: string,
): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  const { onConfirm } = jest.mocked(services.dateTimePicker.Dialog as jest.Mock)
    .mock.lastCall[0];
  await act(async () => onConfirm(value));
}
