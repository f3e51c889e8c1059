import { z } from 'zod/v3';
import {
  compareMoney,
  isPositiveMoney,
  MAX_MONEY,
  parseMoneyInput,
  ZERO_MONEY,
} from './money';
import { parsePhoneInput } from './phone';

/** Converts the text of a field to `Output`. */
export type InputSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

/** Typed text to the result of `parse`; null fails with `message`, or with `requiredMessage` for blank text. */
export function createParsedInputSchema<Output>(
  parse: (text: string) => Output | null,
  message: string,
  requiredMessage = message,
): InputSchema<Output> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({
        code: 'custom',
        message: text.trim() === '' ? requiredMessage : message,
        // Otherwise zod passes `z.NEVER` to the refinements that follow.
        fatal: true,
      });
      return z.NEVER;
    }
    return value;
  });
}

/** Typed text to a `Money` of 0 or more. */
export const moneyInputSchema = createParsedInputSchema(
  parseMoneyInput,
  'Enter an amount like 1500 or 1500.50.',
  'Enter an amount.',
).refine(
  amount => compareMoney(amount, MAX_MONEY) <= 0,
  'This amount is too large.',
);

/** Typed text to a `Money` above 0. */
export const positiveMoneyInputSchema = moneyInputSchema.refine(
  isPositiveMoney,
  'Enter an amount above 0.',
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
): InputSchema<number> {
  return createParsedInputSchema(text => {
    const value = Number(text);
    return /^\d+$/.test(text.trim()) && value >= min && value <= max
      ? value
      : null;
  }, `Enter a whole number from ${min} to ${max}.`);
}

// The limits of the API's `Name` and `Note` values.
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

/** Trimmed, non-empty text of at most `maxLength` characters. */
export function createTextInputSchema(
  maxLength: number,
  requiredMessage = 'Fill this in.',
): InputSchema<string> {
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
  .email('Enter an e-mail address like name@example.com.');

/** Typed text to an E.164 number; a national number is read as one of `countryCode`. */
export function createPhoneInputSchema(
  countryCode: string,
): InputSchema<string> {
  return createParsedInputSchema(
    text => parsePhoneInput(text, countryCode),
    'Check this number. For another country, start with +.',
    'Enter a phone number.',
  );
}

/** Maps blank text to null and any other text through `schema`. */
export function allowBlankInput<Output>(
  schema: InputSchema<Output>,
): InputSchema<Output | null> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
