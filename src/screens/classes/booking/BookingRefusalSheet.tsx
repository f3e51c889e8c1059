import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, isApiError, isConnectionError } from '../../../api';
import { Button, IconHalo, Sheet, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useIsDesk } from '../useIsDesk';
import type { BookingAttempt, BookingRefusal } from './useBookSlot';

type NextStep = 'joinWaitlist' | 'retry' | 'sellPlan';

interface RefusalText {
  title: string;
  message: string;
  nextStep?: NextStep;
}

const NEXT_STEP_LABELS: Record<NextStep, string> = {
  joinWaitlist: 'Join waitlist',
  retry: 'Try again',
  sellPlan: 'Sell a plan',
};

function describeRefusal(
  { error, attempt }: BookingRefusal,
  isDesk: boolean,
): RefusalText {
  const { name } = attempt.slot;
  if (isConnectionError(error)) {
    return {
      title: 'No connection',
      message: `Booking ${name} needs a connection. Check your internet and try again.`,
      nextStep: 'retry',
    };
  }
  const nextStep = isDesk ? 'sellPlan' : undefined;
  const renewalHint = isDesk ? '' : ' The front desk can renew it.';
  switch (isApiError(error) && error.code) {
    case 'class_full':
      return {
        title: 'Class full',
        message: `The last spot in ${name} was just taken. The waitlist gets the next one that opens.`,
        nextStep: 'joinWaitlist',
      };
    case 'no_active_plan':
      return {
        title: 'No active plan',
        message: `No plan covers the day of this class.${renewalHint}`,
        nextStep,
      };
    case 'no_sessions_left':
      return {
        title: 'No sessions left',
        message: `Every session left on the plan is already booked.${renewalHint}`,
        nextStep,
      };
    case 'weekly_limit_reached':
      return {
        title: 'Weekly limit reached',
        message:
          'The plan’s bookings for that week are used up. Cancel another class, or pick a different week.',
      };
    default: {
      const isFinal =
        isApiError(error) && [404, 409].includes(error.status ?? 0);
      return {
        title: 'Couldn’t book',
        message: getErrorMessage(error),
        nextStep: isFinal ? undefined : 'retry',
      };
    }
  }
}

interface BookingRefusalSheetProps {
  refusal: BookingRefusal | undefined;
  isLoading: boolean;
  onRetry: (attempt: BookingAttempt) => void;
  onLeave?: () => void;
  onClose: () => void;
}

export function BookingRefusalSheet({
  refusal,
  isLoading,
  onRetry,
  onLeave,
  onClose,
}: BookingRefusalSheetProps): ReactElement {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  if (refusal === undefined) {
    return <Sheet isVisible={false} title="" onClose={onClose} />;
  }
  const { attempt, error } = refusal;
  const { title, message, nextStep } = describeRefusal(refusal, isDesk);

  function takeNextStep(): void {
    if (nextStep === 'sellPlan') {
      onClose();
      onLeave?.();
      navigation.navigate('SellPlan', { memberId: attempt.memberId });
    } else {
      onRetry({
        ...attempt,
        isWaitlist: attempt.isWaitlist || nextStep === 'joinWaitlist',
      });
    }
  }

  return (
    <Sheet
      isVisible
      title={title}
      hasHeader={false}
      onClose={onClose}
      footer={
        <>
          {nextStep && (
            <Button
              label={NEXT_STEP_LABELS[nextStep]}
              isLoading={isLoading}
              onPress={takeNextStep}
            />
          )}
          <Button
            label={nextStep ? 'Not now' : 'OK'}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <Stack align="center" gap="sm" style={styles.summary}>
        <IconHalo
          icon={isConnectionError(error) ? CloudOff : CalendarX}
          tone="warning"
          size={72}
        />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
});
