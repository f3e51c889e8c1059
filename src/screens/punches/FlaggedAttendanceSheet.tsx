import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useOverrideAttendanceMutation } from '../../api';
import type { Attendance } from '../../api';
import {
  Button,
  ConfirmSheet,
  Row,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { useFormatters } from '../../utils';
import { OverrideSheet } from '../attendance/OverrideSheet';
import { useUndoCheckIn } from '../attendance/useUndoCheckIn';
import { MemberAvatar } from '../members/MemberAvatar';

type Step = 'choice' | 'override' | 'remove' | 'closed';

interface FlaggedAttendanceSheetProps {
  attendance: Attendance;
  onCheckOut: () => void;
  onHidden: () => void;
}

/** Opens when mounted. Resolves a visit that a terminal allowed without an active plan. */
export function FlaggedAttendanceSheet({
  attendance,
  onCheckOut,
  onHidden,
}: FlaggedAttendanceSheetProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { formatTime } = useFormatters();
  const undoCheckIn = useUndoCheckIn();
  const [override] = useOverrideAttendanceMutation();
  const [step, setStep] = useState<Step>('choice');
  const { id, memberId, memberName, photoId } = attendance;
  const member = { name: memberName, photoId };
  const sharedProps = {
    onClose: () => setStep('closed'),
    // A sheet also hides when the next step replaces it.
    onHidden: () => {
      if (step === 'closed') {
        onHidden();
      }
    },
  };

  function closeAndRun(action: () => unknown): () => void {
    return () => {
      setStep('closed');
      action();
    };
  }

  async function overrideAttendance(reason: string): Promise<void> {
    await override({ id, overrideRequest: { reason } }).unwrap();
    toast.showSuccess(`Visit allowed for ${memberName}`);
  }

  return (
    <>
      <Sheet
        {...sharedProps}
        isVisible={step === 'choice'}
        title={memberName}
        subtitle="No active plan"
        leading={<MemberAvatar member={member} />}
        footer={
          <>
            <Button
              label="Renew plan"
              icon={RefreshCw}
              onPress={closeAndRun(() =>
                navigation.navigate('SellPlan', { memberId }),
              )}
            />
            <Button
              label="Allow this visit"
              variant="secondary"
              icon={BadgeCheck}
              onPress={() => setStep('override')}
            />
            <Row>
              <Button
                fill
                label="Check out"
                variant="secondary"
                icon={LogOut}
                onPress={closeAndRun(onCheckOut)}
              />
              <Button
                fill
                label="Remove"
                variant="secondary"
                icon={Trash}
                onPress={() => setStep('remove')}
              />
            </Row>
          </>
        }
      >
        <Text color="textSoft">
          The terminal let them in at {formatTime(attendance.checkIn)}. A plan
          that starts today covers this visit.
        </Text>
      </Sheet>
      <OverrideSheet
        {...sharedProps}
        isVisible={step === 'override'}
        candidate={member}
        onOverride={overrideAttendance}
      />
      <ConfirmSheet
        {...sharedProps}
        isVisible={step === 'remove'}
        isDestructive
        illustration={<MemberAvatar member={member} size={72} />}
        title="Remove this visit?"
        message={`Use this if ${memberName} did not stay. It is recorded under your name.`}
        confirmLabel="Remove visit"
        onConfirm={closeAndRun(() => undoCheckIn(attendance))}
      />
    </>
  );
}
