import { useMemo } from 'react';
import { listLoads } from '../../domain/herd/work/loads';
import { useHerd } from './useHerd';

/** The shipped loads of the loaded herd, newest first. */
export function useLoads() {
  const { herd, metadata } = useHerd();
  return useMemo(() => listLoads(herd, metadata.loads), [herd, metadata.loads]);
}
