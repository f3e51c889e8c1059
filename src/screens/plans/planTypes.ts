import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Ticket from 'lucide-react-native/icons/ticket';
import type { PlanType } from '../../api';
import type { Tone } from '../../theme';

interface PlanTypeDetails {
  label: string;
  unit: string;
  maxDuration: number;
  explanation: string;
  icon: LucideIcon;
  tone: Tone;
}

export const PLAN_TYPES: Record<PlanType, PlanTypeDetails> = {
  calendar_month: {
    label: 'Calendar months',
    unit: 'month',
    maxDuration: 120,
    explanation: 'One month from 15 January ends on 14 February.',
    icon: CalendarDays,
    tone: 'accent',
  },
  days: {
    label: 'Days',
    unit: 'day',
    maxDuration: 3650,
    explanation: 'Runs for a fixed number of days, counting the first.',
    icon: CalendarRange,
    tone: 'info',
  },
  sessions: {
    label: 'Sessions',
    unit: 'session',
    maxDuration: 3650,
    explanation: 'Each check-in uses one session. Valid for a year.',
    icon: Ticket,
    tone: 'violet',
  },
};
