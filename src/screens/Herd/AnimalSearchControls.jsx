import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import SearchBox from '../../components/forms/SearchBox';
import { spacing } from '../../constants/theme';
import { DEFAULT_FILTER, filterEntries } from '../../domain/herd/animalSearch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../utils/formatNumbers';

const SEARCH_LABEL = 'Search tag or breed';
const FILTER_CHIPS = [
  { label: 'In withdrawal', field: 'isInWithdrawal', value: true, isDanger: true },
  { label: 'Cows', field: 'sex', value: 'cow' },
  { label: 'Calves', field: 'isCalf', value: true },
  { label: 'Heifers', field: 'sex', value: 'heifer' },
  { label: 'Steers', field: 'sex', value: 'steer' },
  { label: 'Bulls', field: 'sex', value: 'bull' },
  { label: 'Sold', field: 'status', value: 'sold' },
  { label: 'Dead', field: 'status', value: 'dead' },
];

/** Each chip's count is the number of animals that it shows together with the other selected chips. */
function buildChips(entries, filter, hasStatusChips) {
  const chips = FILTER_CHIPS.filter(({ field }) => hasStatusChips || field !== 'status').map((chip) => {
    const { field, value } = chip;
    const isSelected = filter[field] === value;
    return {
      ...chip,
      isSelected,
      count: filterEntries(entries, { ...filter, [field]: value }).length,
      nextFilter: { ...filter, [field]: isSelected ? DEFAULT_FILTER[field] : value },
    };
  });
  const allChip = {
    label: 'All',
    isSelected: Object.keys(DEFAULT_FILTER).every((field) => filter[field] === DEFAULT_FILTER[field]),
    count: filterEntries(entries, DEFAULT_FILTER).length,
    nextFilter: DEFAULT_FILTER,
  };
  return [allChip, ...chips];
}

/** The search box and the filter checkboxes ("Cows 142") of a `search` from `useAnimalSearch`. */
export default function AnimalSearchControls({ search, hasStatusChips }) {
  const { query, setQuery, filter, setFilter, entries } = search;
  const isLargeText = useIsLargeText();
  const chips = useMemo(() => buildChips(entries, filter, hasStatusChips), [entries, filter, hasStatusChips]);
  return (
    <View style={styles.controls}>
      <SearchBox
        label={SEARCH_LABEL}
        placeholder={isLargeText ? 'Tag or breed' : SEARCH_LABEL}
        value={query}
        onChange={setQuery}
      />
      <ChipRow isScrolling aria-label="Filters">
        {chips.map(({ label, count, isSelected, isDanger, nextFilter }) => (
          <Chip
            key={label}
            role="checkbox"
            label={`${label} ${formatNumber(count)}`}
            isSelected={isSelected}
            isDanger={isDanger && count > 0}
            onPress={() => setFilter(nextFilter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
