import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useGetDashboardQuery } from '../../api';
import {
  GreetingHeader,
  QueryView,
  Row,
  ScrollScreen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useBranches, useCurrentUser, useSelectedBranch } from '../../store';
import { BackupWarningBanner } from '../backups/BackupWarningBanner';
import { BranchPickerSheet } from '../branches/BranchPicker';
import { NextClassSection, useNextSlots } from '../classes/NextClassSection';
import { NotificationBell } from '../notifications/NotificationBell';
import { AttentionSection } from './AttentionSection';
import { GettingStartedSection } from './GettingStartedSection';
import { OpenAttendanceCard } from './OpenAttendanceCard';
import { TrendCards } from './TrendCards';

// Attendance closes by itself and the date changes without any write that would invalidate the cache.
const POLLING_INTERVAL_MS = 60_000;

export function DashboardScreen(): ReactElement {
  const user = useCurrentUser();
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useGetDashboardQuery(
    { branchId: branch.id },
    {
      pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const nextSlotsQuery = useNextSlots(branch.id);

  return (
    <ScrollScreen
      onRefresh={() => Promise.all([query.refetch(), nextSlotsQuery.refetch()])}
      header={
        <GreetingHeader
          name={user.name}
          actions={<NotificationBell />}
          subtitle={hasManyBranches ? branch.name : user.gym.name}
          switcher={
            hasManyBranches
              ? { label: 'Change branch', onPress: () => setIsPickerOpen(true) }
              : undefined
          }
        />
      }
    >
      {user.role === 'admin' && <BackupWarningBanner />}
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {dashboard => (
          <>
            <OpenAttendanceCard dashboard={dashboard} />
            <TrendCards dashboard={dashboard} />
            {dashboard.members.totalCount === 0 ? (
              <GettingStartedSection />
            ) : (
              <AttentionSection dashboard={dashboard} />
            )}
            <NextClassSection query={nextSlotsQuery} />
          </>
        )}
      </QueryView>
      <BranchPickerSheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScrollScreen>
  );
}

function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={182} />
      <Row>
        <SkeletonBlock fill height={136} />
        <SkeletonBlock fill height={136} />
      </Row>
      <SkeletonBlock height={20} width={132} />
      <SkeletonBlock height={128} />
    </Skeleton>
  );
}
