import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState } from '../../components';
import { useIsOffline } from '../../store';

interface SaleErrorStateProps {
  error: unknown;
  isCompact?: boolean;
  onRetry: () => void;
  onCollect: () => void;
}

/** Like `ErrorState`. A sale cannot be queued, so offline it offers to take the payment alone. */
export function SaleErrorState({
  onCollect,
  ...errorProps
}: SaleErrorStateProps): ReactElement {
  const isOffline = useIsOffline();
  if (!isOffline) {
    return <ErrorState {...errorProps} />;
  }
  return (
    <EmptyState
      isCompact={errorProps.isCompact}
      icon={CloudOff}
      tone="warning"
      title="Selling needs a connection"
      message="You can take the money now. It counts toward the plan when you sell it later."
      action={{ label: 'Take the payment now', onPress: onCollect }}
      secondaryAction={{ label: 'Retry', onPress: errorProps.onRetry }}
    />
  );
}
