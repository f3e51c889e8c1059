/** A decimal amount as the API serializes it: a string with two decimals, such as `"-12.50"`. */
export type Money = string;

export const ZERO_MONEY: Money = '0.00';
export const MAX_MONEY: Money = '99999999.99';

const MONEY_PATTERN = /^(-?)(\d{1,13})(?:\.(\d{1,2}))?$/;
const UNGROUPED_INPUT_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// A lone separator before three digits ("1,500", "10.005") matches no pattern:
// it is a group separator in some locales and a decimal separator in others.
const GROUPED_INPUT_PATTERNS = [
  /^(\d{1,3}(?:,\d{2,3})*,\d{3})\.(\d{0,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{0,2})$/,
  /^(\d{1,3}(?:,\d{2,3})+,\d{3})$/,
  /^(\d{1,3}(?:\.\d{3}){2,})$/,
];
const MAX_INTEGER_DIGITS = 13;

/** Converts `amount` to integer cents. Throws when `amount` is not a decimal string. */
export function convertToCents(amount: Money): number {
  const match = MONEY_PATTERN.exec(amount);
  if (!match) {
    throw new RangeError(
      `amount must be a decimal string with at most 2 decimals, got "${amount}"`,
    );
  }
  const [, sign, units, fraction = ''] = match;
  const cents = Number(units) * 100 + Number(fraction.padEnd(2, '0'));
  return sign && cents > 0 ? -cents : cents;
}

export function convertFromCents(cents: number): Money {
  if (!Number.isSafeInteger(cents)) {
    throw new RangeError(`cents must be a safe integer, got ${cents}`);
  }
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function addMoney(...amounts: readonly Money[]): Money {
  return convertFromCents(
    amounts.reduce((total, amount) => total + convertToCents(amount), 0),
  );
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return convertFromCents(convertToCents(minuend) - convertToCents(subtrahend));
}

export function negateMoney(amount: Money): Money {
  return subtractMoney(ZERO_MONEY, amount);
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareMoney(left: Money, right: Money): number {
  return Math.sign(convertToCents(left) - convertToCents(right));
}

export function isPositiveMoney(amount: Money): boolean {
  return convertToCents(amount) > 0;
}

export function isNegativeMoney(amount: Money): boolean {
  return convertToCents(amount) < 0;
}

/** Returns `amount`, or zero when `amount` is negative. */
export function clampMoneyToZero(amount: Money): Money {
  return isNegativeMoney(amount) ? ZERO_MONEY : amount;
}

/**
 * Parses a typed, non-negative amount with a decimal point or a decimal comma.
 * Returns null when `text` is empty, malformed or ambiguous.
 */
export function parseMoneyInput(text: string): Money | null {
  const compactText = text.replace(/\s/g, '');
  const match = [UNGROUPED_INPUT_PATTERN, ...GROUPED_INPUT_PATTERNS]
    .map(pattern => pattern.exec(compactText))
    .find(result => result !== null);
  if (!match || !/\d/.test(compactText)) {
    return null;
  }
  const [, groupedUnits = '', fraction = ''] = match;
  const units = groupedUnits.replace(/[.,]/g, '');
  if (units.length > MAX_INTEGER_DIGITS) {
    return null;
  }
  return `${Number(units)}.${fraction.padEnd(2, '0')}`;
}

/** Returns `amount` as the initial text of an input: `"60"` for `"60.00"`. */
export function formatMoneyInput(amount: Money): string {
  return amount.replace(/\.00$/, '');
}
