import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';

function getBadgeColors(tone, variant) {
  const { color, tint } = tones[tone];
  if (variant === 'solid') return { color: colors.inverseText, backgroundColor: color, borderColor: color };
  if (variant === 'outline') {
    return {
      color,
      backgroundColor: colors.card,
      borderColor: tone === 'warning' ? colors.warningOutline : color,
    };
  }
  return { color, backgroundColor: tint, borderColor: tint };
}

/** A status word in a pill. `variant` is 'tint', 'solid' or 'outline'. */
export default function Badge({ label, tone = 'action', variant = 'tint' }) {
  const { color, ...surfaceStyle } = getBadgeColors(tone, variant);
  return (
    <View style={[styles.badge, surfaceStyle]}>
      <AppText variant="overline" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  label: { letterSpacing: 0.2 },
});
