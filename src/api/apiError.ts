import { isAxiosError } from 'axios';
import { z } from 'zod/v3';
import type { ErrorCode } from './generated/endpoints';

/** Failures that the app detects itself, without an error response from the API. */
type ClientErrorCode =
  | 'network_unreachable'
  | 'request_timeout'
  | 'invalid_response'
  | 'client_failure';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

/** The `error` of every query and mutation. A plain object, because the store holds it. */
export interface ApiError {
  code: ApiErrorCode;
  /** HTTP status, or null when no error response came from the API. */
  status: number | null;
  /** Technical description. Show `getErrorMessage(error)` to users instead. */
  message: string;
  /** Validation failures of a 422 response, by request field. */
  fields?: Record<string, string>;
}

// `code` is any string, because a newer server may add codes.
const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'code' in error &&
    'status' in error
  );
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'network_unreachable') ||
    hasErrorCode(error, 'request_timeout')
  );
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return { code: 'client_failure', status: null, message: String(error) };
  }
  const { response, message } = error;
  if (response === undefined) {
    const isTimeout = error.code === 'ETIMEDOUT';
    const code = isTimeout ? 'request_timeout' : 'network_unreachable';
    return { code, status: null, message };
  }
  const body = errorBodySchema.safeParse(response.data);
  if (!body.success) {
    // The status of a proxy or captive portal is not a decision of the API.
    return { code: 'invalid_response', status: null, message };
  }
  return {
    code: body.data.code as ErrorCode,
    status: response.status,
    message: body.data.message,
    fields: body.data.fields ?? undefined,
  };
}
