import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useGetMemberQuery, useListMembershipsQuery } from '../../api';
import {
  CardsSkeleton,
  EmptyState,
  QueryView,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { MembershipOverview } from './MembershipOverview';
import { findMainMembership } from './membershipState';

export function MembershipScreen({
  navigation,
  route,
}: RootScreenProps<'Membership'>): ReactElement {
  const { memberId } = route.params;
  const member = useGetMemberQuery({ id: memberId }).currentData;
  const query = useListMembershipsQuery({ id: memberId });
  const history = query.currentData?.items ?? [];
  // Chosen once, so that the screen stays on a membership after it is cancelled.
  const [membershipId, setMembershipId] = useState(route.params.membershipId);
  const membership = membershipId
    ? history.find(({ id }) => id === membershipId)
    : findMainMembership(history);
  if (membership && !membershipId && !query.isFetching) {
    setMembershipId(membership.id);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Plan" subtitle={member?.name} />}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={<CardsSkeleton heights={[92, 62, 200]} />}
      >
        {() =>
          membership ? (
            <MembershipOverview
              // A sheet opened on a placeholder must not pass to the membership that replaces it.
              key={membership.id}
              membership={membership}
              isReadOnly={Boolean(member?.deletedAt)}
            />
          ) : (
            <EmptyState
              icon={Tags}
              title="No running plan"
              message="Past plans are under Plan history on the profile."
              action={{
                label: 'Sell a plan',
                onPress: () => navigation.replace('SellPlan', { memberId }),
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
