import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { DEFAULT_FILTER, searchEntries } from '../../../domain/herd/animalSearch';
import { formatCount } from '../../../utils/formatNumbers';

/** Replaces an empty result, and offers the animals that only the filter hides, such as a sold one. */
export default function NoMatches({ search }) {
  const { query, setQuery, setFilter, entries } = search;
  const searchText = query.trim();
  const hiddenCount = searchEntries(entries, query).length;
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={searchText ? `No match for “${searchText}”` : 'No animals in this group'}
      message={hiddenCount > 0 ? 'The filter is hiding other records.' : 'Check the tag, or search by breed.'}
    >
      {hiddenCount > 0 ? (
        <Button
          label={`Show ${formatCount(hiddenCount, 'record')}`}
          variant="outline"
          onPress={() => setFilter({ ...DEFAULT_FILTER, status: null })}
        />
      ) : (
        <Button label="Start over" variant="outline" onPress={() => setQuery('')} />
      )}
    </EmptyState>
  );
}
