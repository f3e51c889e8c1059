import type { Receipt } from '../../api';
import { colors } from '../../theme';
import type { Formatters } from '../../utils';
import { buildReceiptLines } from './receiptLines';
import type { ReceiptLine } from './receiptLines';

// Only text and borders carry the design: iOS omits CSS backgrounds when it prints.
const STYLESHEET = `
  @page { size: A4; margin: 0 }
  * { margin: 0; box-sizing: border-box }
  body {
    padding: 56px 64px; color: ${colors.paperText};
    font: 15px/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  }
  header { display: flex; justify-content: space-between; gap: 40px; padding-top: 32px; border-top: 6px solid ${colors.accent} }
  h1 { margin-bottom: 6px; font-size: 28px; line-height: 1.2; letter-spacing: -0.4px }
  h2 { color: ${colors.paperTextMuted}; font-size: 11px; letter-spacing: 1.4px; text-transform: uppercase }
  header p, footer { color: ${colors.paperTextMuted}; white-space: pre-line }
  .number { flex: none; padding-top: 4px; text-align: right }
  .number strong { font-size: 20px }
  .summary {
    display: flex; justify-content: space-between; gap: 40px; margin: 44px 0 28px; padding: 24px 28px;
    border: 1.5px solid ${colors.accent}; border-radius: 18px;
  }
  .payer { display: block; margin-top: 8px; font-size: 22px; line-height: 1.25 }
  .amount { flex: none; text-align: right }
  .amount strong { color: ${colors.accentDeep}; font-size: 38px; line-height: 1.2; letter-spacing: -1px }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 12px 0; vertical-align: baseline }
  th { padding-right: 32px; color: ${colors.paperTextMuted}; font-weight: 400; text-align: left; white-space: nowrap }
  td { font-weight: 600; text-align: right }
  .details tr { border-bottom: 1px solid ${colors.paperBorder} }
  .totals { width: 52%; margin: 20px 0 0 auto }
  .totals th, .totals td { padding-top: 6px; padding-bottom: 6px }
  .emphasized th, .emphasized td { color: ${colors.paperText}; font-size: 20px; font-weight: 700 }
  footer { margin-top: 56px; padding-top: 16px; border-top: 1px dashed ${colors.paperBorder}; font-size: 13px; text-align: center }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderRows(lines: ReceiptLine[]): string {
  return lines
    .map(({ label, value, isEmphasized }) => {
      const className = isEmphasized ? 'emphasized' : '';
      return `<tr class="${className}"><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
    })
    .join('');
}

/** Returns a self-contained A4 document. Its policy forbids scripts and network requests. */
export function buildReceiptHtml(
  receipt: Receipt,
  formatters: Formatters,
): string {
  const { issuerLines, detailLines, totalLines } = buildReceiptLines(
    receipt,
    formatters,
  );
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Receipt ${escapeHtml(receipt.receiptNo)}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>
    <div><h1>${escapeHtml(receipt.gymName)}</h1><p>${escapeHtml(issuerLines.join('\n'))}</p></div>
    <div class="number"><h2>Receipt</h2><strong>${escapeHtml(receipt.receiptNo)}</strong></div>
  </header>
  <section class="summary">
    <div><h2>Received from</h2><strong class="payer">${escapeHtml(receipt.memberName)}</strong></div>
    <div class="amount"><h2>Amount</h2><strong>${escapeHtml(formatters.formatMoney(receipt.payment.amount))}</strong></div>
  </section>
  <table class="details">${renderRows(detailLines)}</table>
  <table class="totals">${renderRows(totalLines)}</table>
  <footer>Thank you for training with us. Amounts are in ${escapeHtml(formatters.currency)}.</footer>
</body>
</html>`;
}
