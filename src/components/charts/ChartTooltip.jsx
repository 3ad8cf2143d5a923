import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';

/** The values under the finger, in the top corner on the side that the finger does not cover. */
export default function ChartTooltip({ title, lines, side }) {
  return (
    <View style={[styles.tooltip, { [side]: 0 }]}>
      <AppText variant="captionStrong" color={colors.accent}>
        {title}
      </AppText>
      {lines.map((text) => (
        <AppText key={text} variant="captionStrong" color={colors.inverseText}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '80%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.header,
  },
});
