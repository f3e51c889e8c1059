import { z } from 'zod';
import {
  compareMoney,
  isPositiveMoney,
  MAX_MONEY,
  parseMoneyInput,
  ZERO_MONEY,
} from './money';
import { parsePhoneInput } from './phone';

/** Typed text to a `Money` of 0 or more. */
export const moneyInputSchema = z.string().transform((text, context) => {
  const amount = parseMoneyInput(text);
  if (amount === null) {
    context.addIssue(
      text.trim() === ''
        ? 'Enter an amount.'
        : 'Enter an amount like 1500 or 1500.50.',
    );
    return z.NEVER;
  }
  if (compareMoney(amount, MAX_MONEY) > 0) {
    context.addIssue('This amount is too large.');
    return z.NEVER;
  }
  return amount;
});

/** Typed text to a `Money` above 0. */
export const positiveMoneyInputSchema = moneyInputSchema.pipe(
  z.string().refine(isPositiveMoney, 'Enter an amount above 0.'),
);

/** Typed text to a `Money` of 0 or more; empty text is 0. */
export const optionalMoneyInputSchema = z
  .string()
  .transform(text => text.trim() || ZERO_MONEY)
  .pipe(moneyInputSchema);

/** Typed text to an integer from `min` to `max`. */
export function createIntegerInputSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Trimmed, non-empty text of at most `maxLength` characters. */
export function createTextInputSchema(
  maxLength: number,
  requiredMessage = 'Fill this in.',
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailInputSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

/** Typed text to an E.164 number; a national number is read as one of `countryCode`. */
export function createPhoneInputSchema(
  countryCode: string,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const phone = parsePhoneInput(text, countryCode);
    if (phone === null) {
      context.addIssue(
        text.trim() === ''
          ? 'Enter a phone number.'
          : 'Check this number. For another country, start with +.',
      );
      return z.NEVER;
    }
    return phone;
  });
}

/** Maps blank text to null and any other text through `schema`. */
export function allowBlankInput<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
