import { useEffect, useState } from 'react';
import { api } from '../../api';
import type { EndpointArgs, EndpointResult } from '../../api';
import { operations } from '../../api/generated/operations';
import type { QueryState } from '../../components';
import { useServices } from '../../services';

type StoredEndpointName =
  'getCheckInToken' | 'listAttendance' | 'listBookings' | 'listPayments';

/**
 * Runs a query and keeps its last response on the phone, which stands in until a response
 * arrives. Keys under `cache.` are removed when the session ends.
 */
export function useStoredQuery<Name extends StoredEndpointName>(
  endpointName: Name,
  args: EndpointArgs<Name>,
): QueryState<EndpointResult<Name>> {
  const { keyValueStorage } = useServices();
  // The hooks of a union of endpoints have no common signature, so one stands for all.
  const { currentData, error, isFetching, refetch } = api.endpoints[
    endpointName as 'listPayments'
  ].useQuery(args as EndpointArgs<'listPayments'>);
  const key = `cache.${endpointName}.${JSON.stringify(args)}`;
  const [stored, setStored] = useState<{ key: string; data: unknown }>();

  useEffect(() => {
    let isCurrent = true;
    async function loadResponse(): Promise<void> {
      const json = await keyValueStorage.getItem(key);
      // A response that another app version stored in another shape counts as absent.
      const { data } = operations[endpointName].responseSchema.safeParse(
        json && JSON.parse(json),
      );
      if (isCurrent) {
        setStored({ key, data });
      }
    }
    loadResponse().catch(cause => {
      console.warn(`Failed to load ${key}`, cause);
      setStored({ key, data: undefined });
    });
    return () => {
      isCurrent = false;
    };
  }, [endpointName, key, keyValueStorage]);

  useEffect(() => {
    if (currentData !== undefined) {
      keyValueStorage
        .setItem(key, JSON.stringify(currentData))
        .catch(cause => console.warn(`Failed to store ${key}`, cause));
    }
  }, [currentData, key, keyValueStorage]);

  const isLoaded = stored?.key === key;
  return {
    currentData: (currentData ?? (isLoaded ? stored.data : undefined)) as
      EndpointResult<Name> | undefined,
    error,
    isFetching: isFetching || !isLoaded,
    refetch,
  };
}
