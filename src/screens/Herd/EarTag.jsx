import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';

// Lengths are in the units of the 100 by 100 view box.
const TAG_OUTLINE =
  'M50 10c-6.5 0-10 4-10 10v4L19 37c-2 1.5-3 3-3 5.5V82c0 4 2.5 6.5 6.5 6.5h55c4 0 6.5-2.5 6.5-6.5V42.5c0-2.5-1-4-3-5.5L60 24v-4c0-6-3.5-10-10-10Zm0 6a4 4 0 1 1 0 8 4 4 0 0 1 0-8Z';
const TEXT_WIDTH = 64;
const TEXT_CENTER_Y = 62;
const MAX_FONT_SIZES = { 1: 29, 2: 24 };
const MIN_FONT_SIZE_PT = 12;
const CHARACTER_WIDTH_EM = 0.66;
const CAP_HEIGHT_EM = 0.73;
const LINE_HEIGHT_EM = 0.92;

function getFontSize(lines) {
  const characterCount = Math.max(...lines.map((line) => line.length));
  return Math.min(MAX_FONT_SIZES[lines.length] ?? 0, TEXT_WIDTH / (characterCount * CHARACTER_WIDTH_EM));
}

/** Returns `tag` on one line, or on two as "412" over "27", or no lines when it would be too small to read. */
function splitTagLines(tag, size) {
  const isLegible = (lines) => (getFontSize(lines) * size) / 100 >= MIN_FONT_SIZE_PT;
  return [[tag], tag.split(/[-\s/]/)].find(isLegible) ?? [];
}

/** The drawing of an ear tag with its number. It is decorative: the tag is always written beside it. */
export default function EarTag({ tag = '', size, isMuted }) {
  const lines = splitTagLines(tag, size);
  const fontSize = getFontSize(lines);
  const backgroundColor = isMuted ? colors.divider : colors.accentTint;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size * 0.22, backgroundColor }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={TAG_OUTLINE} fill={isMuted ? colors.border : colors.accent} fillRule="evenodd" />
        {lines.map((line, index) => (
          <Text
            key={index}
            x={50}
            y={
              TEXT_CENTER_Y +
              fontSize * (CAP_HEIGHT_EM / 2 + LINE_HEIGHT_EM * (index - (lines.length - 1) / 2))
            }
            textAnchor="middle"
            fontFamily={fonts.extraBold}
            fontSize={fontSize}
            fill={colors.header}
          >
            {line}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
