import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isApiError } from './apiError';

const INVALID_VALUE_MESSAGE = 'This isn’t accepted. Check it and try again.';

/** The user's words for request fields that only the server can validate fully. */
const FIELD_MESSAGES: Record<string, string | undefined> = {
  email: 'Enter an e-mail address like name@example.com.',
  phone: 'Check this number. For another country, start with +.',
  biometricId: 'Another member of this branch has this ID.',
};

/**
 * Shows each rejected field of a 422 `error` beside the form field of the same
 * name; `payment.amount` also matches `amount`. `messages` overrides the text.
 * Returns false when no field matched: show `getErrorMessage(error)` then.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  messages: Partial<Record<Path<Values>, string>> = {},
): boolean {
  const fieldPaths = Object.keys((isApiError(error) && error.fields) || {});
  const values = form.getValues();
  const names = fieldPaths
    .map(fieldPath => fieldPath.split('.').at(-1) as Path<Values>)
    .filter(name => name in values);

  names.forEach((name, index) =>
    form.setError(
      name,
      {
        type: 'server',
        message:
          messages[name] ?? FIELD_MESSAGES[name] ?? INVALID_VALUE_MESSAGE,
      },
      { shouldFocus: index === 0 },
    ),
  );
  return names.length > 0;
}
