import { StyleSheet } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../../constants/theme';

/** The outline shared by text inputs and by buttons that open a picker. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: touchTargets.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
});
