import type { MemberImport, RejectedRow } from '../api';
import { buildMember } from './memberFixtures';

export function buildRejectedRow(
  overrides: Partial<RejectedRow> = {},
): RejectedRow {
  return {
    rowNumber: 7,
    cause: 'invalid_phone',
    field: 'phone',
    value: '12345',
    cells: ['Aarav Nair', '12345'],
    ...overrides,
  };
}

export function buildMemberImport(
  overrides: Partial<MemberImport> = {},
): MemberImport {
  return {
    createdCount: 1,
    matchedCount: 0,
    rejectedRows: [],
    previewRows: [{ ...buildMember({ name: 'Meera Nair' }), rowNumber: 2 }],
    dueAmount: '0.00',
    newPlanNames: [],
    sheetNames: [],
    sheetName: null,
    columns: [
      { header: 'Socio', sample: 'Meera Nair', field: 'name' },
      { header: 'Móvil', sample: '98765 43210', field: 'phone' },
    ],
    hasRequiredFields: true,
    dateOrder: null,
    ambiguousDate: null,
    ...overrides,
  };
}
