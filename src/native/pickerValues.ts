import type { DateTimeDialogProps } from '../services';
import { moment } from '../utils';

type PickerMode = DateTimeDialogProps['mode'];

// Native pickers exchange instants in the phone's time zone. A date is anchored at noon and a time
// on a day without a clock change, so that the wall-clock value exists in every zone.
const TIME_ANCHOR_DATE = '2020-01-15';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return moment(
    mode === 'date' ? `${value}T12:00` : `${TIME_ANCHOR_DATE}T${value}`,
  ).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function parseDateBounds({
  minimumDate,
  maximumDate,
}: DateTimeDialogProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  // The picker throws for a maximum before the minimum, such as an end date that has passed.
  const hasMaximum = maximumDate && maximumDate >= (minimumDate ?? '');
  return {
    minimumDate: minimumDate
      ? parsePickerValue('date', minimumDate)
      : undefined,
    maximumDate: hasMaximum ? parsePickerValue('date', maximumDate) : undefined,
  };
}
