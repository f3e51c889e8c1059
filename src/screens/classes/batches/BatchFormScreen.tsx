import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import {
  omitPlaceholder,
  useGetBatchQuery,
  useListTrainersQuery,
} from '../../../api';
import { QueryScreen, ScreenHeader } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { BatchForm } from './BatchForm';

export function BatchFormScreen({
  route,
}: RootScreenProps<'BatchForm'>): ReactElement {
  const batchId = route.params?.batchId;
  const trainersQuery = omitPlaceholder(useListTrainersQuery());
  const batchQuery = omitPlaceholder(
    useGetBatchQuery(batchId ? { id: batchId } : skipToken),
  );
  const batch = batchQuery.currentData;
  const header = (
    <ScreenHeader
      title={batchId ? 'Edit batch' : 'New batch'}
      leading="close"
    />
  );
  return (
    <QueryScreen
      header={header}
      query={{
        currentData: batchId && !batch ? undefined : trainersQuery.currentData,
        error: batchQuery.error ?? trainersQuery.error,
        isFetching: batchQuery.isFetching || trainersQuery.isFetching,
        refetch: () =>
          Promise.all([
            trainersQuery.refetch(),
            batchId && batchQuery.refetch(),
          ]),
      }}
    >
      {({ items }) => (
        <BatchForm batch={batch} trainers={items} header={header} />
      )}
    </QueryScreen>
  );
}
