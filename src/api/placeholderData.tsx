import { createContext, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { BoundedMap } from '../utils';

// RTK Query evicts an invalidated query that is not mounted. Its last response
// is kept here, as the placeholder for the request of its next mount.

const MAX_RESPONSE_COUNT = 100;

const LastResponsesContext = createContext<BoundedMap<string, unknown> | null>(
  null,
);

/** Holds the last responses while it is mounted. Mount one per session. */
export function PlaceholderDataProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [lastResponses] = useState(
    () => new BoundedMap<string, unknown>(MAX_RESPONSE_COUNT),
  );
  return (
    <LastResponsesContext value={lastResponses}>
      {children}
    </LastResponsesContext>
  );
}

interface RequestState<Data> {
  currentData?: Data;
  isFetching: boolean;
  error?: unknown;
}

/** Returns the last data of `queryKey` while its first request is in flight, otherwise undefined. */
export function usePlaceholderData<Data>(
  queryKey: unknown[],
  { currentData, isFetching, error }: RequestState<Data>,
): Data | undefined {
  const lastResponses = useContext(LastResponsesContext);
  const key = JSON.stringify(queryKey);

  useEffect(() => {
    if (currentData !== undefined) {
      lastResponses?.set(key, currentData);
    }
  }, [lastResponses, key, currentData]);

  return currentData === undefined && isFetching && !error
    ? (lastResponses?.get(key) as Data | undefined)
    : undefined;
}

interface QueryResult {
  currentData?: unknown;
  fulfilledTimeStamp?: number;
}

/** Returns true while `query` shows a response that is known to be outdated. */
export function hasPlaceholder(query: QueryResult): boolean {
  return (
    query.currentData !== undefined && query.fulfilledTimeStamp === undefined
  );
}

/** Returns `query` as loading while it has a placeholder. Use it for the default values of a form. */
export function omitPlaceholder<Query extends QueryResult>(
  query: Query,
): Query {
  return hasPlaceholder(query)
    ? { ...query, data: undefined, currentData: undefined }
    : query;
}
