import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { IconButton, SegmentedControl, useIsNarrow } from '../../../components';
import type { Option } from '../../../components';
import type { ScheduleView } from './useSchedule';

const VIEW_OPTIONS: readonly Option<ScheduleView>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

interface ScheduleViewSwitchProps {
  view: ScheduleView;
  onChange: (view: ScheduleView) => void;
}

/** Becomes one button on a narrow screen, where two segments would cut off the title. */
export function ScheduleViewSwitch({
  view,
  onChange,
}: ScheduleViewSwitchProps): ReactElement {
  const otherView = view === 'day' ? 'week' : 'day';
  return useIsNarrow() ? (
    <IconButton
      icon={otherView === 'week' ? List : CalendarDays}
      label={`Show the ${otherView}`}
      onPress={() => onChange(otherView)}
    />
  ) : (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={view}
      onChange={onChange}
    />
  );
}
