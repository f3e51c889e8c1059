import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../display/Banner';

/** Why the last action failed. It is announced, because a screen reader's focus stays on the button. */
export function SubmitError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Banner tone="danger" message={message} />;
}
