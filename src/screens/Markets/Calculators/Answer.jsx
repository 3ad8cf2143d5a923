import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Figure from '../../../components/Figure';
import HeroCard from '../../../components/HeroCard';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

// The bar is fixed on screen, so its label grows less than the text that scrolls.
const MAX_BAR_LABEL_SCALE = 1.3;

export function AnswerDetails({ details, color }) {
  return (
    <View>
      {details.map((text) => (
        <AppText key={text} color={color}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function AnswerCard({ overline, figure, unit, details }) {
  return (
    <View accessible aria-live="polite">
      <HeroCard overline={overline}>
        <Figure value={figure} unit={unit} variant="figureLarge" color={colors.inverseText} />
        <AnswerDetails details={details} color={colors.inverseText} />
      </HeroCard>
    </View>
  );
}

/**
 * The answer for when a keyboard, a short screen or large text leaves little room. It keeps the last of
 * `details`, the comparison with the barn, unless the text is large.
 */
export function AnswerBar({ overline, figure, unit, details }) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible aria-live="polite" style={styles.bar}>
      <AppText variant="overline" color={colors.accent} maxFontSizeMultiplier={MAX_BAR_LABEL_SCALE}>
        {overline}
      </AppText>
      <Figure value={figure} unit={unit} variant="figure" color={colors.inverseText} />
      {isLargeText ? null : (
        <AppText variant="caption" color={colors.inverseText}>
          {details.at(-1)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.hero,
  },
});
