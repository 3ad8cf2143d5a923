import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../constants/theme';
import Icon from './Icon';

export default function IconCircle({ name, tone = 'action', size = 42 }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
