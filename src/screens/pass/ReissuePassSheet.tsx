import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { getErrorMessage, useReissueCheckInTokenMutation } from '../../api';
import { ConfirmSheet, IconHalo, useToast } from '../../components';
import type { SheetVisibilityProps } from '../../components';

export function ReissuePassSheet({
  memberId,
  isVisible,
  onClose,
}: SheetVisibilityProps & { memberId: string }): ReactElement {
  const toast = useToast();
  const [reissueToken, { error, isLoading, reset }] =
    useReissueCheckInTokenMutation();

  async function replacePass(): Promise<void> {
    const { data } = await reissueToken({ id: memberId });
    if (data) {
      onClose();
      toast.showSuccess('The new pass is ready');
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={reset}
      illustration={<IconHalo icon={RefreshCw} tone="warning" size={56} />}
      title="Replace this pass?"
      message="The current pass and every picture of it stop working at once."
      confirmLabel="Replace pass"
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={replacePass}
    />
  );
}
