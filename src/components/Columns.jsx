import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** Lays its children out in equal columns, or stacks them when the text is large. */
export default function Columns({ gap = spacing.md, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[{ gap }, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
