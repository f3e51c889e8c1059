import type { ReactElement } from 'react';
import {
  omitPlaceholder,
  useGetMemberQuery,
  useListPlansQuery,
} from '../../api';
import { CardsSkeleton, QueryView, ScrollScreen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { NoPlansState } from '../plans/NoPlansState';
import { SaleForm } from './SaleForm';
import { SaleHeader } from './SaleHeader';

export function SellPlanScreen({
  route,
}: RootScreenProps<'SellPlan'>): ReactElement {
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
            {() => <NoPlansState />}
          </QueryView>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
