import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MembershipDetails } from '../../../api';
import { IconTile, ListRow, Pill } from '../../../components';
import {
  countDaysBetween,
  formatCount,
  isPositiveMoney,
  joinDetails,
  subtractMoney,
  useFormatters,
} from '../../../utils';
import { MEMBERSHIP_STATE_PILLS } from '../../memberships/membershipState';
import { PLAN_TYPES } from '../../plans/planTypes';

export function MembershipRow({
  membership,
}: {
  membership: MembershipDetails;
}): ReactElement {
  const navigation = useNavigation();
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
    state === 'cancelled' && membership.events.at(-1)?.reason,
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
          tone={MEMBERSHIP_STATE_PILLS[state].tone}
        />
      }
      trailing={<Pill {...MEMBERSHIP_STATE_PILLS[state]} />}
      onPress={() =>
        navigation.navigate('Membership', {
          memberId: membership.memberId,
          membershipId: membership.id,
        })
      }
    />
  );
}
