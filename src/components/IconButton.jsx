import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
