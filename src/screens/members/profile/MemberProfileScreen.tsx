import { useState } from 'react';
import type { ReactElement } from 'react';
import { hasPlaceholder, useGetMemberQuery } from '../../../api';
import {
  CardsSkeleton,
  QueryList,
  QueryScreen,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { UnsentPaymentsBanner } from '../../offline/UnsentPaymentsBanner';
import { CollectPaymentSheet } from '../../payments/CollectPaymentSheet';
import { DeletedMemberCard } from '../deletion/DeletedMemberCard';
import { BalanceCard } from './BalanceCard';
import { CurrentPlanCard } from './CurrentPlanCard';
import { MemberActionTiles } from './MemberActionTiles';
import { MemberHeaderActions } from './MemberHeaderActions';
import { MemberIdentity } from './MemberIdentity';
import { renderProfileRow } from './ProfileTab';
import { useAttendanceTab } from './useAttendanceTab';
import { useBookingsTab } from './useBookingsTab';
import { usePaymentsTab } from './usePaymentsTab';
import { usePlanHistoryTab } from './usePlanHistoryTab';

const SKELETON_HEIGHTS = [68, 128, 62, 44, 190];

export function MemberProfileScreen({
  route,
}: RootScreenProps<'MemberProfile'>): ReactElement {
  const { memberId } = route.params;
  const memberQuery = useGetMemberQuery({ id: memberId });
  const [isCollecting, setIsCollecting] = useState(false);
  const [tabName, setTabName] = useState('payments');
  const tabs = {
    payments: usePaymentsTab(memberId, tabName === 'payments'),
    attendance: useAttendanceTab(memberId, tabName === 'attendance'),
    bookings: useBookingsTab(memberId, tabName === 'bookings'),
    planHistory: usePlanHistoryTab(memberId, tabName === 'planHistory'),
  };
  const tab = tabs[tabName as keyof typeof tabs];
  const tabOptions = Object.entries(tabs).map(([value, { label }]) => ({
    value,
    label,
  }));
  const collectPayment = (): void => setIsCollecting(true);
  const refetch = (): Promise<unknown> =>
    Promise.all([memberQuery.refetch(), tab.list.refetch()]);

  return (
    <QueryScreen
      query={{ ...memberQuery, refetch }}
      header={<ScreenHeader />}
      skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
    >
      {member => (
        <Screen
          header={
            <ScreenHeader
              actions={
                <MemberHeaderActions
                  member={member}
                  onCollect={collectPayment}
                />
              }
            />
          }
        >
          <QueryList
            list={{ ...tab.list, refetch }}
            getKey={row => row.item.id}
            renderItem={renderProfileRow}
            empty={tab.empty}
            header={
              <>
                <MemberIdentity member={member} />
                {member.deletedAt ? (
                  <DeletedMemberCard member={member} />
                ) : (
                  <>
                    <CurrentPlanCard member={member} />
                    <BalanceCard member={member} onCollect={collectPayment} />
                    <UnsentPaymentsBanner memberId={member.id} />
                    <MemberActionTiles member={member} />
                  </>
                )}
                <SegmentedControl
                  label="History"
                  options={tabOptions}
                  value={tabName}
                  onChange={setTabName}
                />
                {tab.header}
              </>
            }
          />
          <CollectPaymentSheet
            member={
              isCollecting && !hasPlaceholder(memberQuery) ? member : null
            }
            onClose={() => setIsCollecting(false)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
