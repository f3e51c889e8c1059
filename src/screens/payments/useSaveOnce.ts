import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applySaveError, hasErrorCode } from '../../api';
import { useToast } from '../../components';
import { createUuid } from '../../utils';

type SaveOnce = (
  sendRequest: (id: string) => Promise<{ error?: unknown }>,
  successMessage: string,
) => Promise<boolean>;

/**
 * Returns the function that sends the request of `form` and resolves to whether it is saved. Every
 * attempt gets the same `id`, so the server applies the request once.
 */
export function useSaveOnce<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): SaveOnce {
  const toast = useToast();
  const [id] = useState(createUuid);

  return async (sendRequest, successMessage) => {
    const { error } = await sendRequest(id);
    if (!error) {
      toast.showSuccess(successMessage);
      return true;
    }
    if (hasErrorCode(error, 'idempotency_conflict')) {
      toast.showInfo(
        'Your first attempt was saved, without the later changes.',
      );
      return true;
    }
    applySaveError(error, form);
    return false;
  };
}
