import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';

/**
 * The page behind a screen, with a `footer` that stays above the keyboard. Screens that scroll a FlatList
 * use it directly; the others use Screen.
 */
export default function ScreenFrame({ footer, children }) {
  const headerHeight = useContext(HeaderHeightContext);
  // Android draws edge to edge and does not resize the window for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.page}>
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
});
