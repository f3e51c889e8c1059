import type { Receipt } from '../../api';
import { joinDetails, subtractMoney } from '../../utils';
import type { Formatters } from '../../utils';
import { formatBalance } from './formatBalance';
import { PAYMENT_METHOD_LABELS } from './paymentMethods';

export interface ReceiptLine {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** The text of a receipt, shared by the screen and the PDF. */
export interface ReceiptLines {
  issuerLines: string[];
  detailLines: ReceiptLine[];
  totalLines: ReceiptLine[];
}

function createOptionalLine(
  label: string,
  value: string | null,
): ReceiptLine[] {
  return value ? [{ label, value }] : [];
}

function buildTaxLines(
  { payment, taxAmount }: Receipt,
  { formatMoney }: Formatters,
): ReceiptLine[] {
  if (taxAmount === null) {
    return [];
  }
  return [
    {
      label: 'Before tax',
      value: formatMoney(subtractMoney(payment.amount, taxAmount)),
    },
    {
      label: `Tax (${Number(payment.taxRate)}%)`,
      value: formatMoney(taxAmount),
    },
  ];
}

export function buildReceiptLines(
  receipt: Receipt,
  formatters: Formatters,
): ReceiptLines {
  const { payment, startDate, endDate, gymTaxId } = receipt;
  return {
    issuerLines: [
      joinDetails(receipt.branchName, receipt.gymAddress),
      ...(gymTaxId ? [`Tax ID ${gymTaxId}`] : []),
    ],
    detailLines: [
      { label: 'Date', value: formatters.formatDateTime(payment.paidAt) },
      ...createOptionalLine('Plan', receipt.planName),
      ...createOptionalLine(
        'Valid',
        startDate && endDate && formatters.formatDateRange(startDate, endDate),
      ),
      { label: 'Method', value: PAYMENT_METHOD_LABELS[payment.method] },
      ...createOptionalLine('Reference', payment.externalRef),
      { label: 'Collected by', value: receipt.collectorName },
      ...createOptionalLine('Note', payment.note),
    ],
    totalLines: [
      ...buildTaxLines(receipt, formatters),
      {
        label: 'Paid',
        value: formatters.formatMoney(payment.amount),
        isEmphasized: true,
      },
      { label: 'Balance', value: formatBalance(receipt.balance, formatters) },
    ],
  };
}
