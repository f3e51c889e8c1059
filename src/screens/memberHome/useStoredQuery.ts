import { useEffect, useState } from 'react';
import type { ZodType } from 'zod/v3';
import { api } from '../../api';
import type { EndpointArgs, EndpointResult } from '../../api';
import { operations } from '../../api/generated/operations';
import type { QueryState } from '../../components';
import { reportError } from '../../services';
import { useAppDispatch } from '../../store';
import type { AppThunk } from '../../store';
import type { CacheStorage } from '../../store/offline/CacheStorage';

type StoredEndpointName =
  'getCheckInToken' | 'listAttendance' | 'listBookings' | 'listPayments';

function getCacheStorage(): AppThunk<CacheStorage> {
  return (_dispatch, _getState, { offline }) => offline.cache.storage;
}

/**
 * Runs a query and keeps its last response on the phone, which stands in until a response
 * arrives. It is removed when the session ends.
 */
export function useStoredQuery<Name extends StoredEndpointName>(
  endpointName: Name,
  args: EndpointArgs<Name>,
): QueryState<EndpointResult<Name>> {
  const dispatch = useAppDispatch();
  // The hooks of a union of endpoints have no common signature, so one stands for all.
  const { currentData, error, isFetching, refetch } = api.endpoints[
    endpointName as 'listPayments'
  ].useQuery(args as EndpointArgs<'listPayments'>);
  const key = `${endpointName}.${JSON.stringify(args)}`;
  const [stored, setStored] = useState<{ key: string; data: unknown }>();

  useEffect(() => {
    let isCurrent = true;
    const schema: ZodType = operations[endpointName].responseSchema;
    dispatch(getCacheStorage())
      .read(key, schema)
      .then(data => isCurrent && setStored({ key, data: data ?? undefined }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, endpointName, key]);

  useEffect(() => {
    if (currentData !== undefined) {
      dispatch(getCacheStorage())
        .write({ [key]: currentData })
        .catch(cause => reportError('Cannot store a query result', cause));
    }
  }, [currentData, dispatch, key]);

  const isLoaded = stored?.key === key;
  return {
    currentData: (currentData ?? (isLoaded ? stored.data : undefined)) as
      EndpointResult<Name> | undefined,
    error,
    isFetching: isFetching || !isLoaded,
    refetch,
  };
}
