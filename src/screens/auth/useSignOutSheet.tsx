import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet, IconHalo, useToast } from '../../components';
import { reportError } from '../../services';
import { signOut, useAppDispatch, useAppSelector } from '../../store';
import { selectPendingMutations } from '../../store/offline';
import { UnsentChangesBanner } from './UnsentChangesBanner';

interface SignOutSheet {
  open: () => void;
  /** Render it anywhere in the screen. */
  sheet: ReactElement;
}

export function useSignOutSheet(): SignOutSheet {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const pendingCount = useAppSelector(selectPendingMutations).length;

  function confirmSignOut(): void {
    setIsVisible(false);
    dispatch(signOut()).catch(error => {
      reportError('signOut failed', error);
      toast.showError(
        'We couldn’t remove your sign-in from this phone. Restart the app and sign out again.',
      );
    });
  }

  return {
    open: () => setIsVisible(true),
    sheet: (
      <ConfirmSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        illustration={<IconHalo icon={LogOut} tone="neutral" size={56} />}
        title="Sign out?"
        message="To come back, you’ll need to sign in again."
        confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isDestructive
        onConfirm={confirmSignOut}
      >
        <UnsentChangesBanner />
      </ConfirmSheet>
    ),
  };
}
