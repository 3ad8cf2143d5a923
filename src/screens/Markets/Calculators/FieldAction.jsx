import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';

/** A button under a field that fills it in. `detail` says where the value comes from. */
export default function FieldAction({ label, detail, onPress }) {
  return (
    <Touchable aria-label={`${label}, ${detail}`} onPress={onPress} style={styles.button}>
      <AppText variant="label" color={colors.actionOnTint}>
        {label}
      </AppText>
      <AppText variant="caption" color={colors.actionOnTint}>
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: colors.actionTint,
  },
});
