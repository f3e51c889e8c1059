import { z } from 'zod/v3';
import {
  allowBlankInput,
  createIntegerInputSchema,
  createPhoneInputSchema,
  emailInputSchema,
  moneyInputSchema,
  optionalMoneyInputSchema,
  positiveMoneyInputSchema,
} from '../inputSchemas';

describe('money schemas', () => {
  it('accepts a price of zero', () => {
    expect(moneyInputSchema.parse('0')).toBe('0.00');
  });

  it('rejects an amount above the maximum', () => {
    expect(moneyInputSchema.safeParse('100000000').error?.issues).toMatchObject(
      [{ message: 'This amount is too large.' }],
    );
  });

  it.each([
    ['0', 'Enter an amount above 0.'],
    ['', 'Enter an amount.'],
    ['10.005', 'Enter an amount like 1500 or 1500.50.'],
  ])('rejects the payment "%s" with one message', (text, message) => {
    expect(
      positiveMoneyInputSchema.safeParse(text).error?.issues,
    ).toMatchObject([{ message }]);
  });

  it('reads a blank optional amount as zero', () => {
    expect(optionalMoneyInputSchema.parse(' ')).toBe('0.00');
  });
});

describe('createIntegerInputSchema', () => {
  const schema = createIntegerInputSchema(1, 500);

  it('accepts both bounds', () => {
    expect([schema.parse('1'), schema.parse('500')]).toEqual([1, 500]);
  });

  it.each(['', '0', '501', '1.5', '1e2'])('rejects "%s"', text => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('createPhoneInputSchema', () => {
  const schema = createPhoneInputSchema('IN');

  it("reads a national number as one of the gym's country", () => {
    expect(schema.parse('98765 43210')).toBe('+919876543210');
  });

  it('accepts an international number of another country', () => {
    expect(schema.parse('+1 (415) 555-0132')).toBe('+14155550132');
  });

  it.each(['', '12345', 'call 98765 43210'])('rejects "%s"', text => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('allowBlankInput', () => {
  const schema = allowBlankInput(emailInputSchema);

  it('maps blank text to null', () => {
    expect(schema.parse('  ')).toBeNull();
  });

  it('applies the inner schema to other text', () => {
    expect(schema.parse(' Sam@Example.com ')).toBe('sam@example.com');
  });
});

it.each([
  ['an amount', moneyInputSchema],
  ['an optional amount', optionalMoneyInputSchema],
  ['an integer', createIntegerInputSchema(1, 9)],
  ['a phone number', createPhoneInputSchema('IN')],
])(
  'skips the refinement of a form when %s cannot be parsed',
  (_name, field) => {
    const checkValues = jest.fn();

    z.object({ field }).refine(checkValues).safeParse({ field: 'abc' });

    expect(checkValues).not.toHaveBeenCalled();
  },
);
