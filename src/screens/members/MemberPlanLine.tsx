import type { ReactElement } from 'react';
import type { MemberSummary } from '../../api';
import { Text } from '../../components';
import { isPositiveMoney, joinDetails, useFormatters } from '../../utils';
import { describePlanProgress } from './memberStatus';

/** Inline text for a row's subtitle: `Monthly · $40 due`, or `Annual · ends 3 Oct`. */
export function MemberPlanLine({
  member,
}: {
  member: MemberSummary;
}): ReactElement {
  const { formatShortMoney, getToday } = useFormatters();
  const { planName, balance } = member;

  if (isPositiveMoney(balance)) {
    return (
      <Text>
        {planName === null ? '' : `${planName} · `}
        <Text color="danger">{`${formatShortMoney(balance)} due`}</Text>
      </Text>
    );
  }
  return (
    <Text>
      {planName === null
        ? 'Hasn’t bought a plan'
        : joinDetails(planName, describePlanProgress(member, getToday()))}
    </Text>
  );
}
