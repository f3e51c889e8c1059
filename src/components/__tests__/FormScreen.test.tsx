import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { renderWithProviders } from '../../test-utils';
import { Button, FormScreen, SelectField, TextField } from '..';

const FIELD_LAYOUT = { y: 500, height: 80 };
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function Form({ errorMessage }: { errorMessage?: string }) {
  const { control, setError } = useForm({
    defaultValues: { note: '', city: '' },
  });
  const rejectCity = () =>
    setError('city', { message: 'Choose a city.' }, { shouldFocus: true });
  return (
    <FormScreen
      errorMessage={errorMessage}
      footer={<Button label="Save" onPress={rejectCity} />}
    >
      <TextField control={control} name="note" label="Note" />
      <SelectField control={control} name="city" label="City" options={[]} />
    </FormScreen>
  );
}

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

async function renderFocusedField(viewportHeight: number) {
  await renderWithProviders(<Form />);
  resizeViewport(viewportHeight);
  fireEvent(screen.getByLabelText('Note'), 'focus');
}

beforeEach(() => {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, FIELD_LAYOUT.y, 320, FIELD_LAYOUT.height),
    );
});

it('does not scroll for a focused field that is in view', async () => {
  await renderFocusedField(700);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls the focused field above the keyboard', async () => {
  await renderFocusedField(700);

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 292 });
});

it('scrolls back to an invalid picker field', async () => {
  await renderWithProviders(<Form />);
  resizeViewport(700);
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { y: 900 } },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(scrollTo).toHaveBeenCalledWith({ y: 488 });
});

it('announces a failed save to a screen reader', async () => {
  await renderWithProviders(<Form errorMessage="You’re offline." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You’re offline.',
  );
});
