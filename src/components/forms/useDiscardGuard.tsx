import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  sheet: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeave: () => void;
}

/** Asks before the screen is removed while `isDirty`, by a button, a gesture or Android's back button. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const isLeaveAllowed = useRef(false);
  const blockedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      blockedAction.current = data.action;
      setIsAsking(true);
    }
  });

  function allowLeave(): void {
    isLeaveAllowed.current = true;
  }

  const sheet = (
    <ConfirmSheet
      isVisible={isAsking}
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onClose={() => setIsAsking(false)}
      onConfirm={() => {
        allowLeave();
        setIsAsking(false);
      }}
      onHidden={() => {
        if (isLeaveAllowed.current && blockedAction.current) {
          navigation.dispatch(blockedAction.current);
        }
      }}
    />
  );
  return { sheet, allowLeave };
}
