import { Alert } from 'react-native';

/** Resolves to true only when the user presses `confirmLabel`. */
export function showConfirmDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function showMessageDialog({ title, message }) {
  Alert.alert(title, message);
}
