import { convertToApiError } from '../../api/apiError';
import type { ApiError } from '../../api/apiError';
import type { Attendance, Payment } from '../../api/generated/endpoints';
import { operations } from '../../api/generated/operations';
import type { HttpClient } from '../../api/HttpClient';
import type { QueuedMutation } from './queuedMutation';

export interface MutationResults {
  check_in: Attendance;
  check_out: Attendance;
  payment: Payment;
}

export type MutationResult = MutationResults[keyof MutationResults];

export type SendOutcome =
  | { type: 'saved'; result: MutationResult }
  /** The API refused the request and would refuse it again. */
  | { type: 'refused'; error: ApiError }
  /** A failure that would meet any request. */
  | { type: 'unavailable' }
  /** A failure that this request may be the cause of. */
  | { type: 'faulted' };

const OPERATIONS = {
  check_in: operations.recordCheckIn,
  check_out: operations.recordCheckOut,
  payment: operations.recordPayment,
};

const UNAVAILABLE_STATUSES = [401, 408, 429, 503];

function classifyFailure(error: ApiError): SendOutcome {
  const { code, status } = error;
  if (status === null) {
    const hasResponse =
      code === 'invalid_response' || code === 'client_failure';
    return { type: hasResponse ? 'faulted' : 'unavailable' };
  }
  if (UNAVAILABLE_STATUSES.includes(status)) {
    return { type: 'unavailable' };
  }
  return status >= 400 && status < 500
    ? { type: 'refused', error }
    : { type: 'faulted' };
}

/** Sends the item once. Only a response that matches the API's schema counts as saved. */
export async function sendMutation(
  httpClient: HttpClient,
  { kind, request, isUndone }: QueuedMutation,
): Promise<SendOutcome> {
  const { method, path, responseSchema } = OPERATIONS[kind];
  try {
    const result = responseSchema.parse(
      await httpClient.sendWrite({ method, url: path, data: request }),
    ) as MutationResult;
    // An undone check-in is sent first, so that a delayed attempt cannot arrive after the undo.
    // Another id in the result is an earlier attendance, which the user did not undo.
    if (isUndone && result.id === request.id) {
      const undo = operations.undoCheckIn;
      const url = undo.path.replace('{id}', request.id);
      undo.responseSchema.parse(
        await httpClient.sendWrite({ method: undo.method, url }),
      );
    }
    return { type: 'saved', result };
  } catch (error) {
    return classifyFailure(convertToApiError(error));
  }
}
