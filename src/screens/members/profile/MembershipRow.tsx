import type { ReactElement } from 'react';
import type { MembershipDetails, MembershipState } from '../../../api';
import { IconTile, ListRow, Pill } from '../../../components';
import type { PillProps } from '../../../components';
import {
  countDaysBetween,
  formatCount,
  isPositiveMoney,
  joinDetails,
  subtractMoney,
  useFormatters,
} from '../../../utils';
import { PLAN_TYPES } from '../../plans/planTypes';

const STATE_PILLS: Record<MembershipState, PillProps> = {
  upcoming: { label: 'Upcoming', tone: 'violet' },
  active: { label: 'Current', tone: 'accent' },
  expired: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function MembershipRow({
  membership,
}: {
  membership: MembershipDetails;
}): ReactElement {
  const { formatDateRange, formatShortMoney } = useFormatters();
  const {
    planName,
    planType,
    durationValue,
    startDate,
    endDate,
    price,
    discount,
    sessionsLeft,
    state,
    freezes,
  } = membership;
  const frozenDayCount = freezes.reduce(
    (total, freeze) =>
      total + countDaysBetween(freeze.startDate, freeze.endDate) + 1,
    0,
  );
  const notes = joinDetails(
    sessionsLeft !== null && `${sessionsLeft} of ${durationValue} left`,
    isPositiveMoney(discount) && `${formatShortMoney(discount)} off`,
    frozenDayCount > 0 && `frozen ${formatCount(frozenDayCount, 'day')}`,
  );
  return (
    <ListRow
      title={joinDetails(
        planName,
        formatShortMoney(subtractMoney(price, discount)),
      )}
      subtitle={`${formatDateRange(startDate, endDate)}${notes && `\n${notes}`}`}
      subtitleLineCount={0}
      leading={
        <IconTile
          icon={PLAN_TYPES[planType].icon}
          tone={STATE_PILLS[state].tone}
        />
      }
      trailing={<Pill {...STATE_PILLS[state]} />}
    />
  );
}
