import {
  addMoney,
  clampMoneyToZero,
  compareMoney,
  convertToCents,
  formatMoneyInput,
  negateMoney,
  parseMoneyInput,
  subtractMoney,
} from '../money';

describe('money arithmetic', () => {
  it('leaves exactly zero when 179.99 and 69.99 are paid with 249.98', () => {
    expect(subtractMoney(addMoney('179.99', '69.99'), '249.98')).toBe('0.00');
  });

  it('keeps the sign of a negative amount below one unit', () => {
    expect(subtractMoney('0.05', '0.10')).toBe('-0.05');
  });

  it('negates zero without a sign', () => {
    expect(negateMoney('0.00')).toBe('0.00');
  });

  it('compares amounts numerically', () => {
    expect(compareMoney('9.00', '10.00')).toBe(-1);
  });

  it('clamps a credit to zero', () => {
    expect(clampMoneyToZero('-3.00')).toBe('0.00');
  });

  it.each(['', '1.005', '1e3', 'NaN'])(
    'throws for the malformed amount "%s"',
    amount => {
      expect(() => convertToCents(amount)).toThrow(RangeError);
    },
  );
});

describe('parseMoneyInput', () => {
  it.each([
    ['60', '60.00'],
    ['60.', '60.00'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['12,5', '12.50'],
    [' 1 500,75 ', '1500.75'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['12,34,567', '1234567.00'],
    ['1.234.567', '1234567.00'],
  ])('parses "%s" as %s', (text, expectedAmount) => {
    expect(parseMoneyInput(text)).toBe(expectedAmount);
  });

  it.each([
    '',
    '.',
    '-5',
    '1e3',
    'ten',
    '1.2.3',
    '1,2,3',
    '1,234.567',
    '9'.repeat(14),
  ])('rejects the malformed text "%s"', text => {
    expect(parseMoneyInput(text)).toBeNull();
  });

  it.each(['10.005', '1,500'])(
    'rejects "%s", whose separator is ambiguous',
    text => {
      expect(parseMoneyInput(text)).toBeNull();
    },
  );
});

describe('formatMoneyInput', () => {
  it.each([
    ['600.00', '600'],
    ['60.50', '60.50'],
  ])('formats %s as "%s"', (amount, expectedText) => {
    expect(formatMoneyInput(amount)).toBe(expectedText);
  });
});
