import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import type {
  MembershipDetails,
  MembershipEvent,
  MembershipEventKind,
} from '../../api';
import { IconTile, ListGroup, ListRow } from '../../components';
import type { Tone } from '../../theme';
import {
  isPositiveMoney,
  joinDetails,
  subtractMoney,
  useFormatters,
} from '../../utils';

const EVENT_STYLES: Record<
  MembershipEventKind,
  { title: string; daysPrefix?: string; icon: LucideIcon; tone: Tone }
> = {
  frozen: { title: 'Frozen', icon: Snowflake, tone: 'info' },
  unfrozen: {
    title: 'Freeze ended early',
    daysPrefix: 'Took back ',
    icon: Sun,
    tone: 'warning',
  },
  freeze_removed: { title: 'Freeze removed', icon: Sun, tone: 'warning' },
  extended: {
    title: 'Extended for a closure',
    daysPrefix: 'Closed ',
    icon: CalendarPlus,
    tone: 'teal',
  },
  extension_removed: {
    title: 'Branch reopened',
    daysPrefix: 'Took back ',
    icon: CalendarMinus,
    tone: 'warning',
  },
  rescheduled: {
    title: 'Moved to follow the plan before it',
    daysPrefix: 'To ',
    icon: CalendarClock,
    tone: 'violet',
  },
  cancelled: { title: 'Cancelled', icon: CircleX, tone: 'danger' },
  plan_changed: { title: 'Plan changed', icon: ArrowLeftRight, tone: 'violet' },
};

/** What happened to `membership`, newest first. */
export function MembershipTimeline({
  membership,
}: {
  membership: MembershipDetails;
}): ReactElement {
  const { formatMoney, formatDateTime } = useFormatters();
  const { events, price, discount, createdAt } = membership;
  return (
    <ListGroup>
      {[...events].reverse().map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      <ListRow
        title={`Sold for ${formatMoney(subtractMoney(price, discount))}`}
        subtitle={joinDetails(
          formatDateTime(createdAt),
          isPositiveMoney(discount) && `${formatMoney(discount)} off`,
        )}
        leading={<IconTile icon={Tags} />}
      />
    </ListGroup>
  );
}

function EventRow({ event }: { event: MembershipEvent }): ReactElement {
  const { formatMoney, formatDateRange, formatDateTime } = useFormatters();
  const { title, daysPrefix = '', icon, tone } = EVENT_STYLES[event.kind];
  const { firstDate, lastDate, creditAmount } = event;
  const details = joinDetails(
    firstDate && lastDate && daysPrefix + formatDateRange(firstDate, lastDate),
    creditAmount && `${formatMoney(creditAmount)} credited`,
    event.reason,
  );
  return (
    <ListRow
      title={title}
      subtitle={`${details}\nBy ${event.userName} on ${formatDateTime(event.createdAt)}`}
      subtitleLineCount={0}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}
