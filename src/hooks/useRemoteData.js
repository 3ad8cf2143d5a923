import { useQueries, useQueryClient } from '@tanstack/react-query';
import { UnreachableError } from '../services/sourceErrors';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

const getRemoteQueryKey = (key) => ['remote', key];

function buildRemoteQuery(cache, resource) {
  return { queryKey: getRemoteQueryKey(resource.key), queryFn: () => cache.refreshResource(resource) };
}

const isPartialEntry = (resource, entry) => resource.isPartial?.(entry.data) ?? false;

function getStatus({ entry, error, isOnline }) {
  if (error && !(error instanceof UnreachableError)) return 'unavailable';
  if (error || (entry && !isOnline)) return 'offline';
  return entry ? 'ready' : 'loading';
}

/**
 * Returns a "source" for each resource (see `services/cache.js`):
 * `{ data, fetchedAt, status, error, isFetching, refresh }`.
 *
 * Stored data is returned first, and a request follows only when it is partial or older than `maxAgeMs`.
 * `status` is 'loading', 'ready', 'offline' (unreachable) or 'unavailable' (unparseable). `data` keeps the
 * stored value in both failure states, and is null when nothing is stored.
 */
export function useRemoteDataList(resources) {
  const { cache, networkStatus } = useServices();
  const isOnline = useObservable(networkStatus);

  const storedQueries = useQueries({
    queries: resources.map(({ key }) => ({
      queryKey: ['stored', key],
      queryFn: async ({ client }) => {
        const entry = await cache.readEntry(key);
        if (entry) client.setQueryData(getRemoteQueryKey(key), (current) => current ?? entry);
        return true;
      },
      staleTime: Infinity,
    })),
  });

  const remoteQueries = useQueries({
    queries: resources.map((resource, index) => ({
      ...buildRemoteQuery(cache, resource),
      enabled: storedQueries[index].isFetched,
      staleTime: ({ state }) =>
        !state.error &&
        cache.isEntryFresh(state.data, resource.maxAgeMs) &&
        !isPartialEntry(resource, state.data)
          ? Infinity
          : 0,
    })),
  });

  return remoteQueries.map(({ data: entry, error, isFetching, refetch }) => ({
    data: entry?.data ?? null,
    fetchedAt: entry?.fetchedAt ?? null,
    status: getStatus({ entry, error, isOnline }),
    error,
    isFetching,
    refresh: () => refetch({ cancelRefetch: false }),
  }));
}

/** Returns the source of one resource, or null when `resource` is null. */
export function useRemoteData(resource) {
  return useRemoteDataList(resource ? [resource] : [])[0] ?? null;
}

/** Returns a function that loads `resources` now, on screen or not, and resolves to the number that failed. */
export function useResourceRefresh() {
  const { cache } = useServices();
  const queryClient = useQueryClient();

  return async function refreshResources(resources) {
    const results = await Promise.allSettled(
      resources.map((resource) => queryClient.fetchQuery(buildRemoteQuery(cache, resource))),
    );
    return results.filter(
      ({ status, value }, index) => status === 'rejected' || isPartialEntry(resources[index], value),
    ).length;
  };
}

/** Returns one source that stands for failed `sources`, none of which has data. */
export function combineEmptySources(sources) {
  return {
    data: null,
    status: sources.some((source) => source.status === 'offline') ? 'offline' : 'unavailable',
    isFetching: sources.some((source) => source.isFetching),
    refresh: () => Promise.all(sources.map((source) => source.refresh())),
  };
}
