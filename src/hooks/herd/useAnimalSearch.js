import { useMemo, useState } from 'react';
import {
  createAnimalEntries,
  DEFAULT_FILTER,
  filterEntries,
  searchEntries,
} from '../../domain/herd/animalSearch';
import { useToday } from '../useClock';

/** The state of AnimalSearchControls. `entries` cover all of `herd`, and `matches` pass the filter and query. */
export function useAnimalSearch(herd, initialFilter = DEFAULT_FILTER) {
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const entries = useMemo(() => createAnimalEntries(herd.values(), today), [herd, today]);
  const filteredEntries = useMemo(() => filterEntries(entries, filter), [entries, filter]);
  const matches = useMemo(() => searchEntries(filteredEntries, query), [filteredEntries, query]);
  return { today, query, setQuery, filter, setFilter, entries, matches };
}
