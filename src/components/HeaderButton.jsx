import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A text action in the navigation header, whose height does not grow with the font scale. */
export default function HeaderButton({ label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="title" color={colors.accent} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
