import { buildGym, buildPayment, buildReceipt } from '../../../test-utils';
import { createFormatters } from '../../../utils';
import { buildReceiptHtml } from '../receiptHtml';
import { buildReceiptLines } from '../receiptLines';

const formatters = createFormatters(buildGym());
const MARKUP = "<b>O'Neil & Söhne</b>";
const ESCAPED_MARKUP = '&#60;b&#62;O&#39;Neil &#38; Söhne&#60;/b&#62;';

it.each([
  ...[
    'receiptNo',
    'gymName',
    'gymAddress',
    'gymTaxId',
    'branchName',
    'memberName',
    'collectorName',
    'planName',
  ].map(field => [field, buildReceipt({ [field]: MARKUP })] as const),
  ...['note', 'externalRef'].map(
    field =>
      [
        field,
        buildReceipt({ payment: buildPayment({ [field]: MARKUP }) }),
      ] as const,
  ),
])('escapes markup in %s', (_field, receipt) => {
  const html = buildReceiptHtml(receipt, formatters);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<b>');
});

it('splits a tax-inclusive amount', () => {
  const payment = buildPayment({ amount: '1500.00', taxRate: '5.00' });

  const { totalLines } = buildReceiptLines(
    buildReceipt({ payment, taxAmount: '71.43' }),
    formatters,
  );

  expect(totalLines).toMatchObject([
    { label: 'Before tax', value: '$1,428.57' },
    { label: 'Tax (5%)', value: '$71.43' },
    { label: 'Paid', value: '$1,500.00' },
    { label: 'Balance', value: '$0.00' },
  ]);
});

it('omits the lines that have no value', () => {
  const receipt = buildReceipt({
    planName: null,
    startDate: null,
    endDate: null,
  });

  const { issuerLines, detailLines, totalLines } = buildReceiptLines(
    receipt,
    formatters,
  );

  expect(issuerLines).toEqual(['Riverside']);
  expect([...detailLines, ...totalLines].map(line => line.label)).toEqual([
    'Date',
    'Method',
    'Collected by',
    'Paid',
    'Balance',
  ]);
});

it('prints the payment time in the time zone of the gym', () => {
  const receipt = buildReceipt({
    payment: buildPayment({ paidAt: '2027-01-01T03:30:00Z' }),
  });

  expect(buildReceiptHtml(receipt, formatters)).toContain('31 Dec 2026, 22:30');
});

it('prints a negative balance as credit', () => {
  expect(
    buildReceiptHtml(buildReceipt({ balance: '-20.00' }), formatters),
  ).toContain('$20.00 credit');
});
