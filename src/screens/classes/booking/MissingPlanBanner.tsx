import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useCurrentUser } from '../../../store';
import { useFormatters } from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { describeMissingPlan } from './describeMissingPlan';

interface MissingPlanBannerProps {
  memberId: string;
  /** A day that no membership of the member covers. */
  date: CalendarDate;
  /** Called before the banner opens another screen. */
  onLeave?: () => void;
}

/** Explains the gap to the member, or leads the desk to a sale. */
export function MissingPlanBanner({
  memberId,
  date,
  onLeave,
}: MissingPlanBannerProps): ReactElement {
  const navigation = useNavigation();
  const { getToday, formatShortDate } = useFormatters();
  const profile = useCurrentUser().members.find(({ id }) => id === memberId);
  if (profile) {
    return <Banner {...describeMissingPlan(profile, date, getToday())} />;
  }
  return (
    <Banner
      message={`No active plan on ${formatShortDate(date)}`}
      actionLabel="Sell a plan"
      onPress={() => {
        onLeave?.();
        navigation.navigate('SellPlan', { memberId });
      }}
    />
  );
}
