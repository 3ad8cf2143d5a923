import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import InputBox from '../../../components/forms/InputBox';
import Touchable from '../../../components/Touchable';
import { colors, spacing, touchTargets } from '../../../constants/theme';
import { MAX_TAG_LENGTH } from '../../../domain/herd/tags';

/** A large tag input that keeps the keyboard up. It opens on the number pad, with a switch to letters. */
export default function TagInput(inputProps) {
  const [hasLetters, setHasLetters] = useState(false);
  const keyboardSwitch = (
    <Touchable
      aria-label={hasLetters ? 'Use the number pad' : 'Type letters'}
      onPress={() => setHasLetters(!hasLetters)}
      style={styles.keyboardSwitch}
    >
      <AppText variant="title" color={colors.action} maxFontSizeMultiplier={1.3}>
        {hasLetters ? '123' : 'ABC'}
      </AppText>
    </Touchable>
  );
  return (
    <InputBox
      // iOS does not reload an open keyboard when `keyboardType` changes, so the input is mounted again.
      key={String(hasLetters)}
      keyboardType={hasLetters ? 'default' : 'number-pad'}
      isLarge
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TAG_LENGTH}
      submitBehavior="submit"
      trailing={keyboardSwitch}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  keyboardSwitch: {
    minWidth: touchTargets.large,
    minHeight: touchTargets.large,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.md,
  },
});
