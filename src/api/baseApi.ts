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

export interface QueryRequest {
  endpointName: string;
  /** The query's parameters, and the last segment of its path as `id`. */
  args: object;
}

/** Stands between every query and the network, to answer offline and to apply queued changes. */
export interface QueryResolver {
  resolveQuery(
    request: QueryRequest,
    sendRequest: () => Promise<unknown>,
  ): Promise<unknown>;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  { endpoint, extra, signal, type },
) => {
  const { httpClient, offline } = extra as {
    httpClient: HttpClient;
    offline: QueryResolver;
  };
  const args = { id: config.url?.split('/').at(-1), ...config.params };
  const request = { ...config, data: body, signal };
  try {
    return {
      data: await (type === 'mutation'
        ? httpClient.sendWrite(request)
        : offline.resolveQuery({ endpointName: endpoint, args }, () =>
            httpClient.sendRequest(request),
          )),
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
  refetchOnReconnect: true,
  catchSchemaFailure: (error, { endpoint }): ApiError => ({
    code: 'invalid_response',
    status: null,
    message: `${endpoint}: ${JSON.stringify(error.issues)}`,
  }),
  endpoints: () => ({}),
});
