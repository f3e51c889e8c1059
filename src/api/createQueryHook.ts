import { api } from './api';
import type { EndpointName } from './api';
import { operations } from './generated/operations';
import { usePlaceholderData } from './placeholderData';

type Endpoints = typeof api.endpoints;

type QueryName = {
  [Name in EndpointName]: 'useQuery' extends keyof Endpoints[Name]
    ? Name
    : never;
}[EndpointName];

/** Returns the `useQuery` hook of `endpointName`, with the last response as its placeholder. */
export function createQueryHook<Name extends QueryName>(
  endpointName: Name,
): Endpoints[Name]['useQuery'] {
  // The hooks of a union of endpoints have no common signature, so one stands for all.
  const { useQuery } = api.endpoints[endpointName as 'getMember'];
  const { method, tag } = operations[endpointName];

  function useQueryWithPlaceholder(
    args: Parameters<typeof useQuery>[0],
    options?: object,
  ): unknown {
    const query = useQuery(args, options);
    const placeholder = usePlaceholderData([endpointName, args], query);
    return placeholder === undefined
      ? query
      : { ...query, data: placeholder, currentData: placeholder };
  }

  // A POST query is a quote or a preview, which the user acts on. A photo is never invalidated.
  const hasPlaceholder = method === 'GET' && tag !== 'photos';
  return (
    hasPlaceholder ? useQueryWithPlaceholder : useQuery
  ) as Endpoints[Name]['useQuery'];
}
