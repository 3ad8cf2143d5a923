import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

const BUTTON_SIZE = 62;
/** The space that a list leaves under its last row for this button. */
export const ADD_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

export default function AddAnimalButton({ onPress }) {
  return (
    <Touchable aria-label="Add animal" onPress={onPress} style={styles.button}>
      <Icon name="add" size={34} color={colors.inverseText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
    boxShadow: shadows.floating,
  },
});
