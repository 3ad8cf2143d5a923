import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  action: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
  water: 'information-circle',
  neutral: 'information-circle',
};

/** A tinted message with an optional `detail` line. With `onPress` it leads somewhere. */
export default function Notice({
  message,
  detail,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  onPress,
  style,
}) {
  const { color, tint } = tones[tone];
  const noticeStyle = [styles.notice, { backgroundColor: tint }, style];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={color}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={noticeStyle}>
        {content}
        <Icon name="chevron-forward" size={18} color={color} />
      </Touchable>
    );
  }
  return (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={noticeStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
