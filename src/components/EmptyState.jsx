import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** An `icon` or a drawn `graphic`, one sentence, and the next actions as `children`. */
export default function EmptyState({ icon, graphic, tone = 'action', title, message, children }) {
  return (
    <View style={styles.container}>
      {graphic ?? <IconCircle name={icon} tone={tone} size={88} />}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color={colors.secondaryText} align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 40 },
  text: { gap: spacing.sm, maxWidth: 340 },
  actions: { gap: spacing.md, width: '100%', maxWidth: 300 },
});
