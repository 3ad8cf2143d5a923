import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { inputStyles } from './inputStyles';

/** Looks like an input, shows the current choice as `text`, and opens a picker. */
export default function PickerButton({ label, text, placeholder, icon, isInvalid, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[inputStyles.box, isInvalid && inputStyles.invalid]}
    >
      {icon ? <Icon name={icon} color={colors.action} /> : null}
      <AppText
        variant={text ? 'bodyStrong' : 'body'}
        color={text ? colors.text : colors.secondaryText}
        style={styles.text}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With flexGrow, Yoga would stretch a content-sized button over its whole row.
  text: { marginRight: 'auto', paddingVertical: spacing.sm },
});
