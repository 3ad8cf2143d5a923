import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import { colors } from '../../constants/theme';

const TAG_OUTLINE =
  'M50 14c-6.5 0-10 4-10 10v5l-19 14c-2 1.5-3 3-3 5.5V79c0 4 2.5 6.5 6.5 6.5h51c4 0 6.5-2.5 6.5-6.5V48.5c0-2.5-1-4-3-5.5L60 29v-5c0-6-3.5-10-10-10Zm0 6a4 4 0 1 1 0 8 4 4 0 0 1 0-8Z';
const MIN_FONT_SIZE = 12;
// Fractions of `size`, and the average width of a bold character in ems.
const MAX_FONT_SIZE_RATIO = 0.27;
const TEXT_WIDTH_RATIO = 0.62;
const CHARACTER_WIDTH_EM = 0.66;

/** Returns the text and font size that fit. A long `tag` shows its first group, as "412" for "412-27", or nothing. */
function fitTagText(tag, size) {
  const getFontSize = (text) =>
    Math.min(size * MAX_FONT_SIZE_RATIO, (size * TEXT_WIDTH_RATIO) / (text.length * CHARACTER_WIDTH_EM));
  const text = [tag, tag.split(/[-\s/]/)[0]].find((option) => getFontSize(option) >= MIN_FONT_SIZE) ?? '';
  return { text, fontSize: getFontSize(text) };
}

/** The drawing of an ear tag with its number. It is decorative: the tag is always written beside it. */
export default function EarTag({ tag = '', size, isMuted }) {
  const { text, fontSize } = fitTagText(tag, size);
  const backgroundColor = isMuted ? colors.divider : colors.accentTint;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size * 0.22, backgroundColor }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={TAG_OUTLINE} fill={isMuted ? colors.border : colors.accent} fillRule="evenodd" />
      </Svg>
      <View style={styles.label}>
        <AppText
          variant="figureSmall"
          color={colors.header}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: '44%',
    bottom: '16%',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
