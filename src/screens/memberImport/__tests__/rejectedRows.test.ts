import {
  buildMemberImport,
  buildRejectedRow,
} from '../../../test-utils/importFixtures';
import { buildRejectedRowsCsv } from '../rejectedRows';

function buildCsv(cells: string[]) {
  const row = buildRejectedRow({ cause: 'missing_phone', value: '', cells });
  return buildRejectedRowsCsv(buildMemberImport({ rejectedRows: [row] }));
}

it('writes the row number and the problem before the original columns', () => {
  expect(buildCsv(['Zoë "Z", Jr'])).toBe(
    '\uFEFF"Row","Problem","Socio","Móvil"\r\n' +
      '"7","The phone number is missing.","Zoë ""Z"", Jr",""\r\n',
  );
});

it.each(['=SUM(A1)', '+919876543210', '-2+3', '@cmd', '0042', '919876543210'])(
  'keeps %s as text',
  text => {
    expect(buildCsv([text])).toContain(`"'${text}"`);
  },
);

it('keeps a negative amount as a number', () => {
  expect(buildCsv(['-600.00'])).toContain('"-600.00"');
});
