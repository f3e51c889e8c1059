import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollScreen } from '../layout/Screen';
import { ErrorDescriberContext, ErrorState } from './ErrorState';
import type { QueryState } from './QueryView';
import { CardsSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The header of the loading and error states. */
  header: ReactNode;
  skeleton?: ReactNode;
  /** Returns a whole screen. It stays mounted through a failed refetch, so a form keeps its input. */
  children: (data: Data) => ReactElement;
}

/** Like `QueryView`, for a screen whose header, footer or default values need the data. */
export function QueryScreen<Data>({
  query,
  header,
  skeleton = <CardsSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const describeError = useContext(ErrorDescriberContext);
  const { currentData, error, isFetching, refetch } = query;
  const isUnavailable =
    Boolean(error) && describeError(error).kind === 'unavailable';

  if (currentData !== undefined && !isUnavailable) {
    return children(currentData);
  }
  return (
    <ScrollScreen header={header}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        skeleton
      )}
    </ScrollScreen>
  );
}
