import type { ReactElement } from 'react';
import type { Plan } from '../../api';
import { RadioCard, Stack } from '../../components';
import { useFormatters } from '../../utils';
import { describePlan } from './describePlan';

interface PlanRadioGroupProps {
  plans: readonly Plan[];
  /** The id of the selected plan. */
  value: string;
  onChange: (planId: string) => void;
}

export function PlanRadioGroup({
  plans,
  value,
  onChange,
}: PlanRadioGroupProps): ReactElement {
  const { formatShortMoney } = useFormatters();
  return (
    <Stack role="radiogroup" aria-label="Plan" gap="sm">
      {plans.map(plan => (
        <RadioCard
          key={plan.id}
          title={plan.name}
          subtitle={describePlan(plan)}
          value={formatShortMoney(plan.price)}
          isSelected={plan.id === value}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </Stack>
  );
}
