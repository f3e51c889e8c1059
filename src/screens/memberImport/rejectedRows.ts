import type {
  ImportField,
  MemberImport,
  RejectedRow,
  RejectionCause,
} from '../../api';
import { FIELD_LABELS, getColumnTitle } from './importFields';

const MAX_QUOTED_LENGTH = 40;

/** `value` is the quoted cell, and `label` the name of its field. */
type Describer = (value: string, label: string) => string;

const CAUSE_DESCRIBERS: Record<RejectionCause, Describer> = {
  unclosed_quote: () =>
    'A quotation mark isn’t closed, so the rows below weren’t read. Remove it.',
  extra_cells: () =>
    'There are more values than columns. Look for a stray comma.',
  missing_name: () => 'The name is missing.',
  missing_phone: () => 'The phone number is missing.',
  invalid_text: (value, label) =>
    `${label} ${value} is too long or has unreadable characters.`,
  invalid_phone: value =>
    `${value} isn’t a valid phone number. A foreign one needs its country code.`,
  phone_lost_digits: value =>
    `The spreadsheet shortened the phone number to ${value}. Set the column to Text and type it again.`,
  invalid_email: value => `${value} isn’t an e-mail address.`,
  invalid_gender: value => `${value} isn’t Female, Male or Other.`,
  invalid_date: (value, label) => `${label} ${value} isn’t a valid date.`,
  ambiguous_date: value => `${value} could be day first or month first.`,
  end_before_start: value => `End date ${value} is before the start date.`,
  invalid_sessions: value => `${value} isn’t a number of sessions.`,
  missing_sessions: () => 'This plan needs the number of sessions left.',
  invalid_amount: value =>
    `Balance ${value} isn’t an amount with up to two decimals.`,
  ambiguous_amount: value =>
    `Balance ${value} could be thousands or decimals. Write it without the point, or with two decimals.`,
  conflicting_balance: value =>
    `This person is also in another row, with a balance other than ${value}.`,
  unknown_branch: value => `You have no branch called ${value}.`,
  duplicate_biometric_id: value =>
    `Another member of the branch has biometric ID ${value}.`,
};

export function describeRejection({
  cause,
  field,
  value,
}: RejectedRow): string {
  const excerpt =
    value.length > MAX_QUOTED_LENGTH
      ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
      : value;
  return CAUSE_DESCRIBERS[cause](
    `“${excerpt}”`,
    field ? FIELD_LABELS[field] : '',
  );
}

export function getRejectedName(
  row: RejectedRow,
  columns: MemberImport['columns'],
): string {
  const getCell = (field: ImportField): string =>
    row.cells[columns.findIndex(column => column.field === field)] ?? '';
  return (
    getCell('name') || `${getCell('first_name')} ${getCell('last_name')}`.trim()
  );
}

/**
 * An apostrophe keeps a spreadsheet from evaluating the text, or from altering
 * long and zero-padded digits. The import removes it.
 */
function formatCsvCell(text: string): string {
  const isNegativeNumber = /^-\d+(\.\d+)?$/.test(text);
  const needsGuard = /^([=+\-@'\t\r]|0\d+$|\d{12,}$)/.test(text);
  const guarded = needsGuard && !isNegativeNumber ? `'${text}` : text;
  return `"${guarded.replace(/"/g, '""')}"`;
}

/** Keeps the file's own columns, so that the corrected rows can be imported. */
export function buildRejectedRowsCsv({
  columns,
  rejectedRows,
}: MemberImport): string {
  const lines = [
    ['Row', 'Problem', ...columns.map(getColumnTitle)],
    ...rejectedRows.map(row => [
      String(row.rowNumber),
      describeRejection(row),
      ...columns.map((_, index) => row.cells[index] ?? ''),
    ]),
  ].map(cells => `${cells.map(formatCsvCell).join(',')}\r\n`);
  // Excel needs the byte order mark to read UTF-8.
  return `\uFEFF${lines.join('')}`;
}
