import type { ReactElement } from 'react';
import { getErrorMessage, useEraseMemberMutation } from '../../../api';
import type { Member } from '../../../api';
import { Banner, ConfirmSheet, useToast } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { getFirstName, isPositiveMoney, useFormatters } from '../../../utils';
import { MemberAvatar } from '../MemberAvatar';

/** Erases the personal details of the deleted `member`. */
export function EraseMemberSheet({
  member,
  ...sheetProps
}: SheetVisibilityProps & { member: Member }): ReactElement {
  const toast = useToast();
  const { formatMoney } = useFormatters();
  const [eraseMember, { isLoading, error, reset }] = useEraseMemberMutation();
  const { id, name, balance } = member;

  async function submitErasure(): Promise<void> {
    const { data } = await eraseMember({ id });
    if (data) {
      sheetProps.onClose();
      toast.showSuccess('Personal details erased');
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      illustration={<MemberAvatar member={member} size={72} />}
      title={`Erase ${name}?`}
      message="Their name, contact details, photo and notes are removed for good. Their payments and visits stay in your reports as “Erased member”."
      confirmLabel="Erase details"
      footnote="This can’t be undone, and they can’t be restored."
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitErasure}
      onHidden={reset}
    >
      {isPositiveMoney(balance) && (
        <Banner
          tone="danger"
          message={`${getFirstName(name)} still owes ${formatMoney(balance)}`}
          detail="You will have no way to contact them."
        />
      )}
    </ConfirmSheet>
  );
}
