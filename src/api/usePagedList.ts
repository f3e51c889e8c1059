import { skipToken } from '@reduxjs/toolkit/query';
import type { SkipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { api } from './api';
import type { EndpointArgs, EndpointName, EndpointResult } from './api';
import type { ApiError } from './apiError';
import { operations } from './generated/operations';
import { usePlaceholderData } from './placeholderData';

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

type PagedEndpointName = {
  [Name in EndpointName]: EndpointResult<Name> extends Page ? Name : never;
}[EndpointName];

type ListPage<Name extends PagedEndpointName> = Extract<
  EndpointResult<Name>,
  Page
>;

interface ListRequest {
  endpointName: PagedEndpointName;
  args: object;
}

export interface PagedList<Result extends Page> {
  /** Undefined until the first page has arrived. */
  items: Result['items'] | undefined;
  /** The first response, for the totals that some lists return with their items. */
  firstPage: Result | undefined;
  error: unknown;
  /** True until the first page has arrived or failed. */
  isLoading: boolean;
  isFetching: boolean;
  /** True while `items` are outdated, or those of the previous arguments. */
  hasPlaceholder: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Reloads the list from its first page. Resolves when the request has settled. */
  refetch: () => Promise<unknown>;
}

// The generator writes no infinite queries, so this one pages through any
// generated list query. After an invalidation RTK Query reloads its pages in
// order, each with the cursor of the reloaded page before it.
const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery<Page, ListRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      providesTags: (_result, _error, { endpointName }) => [
        operations[endpointName].tag,
      ],
      async queryFn({ queryArg, pageParam }, { dispatch }) {
        // Every paged endpoint takes `cursor` and returns a Page, as this one does.
        const endpoint = api.endpoints[queryArg.endpointName as 'listMembers'];
        const { data, error } = await dispatch(
          endpoint.initiate(
            { ...queryArg.args, cursor: pageParam ?? undefined },
            { subscribe: false, forceRefetch: true },
          ),
        );
        return error ? { error: error as ApiError } : { data: data as Page };
      },
    }),
  }),
});

/**
 * Loads a cursor-paged list. When `args` change, the previous items stay until
 * the new ones arrive, so a search does not flicker.
 */
export function usePagedList<Name extends PagedEndpointName>(
  endpointName: Name,
  args: Omit<EndpointArgs<Name>, 'cursor'> | SkipToken,
): PagedList<ListPage<Name>> {
  const query = useListPagesInfiniteQuery(
    args === skipToken ? skipToken : { endpointName, args },
  );
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const currentPages = query.currentData?.pages;
  // The request of a new cache entry loads the first page only.
  const placeholderPage = usePlaceholderData(
    ['listPages', endpointName, args],
    { currentData: currentPages?.[0], isFetching, error },
  );
  const previousPages = isFetching ? query.data?.pages : undefined;
  const pages = useMemo(
    () => currentPages ?? (placeholderPage ? [placeholderPage] : previousPages),
    [currentPages, placeholderPage, previousPages],
  );

  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);
  const refetchFirstPage = useCallback(
    async () => refetch({ refetchCachedPages: false }),
    [refetch],
  );

  return {
    items: items as ListPage<Name>['items'] | undefined,
    firstPage: pages?.[0] as ListPage<Name> | undefined,
    error,
    isLoading: isFetching && pages === undefined,
    isFetching,
    hasPlaceholder: pages !== currentPages,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: hasNextPage,
    loadMore,
    refetch: refetchFirstPage,
  };
}
