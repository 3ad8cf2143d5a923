import { Modal, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import { colors, spacing } from '../../src/constants/theme';
import { useObservable } from '../../src/hooks/useObservable';

/** Renders the dialogs that the phone shows with Alert, which is inert in Jest and in a browser. */
export default function FakeDialogHost({ dialogs }) {
  const dialog = useObservable(dialogs.activeDialog);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, closeDialog } = dialog;
  return (
    <Modal transparent onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <Card testID="dialog" gap={spacing.md}>
          <AppText variant="heading">{title}</AppText>
          <AppText>{message}</AppText>
          {confirmLabel ? (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
          ) : null}
          <Button label={cancelLabel} variant="outline" onPress={() => closeDialog(false)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.backdrop },
});
