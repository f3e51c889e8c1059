import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage, isApiError } from '../../api';
import { Banner, CardsSkeleton, DataCard, ErrorState } from '../../components';
import type { QueryState } from '../../components';

const REFUSAL_STATUSES = [409, 422];

interface PreviewCardProps<Preview> {
  query: QueryState<Preview> & { data?: Preview };
  children: (preview: Preview) => ReactNode;
}

/** Shows the server's preview of a change, the previous one while it loads, or why it is refused. */
export function PreviewCard<Preview>({
  query,
  children,
}: PreviewCardProps<Preview>): ReactElement | null {
  const { currentData, data, error, isFetching, refetch } = query;
  const preview = isFetching ? data : currentData;
  if (preview) {
    return <DataCard testID="preview">{children(preview)}</DataCard>;
  }
  if (isFetching) {
    return <CardsSkeleton heights={[108]} />;
  }
  if (
    isApiError(error) &&
    REFUSAL_STATUSES.some(status => status === error.status)
  ) {
    return <Banner tone="danger" message={getErrorMessage(error)} />;
  }
  return error ? (
    <ErrorState isCompact error={error} onRetry={refetch} />
  ) : null;
}
