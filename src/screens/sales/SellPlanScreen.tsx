import type { ReactElement } from 'react';
import { useState } from 'react';
import {
  omitPlaceholder,
  useGetMemberQuery,
  useListPlansQuery,
} from '../../api';
import { CardsSkeleton, QueryView, ScrollScreen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { CollectPaymentSheet } from '../payments/CollectPaymentSheet';
import { NoPlansState } from '../plans/NoPlansState';
import { SaleErrorState } from './SaleErrorState';
import { SaleForm } from './SaleForm';
import { SaleHeader } from './SaleHeader';

const SKELETON = <CardsSkeleton heights={[60, 60, 60, 150, 108]} />;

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
  const [isCollecting, setIsCollecting] = useState(false);
  const collectPayment = (): void => setIsCollecting(true);

  function renderPlaceholder(): ReactElement {
    if (plansQuery.currentData) {
      return <NoPlansState />;
    }
    return plansQuery.error && !plansQuery.isFetching ? (
      <SaleErrorState
        error={plansQuery.error}
        onRetry={plansQuery.refetch}
        onCollect={collectPayment}
      />
    ) : (
      SKELETON
    );
  }

  return (
    <>
      {member && activePlans.length > 0 ? (
        <SaleForm
          member={member}
          plans={activePlans}
          onCollect={collectPayment}
        />
      ) : (
        <ScrollScreen header={<SaleHeader member={member} />}>
          <QueryView query={memberQuery} skeleton={SKELETON}>
            {renderPlaceholder}
          </QueryView>
        </ScrollScreen>
      )}
      <CollectPaymentSheet
        member={isCollecting && member ? member : null}
        onClose={() => setIsCollecting(false)}
      />
    </>
  );
}
