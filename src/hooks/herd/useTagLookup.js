import { useMemo } from 'react';
import { createAnimalEntries } from '../../domain/herd/animalSearch';
import { lookUpTag } from '../../domain/herd/work/tagLookup';
import { useToday } from '../useClock';

/** Applies `lookUpTag` to the animals of `herd` that pass `isEligible`, which must be a stable function. */
export function useTagLookup(herd, text, { isEligible, isExpected }) {
  const today = useToday();
  const entries = useMemo(
    () => createAnimalEntries([...herd.values()].filter(isEligible), today),
    [herd, isEligible, today],
  );
  return lookUpTag(entries, text, isExpected);
}
