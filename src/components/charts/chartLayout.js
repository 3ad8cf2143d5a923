import { extent, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';

export const AXIS_FONT_SIZE = 12;
const AXIS_CHARACTER_WIDTH = 7.2;
const Y_TICK_COUNT = 4;
const MARGIN = { top: 10, bottom: 30, left: 8 };
const LABEL_GAP = 12;

export const hasValue = (point) => point.y !== null;

export function estimateLabelWidth(label) {
  return label.length * AXIS_CHARACTER_WIDTH;
}

/** Returns the extent of `values`, widened when they are all equal so that the scale has a range. */
export function getDomain(values) {
  const [low, high] = extent(values);
  return low === high ? [low - 1, high + 1] : [low, high];
}

export function buildLinePath(points, xScale, yScale, isStepped) {
  return line()
    .defined(hasValue)
    .curve(isStepped ? curveStepAfter : curveLinear)
    .x((point) => xScale(point.x))
    .y((point) => yScale(point.y))(points);
}

/** Keeps the ticks whose labels fit inside the chart without overlap, at an even stride. */
function selectXTicks(candidates, xScale, formatTick, width) {
  const maxTickCount = Math.floor(width / 50);
  const firstStride = Math.ceil(candidates.length / maxTickCount);
  for (let stride = firstStride; ; stride += 1) {
    const ticks = range(0, candidates.length, stride).map((index) => {
      const label = formatTick(candidates[index]);
      const halfWidth = estimateLabelWidth(label) / 2;
      const center = Math.max(halfWidth, Math.min(width - halfWidth, xScale(candidates[index])));
      return { label, center, halfWidth };
    });
    const isOverlapping = ticks
      .slice(1)
      .some(
        (tick, index) =>
          tick.center - ticks[index].center < tick.halfWidth + ticks[index].halfWidth + LABEL_GAP,
      );
    if (!isOverlapping) return ticks;
  }
}

/** Computes the scales and ticks of a LineChart. Every series must have its points in ascending x order. */
export function buildChartLayout({
  series,
  width,
  height,
  xTicks,
  yTicks,
  yInclude,
  formatXTick,
  formatYTick,
}) {
  const points = series.flatMap((item) => item.points);
  const xValues = [...new Set(points.map((point) => point.x))].sort((first, second) => first - second);
  const yValues = [...points.filter(hasValue).map((point) => point.y), ...yInclude, ...(yTicks ?? [])];

  const yScale = scaleLinear(getDomain(yValues), [height - MARGIN.bottom, MARGIN.top]);
  if (!yTicks) yScale.nice(Y_TICK_COUNT);
  const yAxisTicks = (yTicks ?? yScale.ticks(Y_TICK_COUNT)).map((value) => ({
    y: yScale(value),
    label: formatYTick(value),
  }));

  const plotRight = width - Math.max(...yAxisTicks.map((tick) => estimateLabelWidth(tick.label))) - LABEL_GAP;
  const xScale = scaleLinear(getDomain(xValues), [MARGIN.left, plotRight]);
  const xCandidates = xTicks?.length > 0 ? xTicks : xValues;

  return {
    xValues,
    xScale,
    yScale,
    plotRight,
    yAxisTicks,
    xAxisTicks: selectXTicks(xCandidates, xScale, formatXTick, width),
  };
}
