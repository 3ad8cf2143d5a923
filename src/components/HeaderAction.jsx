import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// The header's height does not grow with the font scale.
const MAX_FONT_SCALE = 1.3;

/** Puts a text button in the navigation header while it is mounted. */
export default function HeaderAction({ label, onPress }) {
  const navigation = useNavigation();
  // Setting options renders the whole stack, which a new `onPress` on each keystroke must not cause.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Touchable onPress={() => onPressRef.current()} style={styles.button}>
          <AppText variant="title" color={colors.accent} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label]);

  return null;
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
