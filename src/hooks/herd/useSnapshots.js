import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';
import { useHerd } from './useHerd';

/** Returns the readable snapshots, newest first, or null until they are listed. */
export function useSnapshots() {
  const { herdFiles } = useServices();
  const { status, changedAt } = useHerd();
  const { data, isError } = useQuery({
    queryKey: ['herdSnapshots', status, changedAt],
    queryFn: herdFiles.listSnapshots,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isError ? [] : (data?.filter(({ manifest }) => manifest) ?? null);
}
