import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api';
import {
  Banner,
  Button,
  ConfirmSheet,
  IconHalo,
  KeyValueList,
  Sheet,
} from '../../components';
import { useAppDispatch, useBranches } from '../../store';
import {
  discardMutation,
  getMutationTime,
  resubmitMutation,
} from '../../store/offline';
import type { MutationDraft, QueuedMutation } from '../../store/offline';
import { useFormatters } from '../../utils';
import { OverrideSheet } from '../attendance/OverrideSheet';
import { MemberAvatar } from '../members/MemberAvatar';
import { describeChange, describeRejection } from './describeMutation';

const REMEDY_LABELS = {
  retry: 'Record again',
  override: 'Record with an override',
  new_time: 'Record as paid today',
};

interface RejectedChangeSheetProps {
  mutation: QueuedMutation;
  onHidden: () => void;
}

/** Opens when mounted. Shows an item of "Not saved", to be recorded again or dismissed. */
export function RejectedChangeSheet({
  mutation,
  onHidden,
}: RejectedChangeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const [step, setStep] = useState<
    'details' | 'override' | 'dismissal' | 'closed'
  >('details');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { member, request } = mutation;
  const { reason, advice, remedy } = describeRejection(mutation);
  const closeSheet = (): void => setStep('closed');
  const sheetProps = {
    errorMessage,
    onClose: closeSheet,
    onHidden: () => step === 'closed' && onHidden(),
  };

  // The id stays, so the item cannot be saved twice.
  function resubmit(changes: object = {}): Promise<void> {
    const draft = { ...mutation, request: { ...request, ...changes } };
    return dispatch(resubmitMutation(draft as MutationDraft));
  }

  function closeAfter(action: Promise<void>): void {
    action.then(closeSheet, error => setErrorMessage(getErrorMessage(error)));
  }

  function applyRemedy(): void {
    if (remedy === 'override') {
      setStep('override');
    } else if (remedy === 'new_time') {
      closeAfter(resubmit({ paidAt: new Date().toISOString() }));
    } else {
      closeAfter(resubmit());
    }
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        isVisible={step === 'details'}
        title={member.name}
        subtitle={describeChange(mutation, formatters)}
        leading={<MemberAvatar member={member} />}
        footer={
          <>
            {remedy && (
              <Button
                label={mutation.rejection ? REMEDY_LABELS[remedy] : 'Record it'}
                onPress={applyRemedy}
              />
            )}
            <Button
              label="Dismiss"
              variant="secondary"
              onPress={() => setStep('dismissal')}
            />
          </>
        }
      >
        <Banner tone="danger" message={reason} detail={advice} />
        <ChangeDetails mutation={mutation} />
      </Sheet>
      <OverrideSheet
        {...sheetProps}
        isVisible={step === 'override'}
        candidate={member}
        onOverride={overrideReason => resubmit({ overrideReason })}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={step === 'dismissal'}
        isDestructive
        illustration={<IconHalo icon={Trash} tone="danger" size={56} />}
        title="Dismiss for good?"
        message={
          mutation.kind === 'payment'
            ? `${formatters.formatMoney(mutation.request.amount)} from ${member.name} won’t be sent again. Do this only if the money was returned or is recorded already.`
            : `This ${describeChange(mutation, formatters).toLowerCase()} of ${member.name} won’t be sent again.`
        }
        confirmLabel="Dismiss for good"
        cancelLabel="Keep it"
        onConfirm={() => closeAfter(dispatch(discardMutation(request.id)))}
      />
    </>
  );
}

function ChangeDetails({
  mutation,
}: {
  mutation: QueuedMutation;
}): ReactElement {
  const { formatDateTime } = useFormatters();
  const branch = useBranches().find(
    ({ id }) => id === mutation.request.branchId,
  );
  const payment = mutation.kind === 'payment' ? mutation.request : undefined;
  const details = {
    When: formatDateTime(getMutationTime(mutation)),
    Branch: branch?.name,
    'Recorded by': mutation.owner.userName,
    Status: payment?.isPending && 'Not received yet',
    Reference: payment?.externalRef,
    Note: payment?.note,
    Override: mutation.kind === 'check_in' && mutation.request.overrideReason,
  };
  return <KeyValueList values={details} />;
}
