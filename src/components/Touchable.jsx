import { Pressable, StyleSheet } from 'react-native';
import { opacities, touchTargets } from '../constants/theme';

/** The base of every control: a role, a target large enough for a gloved thumb, and pressed feedback. */
export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.regular, minWidth: touchTargets.regular },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
