import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import {
  omitPlaceholder,
  useGetMemberQuery,
  useListPlansQuery,
} from '../../api';
import {
  CardsSkeleton,
  EmptyState,
  QueryView,
  ScrollScreen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/session';
import { SaleForm } from './SaleForm';
import { SaleHeader } from './SaleHeader';

export function SellPlanScreen({
  navigation,
  route,
}: RootScreenProps<'SellPlan'>): ReactElement {
  const isAdmin = useCurrentUser().role === 'admin';
  const memberQuery = omitPlaceholder(
    useGetMemberQuery({ id: route.params.memberId }),
  );
  const plansQuery = omitPlaceholder(useListPlansQuery());
  const member = memberQuery.currentData;
  const activePlans =
    plansQuery.currentData?.items.filter(plan => plan.active) ?? [];

  if (member && activePlans.length > 0) {
    return <SaleForm member={member} plans={activePlans} />;
  }

  const skeleton = <CardsSkeleton heights={[60, 60, 60, 150, 108]} />;
  return (
    <ScrollScreen header={<SaleHeader member={member} />}>
      <QueryView query={memberQuery} skeleton={skeleton}>
        {() => (
          <QueryView query={plansQuery} skeleton={skeleton}>
            {() => (
              <EmptyState
                icon={Tags}
                title="No plans on sale yet"
                message={
                  isAdmin
                    ? 'Create a plan, then sell it here.'
                    : 'Ask the gym’s owner to create a plan.'
                }
                action={
                  isAdmin
                    ? {
                        label: 'Create a plan',
                        onPress: () => navigation.navigate('PlanForm'),
                      }
                    : undefined
                }
                secondaryAction={{
                  label: 'Not now',
                  onPress: navigation.goBack,
                }}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
