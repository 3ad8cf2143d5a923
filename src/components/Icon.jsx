import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

/** A decorative Ionicons glyph, hidden from screen readers: the text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = colors.secondaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
