import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { BookingState, Mark, RosterEntry } from '../../../api';
import { IconButton, ListRow, Pill, Text } from '../../../components';
import { formatCount, formatOrdinal } from '../../../utils';
import { MemberAvatar } from '../../members/MemberAvatar';

interface RosterRowProps {
  entry: RosterEntry;
  state: BookingState;
  /** Replaces the member's class count. */
  note?: string;
  /** Shows the present and absent buttons. */
  onMark?: (state: Mark) => void;
  onPress?: () => void;
}

function describeEntry({
  previousClassCount,
  sessionsLeft,
}: RosterEntry): ReactElement | string {
  if (previousClassCount === 0) {
    return <Text color="warning">First class</Text>;
  }
  return sessionsLeft === null
    ? `${formatOrdinal(previousClassCount + 1)} class`
    : `${formatCount(sessionsLeft, 'session')} left`;
}

export function RosterRow({
  entry,
  state,
  note,
  onMark,
  onPress,
}: RosterRowProps): ReactElement {
  const isPresent = state === 'attended';
  const isAbsent = state === 'no_show';
  return (
    <ListRow
      title={entry.name}
      subtitle={note ?? describeEntry(entry)}
      leading={<MemberAvatar member={entry} />}
      onPress={onPress}
      trailing={
        !onMark &&
        (isPresent || isAbsent) && (
          <Pill
            label={isPresent ? 'Present' : 'No-show'}
            tone={isPresent ? 'accent' : 'danger'}
          />
        )
      }
      action={
        onMark && (
          <>
            <IconButton
              icon={X}
              label={`${entry.name} absent`}
              variant={isAbsent ? 'danger' : 'secondary'}
              isChecked={isAbsent}
              onPress={() => onMark(isAbsent ? 'booked' : 'no_show')}
            />
            <IconButton
              icon={Check}
              label={`${entry.name} present`}
              variant={isPresent ? 'primary' : 'secondary'}
              isChecked={isPresent}
              onPress={() => onMark(isPresent ? 'booked' : 'attended')}
            />
          </>
        )
      }
    />
  );
}
