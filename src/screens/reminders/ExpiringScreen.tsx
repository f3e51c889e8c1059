import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { usePagedList } from '../../api';
import type { ExpiringMember } from '../../api';
import {
  CardsSkeleton,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useBranches, useSelectedBranch } from '../../store';
import { useFormatters } from '../../utils';
import { MemberPlanLine } from '../members/MemberPlanLine';
import { ReminderCard } from './ReminderCard';
import { useReminderFlow } from './useReminderFlow';

export function ExpiringScreen({
  navigation,
}: RootScreenProps<'Expiring'>): ReactElement {
  const branch = useSelectedBranch();
  const hasManyBranches = useBranches().length > 1;
  const { formatRelativeDate } = useFormatters();
  const list = usePagedList('listExpiringMembers', { branchId: branch.id });
  const flow = useReminderFlow('renewal');

  const renderMember = useCallback(
    ({ member, lastReminder }: ExpiringMember) => (
      <ReminderCard
        member={member}
        lastReminder={lastReminder}
        flow={flow}
        detail={<MemberPlanLine member={member} />}
        action={{
          label: 'Renew',
          accessibilityLabel: `Renew ${member.name}`,
          onPress: () =>
            navigation.navigate('SellPlan', { memberId: member.id }),
        }}
      />
    ),
    [flow, navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Expiring in 7 days"
          subtitle={hasManyBranches ? branch.name : undefined}
        />
      }
    >
      <QueryList
        list={list}
        layout="separate"
        getKey={({ member }) => member.id}
        getSectionKey={({ member }) => member.endDate ?? ''}
        renderSectionHeader={({ member: { endDate } }) =>
          endDate && (
            <SectionLabel title={`Ends ${formatRelativeDate(endDate)}`} />
          )
        }
        renderItem={renderMember}
        skeleton={<CardsSkeleton heights={[126, 126, 126, 126]} />}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="No plans end this week"
            message="Members appear here in their plan’s last 7 days, until they renew."
          />
        }
      />
      {flow.fallbackSheet}
    </Screen>
  );
}
