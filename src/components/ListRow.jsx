import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Row from './Row';
import Touchable from './Touchable';

/**
 * One line of a list: an `icon` circle or a `leading` element, a title with an `accessory` that wraps under
 * it when there is no room, a subtitle, and a `trailing` element, which is a chevron when the row is a button.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  accessory,
  subtitle,
  onPress,
  trailing = onPress ? <Icon name="chevron-forward" size={18} /> : null,
  ...accessibilityProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row} {...accessibilityProps}>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Row isSpread isWrapping>
          <AppText variant="bodyStrong">{title}</AppText>
          {accessory}
        </Row>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
