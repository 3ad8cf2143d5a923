import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { DEFAULT_FILTER, filterEntries, searchEntries } from '../../../domain/herd/animalSearch';
import { formatCount } from '../../../utils/formatNumbers';

// The active herd first, then sold and dead animals too.
const WIDER_FILTERS = [DEFAULT_FILTER, { ...DEFAULT_FILTER, status: null }];

/** Replaces an empty result, and offers the animals that only the filter hides, such as a sold one. */
export default function NoMatches({ search }) {
  const { query, setQuery, setFilter, entries } = search;
  const searchText = query.trim();
  const queryMatches = searchEntries(entries, query);
  const countMatches = (filter) => filterEntries(queryMatches, filter).length;
  const widerFilter = WIDER_FILTERS.find((filter) => countMatches(filter) > 0);
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={searchText ? `No match for “${searchText}”` : 'No animals in this group'}
      message={widerFilter ? 'The filter is hiding other records.' : 'Check the tag, or search by breed.'}
    >
      {widerFilter ? (
        <Button
          label={`Show ${formatCount(countMatches(widerFilter), 'record')}`}
          variant="outline"
          onPress={() => setFilter(widerFilter)}
        />
      ) : (
        <Button label="Start over" variant="outline" onPress={() => setQuery('')} />
      )}
    </EmptyState>
  );
}
