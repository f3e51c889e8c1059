import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { hasErrorCode } from './apiError';
import { getErrorMessage } from './errorMessages';
import { applyFieldErrors } from './fieldErrors';

interface SaveRequests<Result> {
  isNew: boolean;
  /** Both requests must carry the same client-generated id. */
  create: () => Promise<Result>;
  update: () => Promise<Result>;
}

/** Creates or updates the record of a form. Safe to repeat after a lost response. */
export async function saveRecord<Result extends { error?: unknown }>({
  isNew,
  create,
  update,
}: SaveRequests<Result>): Promise<Result> {
  if (!isNew) {
    return update();
  }
  const result = await create();
  // A conflict means that an earlier attempt was saved and the form was edited since.
  return hasErrorCode(result.error, 'idempotency_conflict') ? update() : result;
}

/** Shows `error` beside the fields it names, in the words of `fieldMessages`, otherwise as `formState.errors.root`. */
export function applySaveError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldMessages?: Partial<Record<Path<Values>, string>>,
): void {
  if (!applyFieldErrors(error, form, fieldMessages)) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
