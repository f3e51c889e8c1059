import type { EndpointDefinitions } from '@reduxjs/toolkit/query';
import type { ApiError } from './apiError';
import { getInvalidatedTags } from './cacheTags';
import { generatedApi } from './generated/endpoints';
import { operations } from './generated/operations';

export type EndpointName = keyof typeof operations;

type EndpointTypes<Name extends EndpointName> =
  (typeof generatedApi.endpoints)[Name]['Types'];

export type EndpointArgs<Name extends EndpointName> =
  EndpointTypes<Name>['QueryArg'];

export type EndpointResult<Name extends EndpointName> =
  EndpointTypes<Name>['ResultType'];

type Definition = EndpointDefinitions[string];

function createEnhancer({
  tag,
  responseSchema,
}: (typeof operations)[EndpointName]): (definition: Definition) => void {
  // A write that timed out may have been saved, and a 409 shows that the cache
  // was stale, so failures invalidate too.
  const invalidatesTags = (_result: unknown, error?: ApiError): unknown =>
    error?.status === 422 ? [] : getInvalidatedTags(tag);

  return definition => {
    Object.assign(
      definition,
      { responseSchema },
      definition.type === 'mutation'
        ? { invalidatesTags }
        : { providesTags: [tag] },
    );
  };
}

/** The generated endpoints, with response validation and cache tags. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [
      name,
      createEnhancer(operation),
    ]),
  ),
});
