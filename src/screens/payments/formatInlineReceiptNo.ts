const WORD_JOINER = '\u2060';

/** Returns `receiptNo` in a form that does not wrap at its hyphens, for use inside a subtitle. */
export function formatInlineReceiptNo(receiptNo: string | null): string | null {
  return receiptNo && receiptNo.replace(/-/g, `-${WORD_JOINER}`);
}
