import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components';
import { useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import type { CheckInCandidate } from './checkInCandidate';
import { describeRefusal } from './describeRefusal';
import { OverrideSheet } from './OverrideSheet';

interface NoActivePlanSheetProps {
  candidate: CheckInCandidate;
  /** Rejects when the check-in fails. */
  onOverride: (reason: string) => Promise<void>;
  onHidden: () => void;
}

/** Opens when mounted. Leads to a sale, or to an override with a reason. */
export function NoActivePlanSheet({
  candidate,
  onOverride,
  onHidden,
}: NoActivePlanSheetProps): ReactElement {
  const navigation = useNavigation();
  const { message, nextStep } = describeRefusal(candidate, useFormatters());
  const [step, setStep] = useState<'refusal' | 'override' | 'closed'>(
    'refusal',
  );
  const closeSheet = (): void => setStep('closed');
  const startOverride = (): void => setStep('override');

  const actions = nextStep
    ? {
        confirmLabel: nextStep.label,
        onConfirm: () => {
          closeSheet();
          navigation.navigate(nextStep.route, { memberId: candidate.id });
        },
        cancelLabel: 'Check in anyway',
        onCancel: startOverride,
      }
    : { confirmLabel: 'Check in anyway', onConfirm: startOverride };

  return (
    <>
      <ConfirmSheet
        {...actions}
        isVisible={step === 'refusal'}
        illustration={<MemberAvatar member={candidate} size={72} />}
        title="No active plan"
        message={message}
        footnote="An override is recorded under your name."
        onClose={closeSheet}
        onHidden={step === 'closed' ? onHidden : undefined}
      />
      <OverrideSheet
        isVisible={step === 'override'}
        candidate={candidate}
        onOverride={onOverride}
        onClose={closeSheet}
        onHidden={onHidden}
      />
    </>
  );
}
