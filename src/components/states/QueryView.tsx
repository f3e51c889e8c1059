import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import {
  ErrorDescriberContext,
  ErrorState,
  StaleDataBanner,
} from './ErrorState';
import { CardsSkeleton } from './Skeleton';

/** The part of an RTK Query hook's result that the state components read. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Uses the small error state, for one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the skeleton, the error with Retry, or the data of `query`. */
export function QueryView<Data>({
  query,
  skeleton = <CardsSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactElement {
  const describeError = useContext(ErrorDescriberContext);
  const { currentData, error, isFetching, refetch } = query;
  const errorKind =
    error && !isFetching ? describeError(error).kind : undefined;

  if (errorKind && (currentData === undefined || errorKind === 'unavailable')) {
    return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  }
  if (currentData === undefined) {
    return <>{skeleton}</>;
  }
  return (
    <>
      {errorKind === 'failed' && <StaleDataBanner onRetry={refetch} />}
      {children(currentData)}
    </>
  );
}
