import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet, IconHalo, useToast } from '../../components';
import { signOut, useAppDispatch } from '../../store';

interface SignOutSheet {
  open: () => void;
  /** Render it anywhere in the screen. */
  sheet: ReactElement;
}

export function useSignOutSheet(): SignOutSheet {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isVisible, setIsVisible] = useState(false);

  function confirmSignOut(): void {
    setIsVisible(false);
    dispatch(signOut()).catch(error => {
      console.warn('signOut failed', error);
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
        confirmLabel="Sign out"
        isDestructive
        onConfirm={confirmSignOut}
      />
    ),
  };
}
