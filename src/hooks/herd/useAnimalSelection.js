import { useMemo } from 'react';
import { useAnimalSearch } from './useAnimalSearch';
import { useIdSet } from './useIdSet';

/** The state of AnimalPickerStep. The selection outlasts a change of filter, and is listed in tag order. */
export function useAnimalSelection(herd) {
  const search = useAnimalSearch(herd);
  const [selectedIds, setSelected] = useIdSet();
  const selectedEntries = useMemo(
    () => search.entries.filter(({ animal }) => selectedIds.has(animal.id)),
    [search.entries, selectedIds],
  );
  const selectedAnimals = useMemo(() => selectedEntries.map(({ animal }) => animal), [selectedEntries]);
  return { search, selectedIds, selectedEntries, selectedAnimals, setSelected };
}
