import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Pill,
  QueryList,
  Screen,
  ScreenBannerContext,
  ScreenHeader,
  SectionLabel,
  Text,
  useToast,
} from '../../components';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../store';
import {
  flushOfflineQueue,
  getMutationTime,
  selectPendingMutations,
  selectRejectedMutations,
  selectUnreadableCount,
} from '../../store/offline';
import type { QueuedMutation } from '../../store/offline';
import { formatCount, joinDetails, useFormatters } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { describeChange, describeRejection } from './describeMutation';
import { RejectedChangeSheet } from './RejectedChangeSheet';

interface ChangeItem {
  mutation: QueuedMutation;
  isRejected: boolean;
}

export function PendingChangesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const pending = useAppSelector(selectPendingMutations);
  const rejected = useAppSelector(selectRejectedMutations);
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const [openMutation, setOpenMutation] = useState<QueuedMutation | null>(null);
  const items: ChangeItem[] = [
    ...rejected.map(mutation => ({ mutation, isRejected: true })),
    ...pending.map(mutation => ({ mutation, isRejected: false })),
  ];

  const renderChange = useCallback(
    ({ mutation, isRejected }: ChangeItem) => (
      <ChangeRow
        mutation={mutation}
        onResolve={isRejected ? () => setOpenMutation(mutation) : undefined}
      />
    ),
    [],
  );

  return (
    <ScreenBannerContext value={null}>
      <Screen
        header={<ScreenHeader title="Pending changes" />}
        toolbar={
          (isOffline || unreadableCount > 0) && (
            <>
              {isOffline && (
                <Banner
                  icon={CloudOff}
                  message="You’re offline"
                  detail="Check-ins and payments are kept on this phone and sent when the connection returns."
                />
              )}
              {unreadableCount > 0 && (
                <Banner
                  tone="danger"
                  message={`${formatCount(unreadableCount, 'change')} can’t be read`}
                  detail="Nothing was deleted. Update Frontrack to the latest version, and don’t uninstall it."
                />
              )}
            </>
          )
        }
        footer={(isOffline || pending.length > 0) && <RetryButton />}
      >
        <QueryList
          list={{
            items,
            isFetching: false,
            refetch: () => dispatch(flushOfflineQueue()),
          }}
          getKey={({ mutation }) => mutation.request.id}
          getSectionKey={({ isRejected }) => String(isRejected)}
          renderSectionHeader={({ isRejected }) =>
            isRejected ? (
              <SectionLabel title="Not saved" detail={`${rejected.length}`} />
            ) : (
              <SectionLabel
                title="Waiting to sync"
                detail={`${pending.length}`}
              />
            )
          }
          renderItem={renderChange}
          empty={
            <EmptyState
              icon={CloudCheck}
              title="Nothing is waiting"
              message="Check-ins and payments that you record without a connection wait here until they’re saved."
            />
          }
        />
        {openMutation && (
          <RejectedChangeSheet
            key={openMutation.request.id}
            mutation={openMutation}
            onHidden={() => setOpenMutation(null)}
          />
        )}
      </Screen>
    </ScreenBannerContext>
  );
}

interface ChangeRowProps {
  mutation: QueuedMutation;
  /** Set for an item of "Not saved". */
  onResolve?: () => void;
}

function ChangeRow({ mutation, onResolve }: ChangeRowProps): ReactElement {
  const formatters = useFormatters();
  const { formatDateTime, formatTime, getLocalDate, getToday } = formatters;
  const time = getMutationTime(mutation);
  const isToday = getLocalDate(time) === getToday();
  return (
    <ListRow
      title={mutation.member.name}
      leading={<MemberAvatar member={mutation.member} />}
      subtitleLineCount={0}
      subtitle={
        <>
          {joinDetails(
            describeChange(mutation, formatters),
            isToday ? formatTime(time) : formatDateTime(time),
          )}
          {onResolve && (
            <Text color="danger">{`\n${describeRejection(mutation).reason}`}</Text>
          )}
        </>
      }
      trailing={!onResolve && <Pill tone="warning" label="Pending" />}
      onPress={onResolve}
    />
  );
}

function RetryButton(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retry(): Promise<void> {
    setIsRetrying(true);
    const isDone = await dispatch(flushOfflineQueue());
    setIsRetrying(false);
    if (!isDone) {
      toast.showInfo('Not through yet. We’ll keep trying.');
    }
  }

  return (
    <Button
      label="Retry now"
      icon={RotateCw}
      variant="secondary"
      isLoading={isRetrying}
      onPress={retry}
    />
  );
}
