import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { convertToApiError } from './apiError';
import type { ApiError } from './apiError';
import { ALL_TAGS } from './cacheTags';
import type { HttpClient } from './HttpClient';

const CACHE_RETENTION_SECONDS = 600;
const REVALIDATE_AFTER_SECONDS = 10;

type ApiRequest = Omit<AxiosRequestConfig, 'data'> & { body?: unknown };

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  { extra, signal },
) => {
  const { httpClient } = extra as { httpClient: HttpClient };
  try {
    return {
      data: await httpClient.sendRequest({ ...config, data: body, signal }),
    };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** The generated code injects its endpoints here. Import `api` from `src/api` instead. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: REVALIDATE_AFTER_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  catchSchemaFailure: (error, { endpoint }): ApiError => ({
    code: 'invalid_response',
    status: null,
    message: `${endpoint}: ${JSON.stringify(error.issues)}`,
  }),
  endpoints: () => ({}),
});
