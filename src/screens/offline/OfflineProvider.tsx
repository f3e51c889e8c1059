import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Banner, ScreenBannerContext } from '../../components';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../store';
import {
  flushOfflineQueue,
  selectIsDeskUser,
  selectPendingMutations,
  selectRejectedMutations,
  selectUnreadableCount,
  useOfflineSync,
} from '../../store/offline';
import { formatCount } from '../../utils';

/** Keeps the desk's data in sync, and shows the connection's state under every header. */
export function OfflineProvider({ children }: PropsWithChildren): ReactElement {
  const isOffline = useIsOffline();
  const isDeskUser = useAppSelector(selectIsDeskUser);
  const pendingCount = useAppSelector(selectPendingMutations).length;
  const rejectedCount =
    useAppSelector(selectRejectedMutations).length +
    useAppSelector(selectUnreadableCount);

  const banner = useMemo(() => {
    if (!isOffline && pendingCount + rejectedCount === 0) {
      return null;
    }
    return isDeskUser ? (
      <DeskBanner {...{ isOffline, pendingCount, rejectedCount }} />
    ) : (
      <RetryBanner />
    );
  }, [isDeskUser, isOffline, pendingCount, rejectedCount]);

  return (
    <ScreenBannerContext value={banner}>
      {isDeskUser && <OfflineSync />}
      {children}
    </ScreenBannerContext>
  );
}

function OfflineSync(): null {
  useOfflineSync();
  return null;
}

interface DeskBannerProps {
  isOffline: boolean;
  pendingCount: number;
  rejectedCount: number;
}

function DeskBanner({
  isOffline,
  pendingCount,
  rejectedCount,
}: DeskBannerProps): ReactElement {
  const navigation = useNavigation();
  const openChanges = (): void => navigation.navigate('PendingChanges');
  const pendingText =
    pendingCount === 0
      ? 'check-in and dues still work'
      : `${formatCount(pendingCount, 'change')} pending`;
  const rejectedText = `${formatCount(rejectedCount, 'change')} not saved`;

  if (!isOffline && pendingCount === 0) {
    return (
      <Banner tone="danger" message={rejectedText} onPress={openChanges} />
    );
  }
  return (
    <Banner
      tone={isOffline ? 'warning' : 'info'}
      icon={isOffline ? CloudOff : CloudUpload}
      message={`${isOffline ? 'Offline' : 'Syncing'} – ${pendingText}`}
      detail={rejectedCount > 0 ? rejectedText : undefined}
      onPress={openChanges}
    />
  );
}

function RetryBanner(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Banner
      icon={CloudOff}
      message="Offline – this may be out of date"
      actionLabel="Retry"
      onPress={() => dispatch(flushOfflineQueue())}
    />
  );
}
