import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Divider from '../Divider';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import SearchBox from './SearchBox';

/** Returns the options whose label contains `query`, with exact matches first. */
function filterOptions(options, query) {
  const searchText = query.trim().toLowerCase();
  if (searchText === '') return options;
  const matches = options.filter((option) => option.label.toLowerCase().includes(searchText));
  const isExactMatch = (option) => option.label.length === searchText.length;
  return [...matches.filter(isExactMatch), ...matches.filter((option) => !isExactMatch(option))];
}

/** A sheet of `options`, each `{ value, label, subtitle }`, with an optional search box and `footer`. */
export default function SelectSheet({ title, options, value, isSearchable, footer, onSelect, onClose }) {
  const [query, setQuery] = useState('');
  return (
    <Sheet title={title} onClose={onClose} hasOwnList isTall={isSearchable}>
      {isSearchable ? (
        <View style={styles.search}>
          <SearchBox label="Search" value={query} onChange={setQuery} />
        </View>
      ) : null}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <AppText color={colors.secondaryText} align="center" style={styles.empty}>
            {query ? 'Nothing matches that search.' : 'Nothing to choose from yet.'}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.subtitle}
            trailing={
              item.value === value ? <Icon name="checkmark-circle" size={24} color={colors.action} /> : null
            }
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  empty: { padding: spacing.xl },
});
