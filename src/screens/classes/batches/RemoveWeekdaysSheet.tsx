import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet, IconHalo } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { formatCount } from '../../../utils';
import { formatWeekdays } from './weekdays';

interface RemoveWeekdaysSheetProps extends SheetVisibilityProps {
  weekdays: readonly number[];
  /** Called once the sheet has left the screen. */
  onConfirm: () => void;
}

export function RemoveWeekdaysSheet({
  weekdays,
  onConfirm,
  ...sheetProps
}: RemoveWeekdaysSheetProps): ReactElement {
  const isConfirmed = useRef(false);

  function handleHidden(): void {
    if (isConfirmed.current) {
      isConfirmed.current = false;
      onConfirm();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onHidden={handleHidden}
      illustration={<IconHalo icon={CalendarX} tone="danger" size={56} />}
      title={`Remove ${formatCount(weekdays.length, 'day')}?`}
      message={`Classes on ${formatWeekdays(weekdays)} leave the schedule. Their bookings are cancelled for good, and the members are told.`}
      confirmLabel="Remove and save"
      cancelLabel="Go back"
      isDestructive
      onConfirm={() => {
        isConfirmed.current = true;
        sheetProps.onClose();
      }}
    />
  );
}
