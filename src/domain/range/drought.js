// A "week" is `{ date, areaPcts }`. `areaPcts` holds the share of the county in D0 or worse, D1 or worse, and
// so on to D4.
import { DROUGHT_CLASSES } from '../../constants/droughtClasses';

/** Returns the index in DROUGHT_CLASSES of the worst class that covers any of the county. */
export function getWorstClassIndex(week) {
  return week.areaPcts.findLastIndex((areaPct) => areaPct > 0) + 1;
}

/** Returns the share of the county in exactly each of DROUGHT_CLASSES. The shares add up to 100. */
export function listClassShares(week) {
  return [100, ...week.areaPcts].map((areaPct, index) => areaPct - (week.areaPcts[index] ?? 0));
}

/** `value` is 'None' or 'D0' to 'D4', and null when `weeks` is empty. `weeks` must be in ascending order. */
export function buildDroughtCondition(weeks) {
  const latestWeek = weeks.at(-1);
  return {
    metric: 'drought',
    value: latestWeek ? DROUGHT_CLASSES[getWorstClassIndex(latestWeek)].code : null,
    asOf: latestWeek?.date ?? null,
    source: 'Drought Monitor',
    weeks,
  };
}
