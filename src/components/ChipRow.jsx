import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Holds chips on wrapping lines, or with `isScrolling` on one line that runs to the screen's edges. */
export default function ChipRow({ isScrolling, children, ...viewProps }) {
  if (!isScrolling) {
    return (
      <View style={styles.wrapping} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...viewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
