import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../display/Banner';
import { EmptyState } from './EmptyState';

export interface ErrorDescription {
  /** `unavailable`: the record is gone or the user may not see it. */
  kind: 'offline' | 'unavailable' | 'failed';
  message: string;
}

/** Translates an error into the user's words, so that components need not know the API. */
export const ErrorDescriberContext = createContext<
  (error: unknown) => ErrorDescription
>(() => ({
  kind: 'failed',
  message: 'Try again in a moment.',
}));

const APPEARANCES = {
  offline: { icon: CloudOff, tone: 'warning', title: 'You’re offline' },
  unavailable: { icon: Lock, tone: 'neutral', title: 'Not available' },
  failed: { icon: TriangleAlert, tone: 'danger', title: 'Couldn’t load this' },
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { kind, message } = useContext(ErrorDescriberContext)(error);
  return (
    <EmptyState
      {...APPEARANCES[kind]}
      message={message}
      isCompact={isCompact}
      action={{
        label: 'Retry',
        icon: RotateCw,
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}

/** Marks content that is still shown although its last request failed. */
export function StaleDataBanner({
  onRetry,
}: Pick<ErrorStateProps, 'onRetry'>): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon={RotateCw}
      message="Couldn’t load the latest"
      actionLabel="Retry"
      onPress={onRetry}
    />
  );
}
