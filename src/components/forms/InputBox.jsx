import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, getMaxFontScale, spacing, textVariants } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { inputStyles } from './inputStyles';

/** An outlined TextInput with an optional `icon` before it, and a `unit` or `trailing` element after it. */
export default function InputBox({ label, icon, unit, trailing, isInvalid, isLarge, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = isLarge ? textVariants.figure : textVariants.input;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}>
      {icon ? <Icon name={icon} /> : null}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale(fontSize)}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { fontFamily: inputProps.value ? fontFamily : textVariants.body.fontFamily, fontSize },
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {unit ? (
        <AppText variant="label" color={colors.secondaryText} style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
