import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';

const GLOW_SIZE = 200;

/** The dark card that holds a screen's main answer. Text inside it uses `colors.inverseText`. */
export default function HeroCard({
  overline,
  backgroundColor = colors.hero,
  overlineColor = colors.accent,
  children,
}) {
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.glow} />
      <AppText variant="overline" color={overlineColor} style={styles.overline}>
        {overline}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: spacing.xs, borderRadius: radii.hero, overflow: 'hidden' },
  overline: { letterSpacing: 1 },
  glow: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: GLOW_SIZE,
    height: GLOW_SIZE,
    borderRadius: GLOW_SIZE / 2,
    backgroundColor: colors.glow,
  },
});
