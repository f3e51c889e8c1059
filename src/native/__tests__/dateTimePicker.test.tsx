import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimeDialogProps } from '../../services';
import { renderWithProviders } from '../../test-utils';
import { finishAnimations } from '../../test-utils/finishAnimations';
import { AndroidDateTimeDialog } from '../AndroidDateTimeDialog';
import { IosDateTimeDialog } from '../IosDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const nativePicker = NativePicker as jest.Mock;

function createProps(
  overrides: Partial<DateTimeDialogProps> = {},
): DateTimeDialogProps {
  return {
    mode: 'date',
    title: 'Starts',
    initialValue: '2027-01-31',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

function pickDate(date: Date) {
  act(() => nativePicker.mock.lastCall[0].onValueChange({}, date));
}

beforeEach(() => nativePicker.mockClear());

describe('AndroidDateTimeDialog', () => {
  it.each([
    ['date', '2027-01-31', '2027-02-28'],
    ['time', '09:00', '23:45'],
  ] as const)(
    'confirms the wall-clock %s',
    (mode, initialValue, expectedValue) => {
      const props = createProps({ mode, initialValue });
      render(<AndroidDateTimeDialog {...props} />);

      pickDate(new Date(2027, 1, 28, 23, 45));

      expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
    },
  );

  it('passes no maximum that precedes the minimum', () => {
    const bounds = { minimumDate: '2027-01-31', maximumDate: '2027-01-30' };

    render(<AndroidDateTimeDialog {...createProps(bounds)} />);

    expect(nativePicker.mock.lastCall[0].maximumDate).toBeUndefined();
  });

  it('does not reset the open dialog when its parent renders', () => {
    render(<AndroidDateTimeDialog {...createProps()} />);

    screen.rerender(<AndroidDateTimeDialog {...createProps()} />);

    expect(nativePicker).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimeDialog', () => {
  function renderDialog(props: DateTimeDialogProps) {
    return renderWithProviders(<IosDateTimeDialog {...props} />);
  }

  async function closeDialog(buttonName: string) {
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    await finishAnimations();
  }

  it('confirms nothing when it is closed', async () => {
    const props = createProps();
    await renderDialog(props);

    await closeDialog('Close');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the picked date on Done', async () => {
    const props = createProps();
    await renderDialog(props);

    pickDate(new Date(2027, 1, 28));
    await closeDialog('Done');

    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-28');
  });

  it('confirms the bound when the initial value is out of range', async () => {
    const props = createProps({ minimumDate: '2027-03-01' });
    await renderDialog(props);

    await closeDialog('Done');

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-01');
  });
});
