import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** A white card, which is a button when it has `onPress`. `isTile` fills the height of a Columns row. */
export default function Card({ onPress, gap = spacing.sm, isTile, style, ...viewProps }) {
  const cardStyle = [styles.card, { gap }, isTile && styles.tile, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tile: { flexGrow: 1 },
});
