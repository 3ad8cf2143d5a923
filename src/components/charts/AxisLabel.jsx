import { Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';
import { AXIS_FONT_SIZE } from './chartLayout';

export default function AxisLabel({ anchor = 'middle', isStrong, ...textProps }) {
  return (
    <Text
      textAnchor={anchor}
      fontSize={AXIS_FONT_SIZE}
      fontFamily={isStrong ? fonts.bold : fonts.regular}
      fill={isStrong ? colors.text : colors.secondaryText}
      {...textProps}
    />
  );
}
