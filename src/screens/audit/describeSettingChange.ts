import type { AuditEntry } from '../../api';
import { formatCount } from '../../utils';

interface SettingWords {
  label: string;
  formatValue?: (value: string) => string;
}

const formatHours = (value: string): string =>
  formatCount(Number(value), 'hour');

/** Keyed by the setting's field name, which is the entry's `subject`. */
const SETTING_WORDS: Record<string, SettingWords | undefined> = {
  name: { label: 'the gym’s name' },
  address: { label: 'the address' },
  countryCode: { label: 'the country' },
  currency: { label: 'the currency' },
  timezone: {
    label: 'the time zone',
    formatValue: zone => zone.replaceAll('_', ' '),
  },
  taxId: { label: 'the tax ID' },
  taxRate: { label: 'the tax rate', formatValue: rate => `${Number(rate)}%` },
  receiptPrefix: { label: 'the receipt prefix' },
  nextReceiptNumber: { label: 'the next receipt number' },
  reminderLeadDays: {
    label: 'the renewal reminder',
    formatValue: days => formatCount(Number(days), 'day'),
  },
  cancelCutoffHours: {
    label: 'the cancellation cut-off',
    formatValue: formatHours,
  },
  autoCheckOutHours: { label: 'automatic check-out', formatValue: formatHours },
};

export function describeValueChange(
  { oldValue, newValue }: AuditEntry,
  formatValue: (value: string) => string = String,
): string | null {
  if (oldValue === null) {
    return newValue && `Set to ${formatValue(newValue)}`;
  }
  return newValue === null
    ? `Removed; was ${formatValue(oldValue)}`
    : `From ${formatValue(oldValue)} to ${formatValue(newValue)}`;
}

export function describeSettingChange(
  entry: AuditEntry,
): [title: string, detail: string | null] {
  const words = SETTING_WORDS[entry.subject ?? ''];
  return [
    `Changed ${words?.label ?? 'a setting'}`,
    describeValueChange(entry, words?.formatValue),
  ];
}
