import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, useSignOutEverywhereMutation } from '../../api';
import {
  ConfirmSheet,
  IconHalo,
  IconTile,
  ListGroup,
  ListRow,
  SectionLabel,
} from '../../components';
import { reportError } from '../../services';
import { endSession, useAppDispatch } from '../../store';
import { UnsentChangesBanner } from '../auth/UnsentChangesBanner';

export function SignOutEverywhereSection(): ReactElement {
  const dispatch = useAppDispatch();
  const [signOutEverywhere, request] = useSignOutEverywhereMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    request.reset();
    setIsSheetVisible(true);
  }

  async function confirmSignOut(): Promise<void> {
    const { error } = await signOutEverywhere();
    if (!error) {
      setIsSheetVisible(false);
      // The stored tokens are revoked, so failing to remove them exposes nothing.
      await dispatch(endSession({ hasExpired: false })).catch(cause =>
        reportError('endSession failed', cause),
      );
    }
  }

  return (
    <>
      <SectionLabel title="Lost a phone?" />
      <ListGroup>
        <ListRow
          title="Sign out everywhere"
          subtitle="On every phone, including this one"
          titleColor="danger"
          leading={<IconTile icon={LogOut} tone="danger" />}
          hasChevron={false}
          onPress={openSheet}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        illustration={<IconHalo icon={LogOut} tone="danger" size={56} />}
        title="Sign out everywhere?"
        message="You’ll need to sign in again on every phone. Passkeys keep working, so first remove any that you no longer trust."
        confirmLabel="Sign out on all phones"
        isDestructive
        isLoading={request.isLoading}
        errorMessage={request.error && getErrorMessage(request.error)}
        onConfirm={confirmSignOut}
      >
        <UnsentChangesBanner />
      </ConfirmSheet>
    </>
  );
}
