import Tags from 'lucide-react-native/icons/tags';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useListPlansQuery } from '../../api';
import type { Plan } from '../../api';
import {
  convertQueryToList,
  EmptyState,
  Fab,
  IconTile,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useFormatters } from '../../utils';
import { describePlan } from './describePlan';
import { PLAN_TYPES } from './planTypes';

export function PlansScreen({
  navigation,
}: RootScreenProps<'Plans'>): ReactElement {
  const { formatShortMoney } = useFormatters();
  const plans = convertQueryToList(useListPlansQuery(), page => page.items);
  const addPlan = (): void => navigation.navigate('PlanForm');

  const renderPlan = useCallback(
    (plan: Plan) => (
      <ListRow
        title={plan.name}
        subtitle={describePlan(plan)}
        value={formatShortMoney(plan.price)}
        leading={
          <IconTile
            icon={PLAN_TYPES[plan.type].icon}
            tone={plan.active ? PLAN_TYPES[plan.type].tone : 'neutral'}
          />
        }
        hasChevron={false}
        onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
      />
    ),
    [formatShortMoney, navigation],
  );

  return (
    <Screen header={<ScreenHeader title="Plans" />}>
      <QueryList
        list={plans}
        hasFab
        getKey={plan => plan.id}
        getSectionKey={plan => String(plan.active)}
        renderSectionHeader={plan => (
          <SectionLabel title={plan.active ? 'On sale' : 'Not on sale'} />
        )}
        renderItem={renderPlan}
        empty={
          <EmptyState
            icon={Tags}
            title="Create your first plan"
            message="A plan is what a member buys: a month, a year or a pack of sessions."
            action={{ label: 'Add plan', onPress: addPlan }}
          />
        }
      />
      {Boolean(plans.items?.length) && (
        <Fab label="Add plan" onPress={addPlan} />
      )}
    </Screen>
  );
}
