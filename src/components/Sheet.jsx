import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/**
 * A bottom sheet, open while it is mounted. It scrolls its `children`, unless `hasOwnList` says that they
 * contain a FlatList. `isTall` fixes its height, so that it does not move while a search filters the list.
 */
export default function Sheet({ title, onClose, hasOwnList, isTall, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row isSpread style={styles.header}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color={colors.text} onPress={onClose} />
          </Row>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  tall: { height: '85%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
