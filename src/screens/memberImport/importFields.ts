import type { ImportColumn, ImportField } from '../../api';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  first_name: 'First name',
  last_name: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  plan: 'Plan',
  start_date: 'Start date',
  end_date: 'End date',
  sessions_left: 'Sessions left',
  balance: 'Balance',
  joined_on: 'Joined',
  gender: 'Gender',
  birth_date: 'Birth date',
  emergency_contact: 'Emergency contact',
  biometric_id: 'Biometric ID',
  branch: 'Branch',
};

const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'phone',
  'emergency_contact',
];

export function getColumnTitle(column: ImportColumn, index: number): string {
  return column.header || `Column ${index + 1}`;
}

/** Takes `field` away from the column that had it, unless it may span several. */
export function assignField(
  mapping: readonly (ImportField | null)[],
  columnIndex: number,
  field: ImportField | null,
): (ImportField | null)[] {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field);
  return mapping.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && current === field ? null : current;
  });
}

/** Returns the user's words for the required columns that `mapping` lacks. */
export function listMissingFields(
  mapping: readonly (ImportField | null)[],
): string[] {
  const hasName = mapping.includes('name') || mapping.includes('first_name');
  return [
    ...(hasName ? [] : ['name']),
    ...(mapping.includes('phone') ? [] : ['phone number']),
  ];
}
