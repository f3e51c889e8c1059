import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, IconButton, Row } from '../../components';
import { useServices } from '../../services';
import { addDays, useFormatters } from '../../utils';
import type { CalendarDate } from '../../utils';

export function DateStepper({
  date,
  onChange,
}: {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}): ReactElement {
  const { Dialog } = useServices().dateTimePicker;
  const { getToday, formatRelativeDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <Chip
        icon={Calendar}
        label={formatRelativeDate(date)}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <Dialog
          mode="date"
          title="Day"
          initialValue={date}
          maximumDate={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={value => {
            setIsPickerOpen(false);
            onChange(value);
          }}
        />
      )}
    </Row>
  );
}
