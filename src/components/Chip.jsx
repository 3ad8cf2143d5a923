import { StyleSheet } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill. With `role` 'radio' or 'checkbox' it reports `isSelected`; as a 'button' it is a shortcut. */
export default function Chip({ label, icon, role = 'button', isSelected, isDanger, isLarge, onPress }) {
  const accentColor = isDanger ? colors.danger : colors.action;
  const idleColor = isDanger ? colors.danger : colors.text;
  const color = isSelected ? colors.inverseText : idleColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={onPress}
      style={[
        styles.chip,
        isLarge && styles.large,
        (isDanger || isSelected) && { borderColor: accentColor },
        isSelected && { backgroundColor: accentColor },
      ]}
    >
      {icon ? <Icon name={icon} size={18} color={isSelected ? color : accentColor} /> : null}
      <AppText variant={isLarge ? 'title' : 'label'} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  large: { minHeight: touchTargets.large, flexGrow: 1 },
});
