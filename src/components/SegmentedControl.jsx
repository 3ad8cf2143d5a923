import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Switches between a few views. `options` are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? colors.inverseText : colors.text}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.action },
});
