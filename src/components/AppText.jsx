import { StyleSheet, Text } from 'react-native';
import { colors, getMaxFontScale, textVariants } from '../constants/theme';

/** All text in the app. `variant` is a key of `textVariants`; `isTabular` aligns digits in columns. */
export default function AppText({ variant = 'body', color, align, isTabular, style, ...textProps }) {
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        styles.text,
        variantStyle,
        color && { color },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
