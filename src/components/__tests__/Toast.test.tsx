import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test-utils';
import { Button, useToast } from '..';

function SaveButton({ onUndo }: { onUndo?: () => void }) {
  const toast = useToast();
  return (
    <Button
      label="Save"
      onPress={() =>
        toast.showSuccess('Saved', onUndo && { label: 'Undo', onPress: onUndo })
      }
    />
  );
}

async function showToast(onUndo?: () => void) {
  const context = await renderWithProviders(<SaveButton onUndo={onUndo} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return context;
}

it('shows the message with a haptic tick', async () => {
  const { services } = await showToast();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(services.haptics.trigger).toHaveBeenCalledWith('success');
});

it('hides the message after its duration', async () => {
  await showToast();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('runs the action once and hides the message', async () => {
  const onUndo = jest.fn();
  await showToast(onUndo);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});
