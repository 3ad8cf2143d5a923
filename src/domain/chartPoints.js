import { countDaysBetween, toTime } from '../utils/dates';

/** Converts ascending `{ date, value }` records to chart points. The line breaks at a gap over `maxGapDays`. */
export function buildDatedPoints(records, maxGapDays) {
  return records.flatMap(({ date, value }, index) => {
    const point = { x: toTime(date), y: value };
    const hasGap = index > 0 && countDaysBetween(records[index - 1].date, date) > maxGapDays;
    return hasGap ? [{ x: point.x, y: null }, point] : [point];
  });
}
