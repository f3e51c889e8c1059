import type { ReactElement } from 'react';
import {
  omitPlaceholder,
  useListPlansQuery,
  usePreviewCancellationQuery,
} from '../../api';
import {
  CardsSkeleton,
  QueryScreen,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { NoPlansState } from '../plans/NoPlansState';
import { ChangePlanForm } from './ChangePlanForm';

export function ChangePlanScreen({
  route,
}: RootScreenProps<'ChangePlan'>): ReactElement {
  const { membership } = route.params;
  const plansQuery = omitPlaceholder(useListPlansQuery());
  const creditQuery = usePreviewCancellationQuery({
    id: membership.id,
    cancellationPreviewRequest: {},
  });
  const plans = plansQuery.currentData?.items.filter(plan => plan.active) ?? [];
  const header = (
    <ScreenHeader
      leading="close"
      title="Change plan"
      subtitle={`From ${membership.planName}`}
    />
  );
  const skeleton = <CardsSkeleton heights={[60, 60, 60, 80, 170]} />;

  return (
    <QueryScreen query={plansQuery} header={header} skeleton={skeleton}>
      {() =>
        plans.length === 0 ? (
          <ScrollScreen header={header}>
            <NoPlansState />
          </ScrollScreen>
        ) : (
          <QueryScreen query={creditQuery} header={header} skeleton={skeleton}>
            {({ credit }) => (
              <ChangePlanForm
                header={header}
                membership={membership}
                plans={plans}
                credit={credit}
              />
            )}
          </QueryScreen>
        )
      }
    </QueryScreen>
  );
}
