import { bisectCenter } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import AxisLabel from './AxisLabel';
import ChartFrame from './ChartFrame';
import { buildChartLayout, buildLinePath, hasValue } from './chartLayout';
import ChartLegend, { DASH_PATTERN } from './ChartLegend';
import { useMeasuredWidth } from './useMeasuredWidth';

function SeriesLine({ series, layout, markedX }) {
  const { points, color, isDashed, isStepped, hasMarkers } = series;
  const { xScale, yScale } = layout;
  const definedPoints = points.filter(hasValue);
  const emphasizedX = markedX ?? (isDashed ? null : definedPoints.at(-1)?.x);
  return (
    <G>
      <Path
        d={buildLinePath(points, xScale, yScale, isStepped)}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 2 : 2.5}
        strokeLinejoin="round"
        strokeLinecap={isDashed ? 'butt' : 'round'}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
      {definedPoints
        .filter((point) => hasMarkers || point.x === emphasizedX)
        .map((point) => (
          <Circle
            key={point.x}
            cx={xScale(point.x)}
            cy={yScale(point.y)}
            r={point.x === emphasizedX ? 5 : 3}
            fill={color}
          />
        ))}
    </G>
  );
}

function ChartAxes({ layout, width, height }) {
  return (
    <G>
      {layout.yAxisTicks.map(({ y, label }) => (
        <G key={y}>
          <Line x2={layout.plotRight + 4} y1={y} y2={y} stroke={colors.track} />
          <AxisLabel x={width} y={y + 4} anchor="end">
            {label}
          </AxisLabel>
        </G>
      ))}
      {layout.xAxisTicks.map(({ center, label }) => (
        <AxisLabel key={center} x={center} y={height - 5}>
          {label}
        </AxisLabel>
      ))}
    </G>
  );
}

/**
 * The app's one line chart. `series` are `{ label, color, points, isDashed, isStepped, hasMarkers }`, with
 * `points` as `{ x, y }` in ascending numeric x; a null y is a gap. `formatX` and `formatY` label the values
 * under a finger, and the axes unless `formatXTick` or `formatYTick` is given. `xTicks` and `yTicks` fix the
 * tick values, `yInclude` lists values that the y axis must reach, and `highlightX` marks one x.
 */
export default function LineChart({
  series,
  summary,
  formatX,
  formatY,
  formatXTick = formatX,
  formatYTick = formatY,
  xTicks,
  yTicks,
  yInclude = [],
  highlightX = null,
  height = 190,
}) {
  const [width, handleLayout] = useMeasuredWidth();
  if (!series.some((item) => item.points.some(hasValue))) return null;
  const layout = buildChartLayout({
    series,
    width,
    height,
    xTicks,
    yTicks,
    yInclude,
    formatXTick,
    formatYTick,
  });
  const [plotBottom, plotTop] = layout.yScale.range();

  function findSelection(touchX) {
    const x = layout.xValues[bisectCenter(layout.xValues, layout.xScale.invert(touchX))];
    const lines = series.flatMap(({ label, points }) =>
      points
        .filter((point) => point.x === x && hasValue(point))
        .map((point) => `${label}: ${formatY(point.y)}`),
    );
    return { x, title: formatX(x), lines };
  }

  return (
    <View style={styles.container}>
      <ChartFrame
        summary={summary}
        width={width}
        height={height}
        onLayout={handleLayout}
        findSelection={findSelection}
      >
        {(selection) => {
          const markedX = selection?.x ?? highlightX;
          return (
            <>
              <ChartAxes layout={layout} width={width} height={height} />
              {markedX === null ? null : (
                <Line
                  x1={layout.xScale(markedX)}
                  x2={layout.xScale(markedX)}
                  y1={plotTop}
                  y2={plotBottom}
                  stroke={colors.accent}
                  strokeWidth={3}
                />
              )}
              {series.map((item) => (
                <SeriesLine key={item.label} series={item} layout={layout} markedX={markedX} />
              ))}
            </>
          );
        }}
      </ChartFrame>
      {series.length > 1 ? <ChartLegend series={series} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: spacing.xs },
});
