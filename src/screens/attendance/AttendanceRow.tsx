import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Attendance } from '../../api';
import { ListRow, Text } from '../../components';
import { useAppSelector, useBranches } from '../../store';
import { selectPendingMutations } from '../../store/offline';
import { joinDetails, useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { ATTENDANCE_SOURCE_LABELS } from './attendanceSources';
import { formatAttendanceTimes } from './formatAttendanceTimes';

interface AttendanceRowProps {
  attendance: Attendance;
  action: ReactNode;
}

export function AttendanceRow({
  attendance,
  action,
}: AttendanceRowProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { memberId, memberName, memberBranchId, photoId, checkOut } =
    attendance;
  const canOpenProfile = useBranches().some(
    branch => branch.id === memberBranchId,
  );
  const isPending = useAppSelector(state =>
    selectPendingMutations(state).some(
      ({ request }) =>
        request.id === attendance.id ||
        (request.memberId === memberId && request.checkOut === checkOut),
    ),
  );

  return (
    <ListRow
      title={memberName}
      leading={<MemberAvatar member={{ name: memberName, photoId }} />}
      subtitle={
        <>
          {joinDetails(
            formatAttendanceTimes(attendance, formatters),
            ATTENDANCE_SOURCE_LABELS[attendance.source],
            memberBranchId !== attendance.branchId && 'visitor',
          )}
          {isPending && (
            <>
              {' · '}
              <Text color="warning">pending</Text>
            </>
          )}
          {attendance.isFlagged && (
            <Text color="danger">{'\nNo active plan'}</Text>
          )}
          {attendance.overrideReason && (
            <Text color="warning">{`\nOverride: ${attendance.overrideReason}`}</Text>
          )}
        </>
      }
      subtitleLineCount={3}
      action={action}
      onPress={
        canOpenProfile
          ? () => navigation.navigate('MemberProfile', { memberId })
          : undefined
      }
    />
  );
}
