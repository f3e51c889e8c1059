import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getErrorMessage, useDeleteMemberMutation } from '../../../api';
import type { Member } from '../../../api';
import { Banner, ConfirmSheet, useToast } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import {
  getFirstName,
  isNegativeMoney,
  isPositiveMoney,
  negateMoney,
  useFormatters,
} from '../../../utils';
import { MemberAvatar } from '../MemberAvatar';
import { useRestoreMember } from './useRestoreMember';

/** Deletes `member`, leaves the screen and offers Undo. */
export function DeleteMemberSheet({
  member,
  ...sheetProps
}: SheetVisibilityProps & { member: Member }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { formatMoney } = useFormatters();
  const [deleteMember, { isLoading, isSuccess, error, reset }] =
    useDeleteMemberMutation();
  const restoreMember = useRestoreMember();
  const { id, name, balance } = member;
  const firstName = getFirstName(name);

  async function submitDeletion(): Promise<void> {
    const { data } = await deleteMember({ id });
    if (data) {
      sheetProps.onClose();
      toast.showSuccess(`${name} deleted`, {
        label: 'Undo',
        onPress: () => restoreMember(member),
      });
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      illustration={<MemberAvatar member={member} size={72} />}
      title={`Delete ${name}?`}
      message="They can no longer check in or sign in, their booked classes are cancelled and their biometric ID is freed. Their payments stay in your reports."
      confirmLabel="Delete member"
      footnote="You can restore them from Deleted members."
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={submitDeletion}
      onHidden={isSuccess ? navigation.goBack : reset}
    >
      {isPositiveMoney(balance) && (
        <Banner
          tone="danger"
          message={`${firstName} still owes ${formatMoney(balance)}`}
          detail="It will no longer appear in Dues."
        />
      )}
      {isNegativeMoney(balance) && (
        <Banner
          message={`${firstName} has ${formatMoney(negateMoney(balance))} in credit`}
          detail="Deleting does not refund it."
        />
      )}
    </ConfirmSheet>
  );
}
