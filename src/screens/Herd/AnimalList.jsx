import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Divider from '../../components/Divider';
import { colors, radii, spacing } from '../../constants/theme';

const INITIAL_ROW_COUNT = 10;
const WINDOW_SCREEN_COUNT = 5;

/**
 * A virtualized card of `entries`, each with an `animal`, drawn by `renderRow(entry)`. `header` scrolls with
 * it, `emptyState` replaces it when there are none, and `bottomInset` clears a floating button. It scrolls to
 * the top when `scrollResetKey` changes, so that the best match of a new search is in view.
 */
export default function AnimalList({
  entries,
  renderRow,
  header,
  emptyState,
  bottomInset = spacing.lg,
  scrollResetKey,
  ...listProps
}) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={({ animal }) => animal.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === entries.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 ? <Divider /> : null}
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  cell: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
