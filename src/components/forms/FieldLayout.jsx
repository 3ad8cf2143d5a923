import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import AppText from '../AppText';

/** A control between its label and its `error`, or its `hint` while there is no error. */
export default function FieldLayout({ label, isOptional, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">
        {label}
        {isOptional ? <AppText variant="caption"> (optional)</AppText> : null}
      </AppText>
      {children}
      {error ? (
        <AppText variant="captionStrong" color={colors.danger} role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
