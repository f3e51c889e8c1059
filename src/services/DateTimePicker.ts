import type { ComponentType } from 'react';

/** Values are wall-clock strings without a time zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DateTimePicker {
  /**
   * Opens when mounted; unmount it in each callback. Render it inside the field, because iOS
   * presents a modal above an open sheet only when it is a descendant of that sheet.
   */
  Dialog: ComponentType<DateTimeDialogProps>;
}
