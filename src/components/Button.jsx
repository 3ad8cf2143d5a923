import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: colors.inverseText, backgroundColor: colors.action, borderColor: colors.action },
  outline: { color: colors.action, backgroundColor: colors.card, borderColor: colors.action },
  danger: { color: colors.inverseText, backgroundColor: colors.danger, borderColor: colors.danger },
  dangerOutline: { color: colors.danger, backgroundColor: colors.card, borderColor: colors.danger },
  text: { color: colors.action, backgroundColor: colors.transparent, borderColor: colors.transparent },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLarge,
  isBusy,
  style,
  ...touchableProps
}) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, surfaceStyle, isLarge && styles.large, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="title" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  large: { minHeight: touchTargets.large },
});
