import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { buildLinePath, getDomain, hasValue } from './chartLayout';
import { useMeasuredWidth } from './useMeasuredWidth';

const INITIAL_WIDTH = 100;
const DOT_RADIUS = 3.5;

/** A decorative trend for a tile whose screen has the full chart. A null in `values` is a gap. */
export default function Sparkline({ values, color = colors.action, height = 36, style }) {
  const [width, handleLayout] = useMeasuredWidth(INITIAL_WIDTH);
  const points = values.map((y, x) => ({ x, y }));
  const definedPoints = points.filter(hasValue);
  if (definedPoints.length < 2) return null;

  const xScale = scaleLinear([0, values.length - 1], [1, width - DOT_RADIUS]);
  const yScale = scaleLinear(getDomain(values), [height - DOT_RADIUS, DOT_RADIUS]);
  const areaPath = area()
    .defined(hasValue)
    .x((point) => xScale(point.x))
    .y0(height)
    .y1((point) => yScale(point.y))(points);
  const lastPoint = definedPoints.at(-1);

  return (
    <View aria-hidden onLayout={handleLayout} style={[{ height }, style]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={areaPath} fill={color} fillOpacity={0.12} />
        <Path
          d={buildLinePath(points, xScale, yScale)}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={xScale(lastPoint.x)} cy={yScale(lastPoint.y)} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
