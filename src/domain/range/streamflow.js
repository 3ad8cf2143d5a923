// A "normal" is `{ yearCount, thresholds }` for one day of the year, with `thresholds` as ascending
// `{ percentile, flowCfs }`.
import { descending, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { addDaysToDate } from '../../utils/dates';

export const HISTORY_DAYS = 60;
const MAX_READING_AGE_DAYS = 7;
const MIN_RECORD_YEARS = 10;

const EMPTY_CONDITION = { metric: 'streamflow', value: null, asOf: null, source: 'USGS' };
export const NO_GAUGE_CONDITION = { ...EMPTY_CONDITION, gauge: null };

function isRecent(date, today) {
  return date >= addDaysToDate(today, -MAX_READING_AGE_DAYS);
}

/** Orders gauges by preference: those heard from in the last week first, then by drainage area. */
export function sortGauges(gauges, today) {
  return [...gauges].sort(
    (first, second) =>
      descending(isRecent(first.lastDate, today), isRecent(second.lastDate, today)) ||
      descending(first.drainageAreaSqMi ?? 0, second.drainageAreaSqMi ?? 0),
  );
}

/**
 * Interpolates `flowCfs` between `thresholds`. Beyond them, `percentile` is the outermost one and `bound` is
 * 'below' or 'above'. A flow that equals several thresholds, as zero does on a dry creek, takes their midpoint.
 */
export function calculatePercentile(flowCfs, thresholds) {
  const lower = thresholds.findLast((threshold) => threshold.flowCfs <= flowCfs);
  const upper = thresholds.find((threshold) => threshold.flowCfs >= flowCfs);
  if (!lower) return { percentile: upper.percentile, bound: 'below' };
  if (!upper) return { percentile: lower.percentile, bound: 'above' };
  // d3 maps every input to the midpoint of the range when the two flows are equal.
  const scale = scaleLinear([lower.flowCfs, upper.flowCfs], [lower.percentile, upper.percentile]);
  return { percentile: scale(flowCfs), bound: null };
}

function isRankable(normal) {
  return normal?.yearCount >= MIN_RECORD_YEARS && normal.thresholds.length >= 2;
}

function findThresholdFlow(normal, percentile) {
  if (!isRankable(normal)) return null;
  return normal.thresholds.find((threshold) => threshold.percentile === percentile)?.flowCfs ?? null;
}

/**
 * Ranks the gauge's latest flow of the last week. `asOf` is null without one, and `value` is also null with
 * under ten years of record. The arrays of `history` hold one value or null per day from its `startDate`.
 */
export function buildStreamflowCondition({ gauge, readings, normalsByMonthDay, today }) {
  const dates = range(-HISTORY_DAYS, 1).map((offset) => addDaysToDate(today, offset));
  const flowsByDate = new Map(
    readings.filter(({ flowCfs }) => flowCfs !== null).map(({ date, flowCfs }) => [date, flowCfs]),
  );
  // February 29 has a quarter of the years of its neighbours.
  const findNormal = (date) => normalsByMonthDay.get(date.slice(5).replace('02-29', '02-28'));
  const history = {
    startDate: dates[0],
    flowsCfs: dates.map((date) => flowsByDate.get(date) ?? null),
    normalLowsCfs: dates.map((date) => findThresholdFlow(findNormal(date), 25)),
    normalHighsCfs: dates.map((date) => findThresholdFlow(findNormal(date), 75)),
  };
  const condition = { ...EMPTY_CONDITION, gauge: { id: gauge.id, name: gauge.name }, history };

  const asOf = dates.findLast((date) => flowsByDate.has(date));
  if (!asOf || !isRecent(asOf, today)) return condition;
  const flowCfs = flowsByDate.get(asOf);
  const normal = findNormal(asOf);
  if (!isRankable(normal)) return { ...condition, asOf, flowCfs };

  const { percentile, bound } = calculatePercentile(flowCfs, normal.thresholds);
  const medianCfs = findThresholdFlow(normal, 50);
  return { ...condition, value: percentile, asOf, flowCfs, bound, medianCfs, yearCount: normal.yearCount };
}
