import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** A horizontal group. `isSpread` pushes the children to both edges; `isWrapping` moves overflow to a new line. */
export default function Row({
  gap = spacing.sm,
  align = 'center',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, alignItems: align },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
