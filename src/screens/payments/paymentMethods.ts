import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { PaymentMethod } from '../../api';
import type { Option } from '../../components';
import type { Tone } from '../../theme';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  bank: 'Bank transfer',
  online: 'Online',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  cash: Banknote,
  card: CreditCard,
  bank: Landmark,
  online: Smartphone,
};

export const PAYMENT_METHOD_TONES: Record<PaymentMethod, Tone> = {
  cash: 'accent',
  card: 'info',
  bank: 'coral',
  online: 'violet',
};

/** Short labels, so that the four options fit one row. */
export const PAYMENT_METHOD_OPTIONS: readonly Option<PaymentMethod>[] = [
  { value: 'cash', label: 'Cash' },
  { value: 'card', label: 'Card' },
  { value: 'bank', label: 'Bank' },
  { value: 'online', label: 'Online' },
];

export function hasExternalRef(method: PaymentMethod): boolean {
  return method === 'bank' || method === 'online';
}
