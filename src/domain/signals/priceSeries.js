import { sort } from 'd3-array';
import { roundTo } from '../../utils/numbers';

/** Merges `records` by `dateField` into ascending order. A later record replaces an earlier one of its date. */
export function mergeByDate(records, dateField) {
  const recordsByDate = new Map(records.map((record) => [record[dateField], record]));
  return sort(recordsByDate.values(), (record) => record[dateField]);
}

/**
 * Returns the newest `priceField` of ascending `records` as `{ date, price, change, changeSince }`, skipping
 * dates with no trade. Returns null without a price, and a null `change` without an earlier one.
 */
export function getLatestPrice(records, dateField, priceField) {
  const tradedRecords = records.filter((record) => record[priceField] !== null);
  if (tradedRecords.length === 0) return null;

  const latest = tradedRecords.at(-1);
  const previous = tradedRecords.at(-2);
  return {
    date: latest[dateField],
    price: latest[priceField],
    change: previous ? roundTo(latest[priceField] - previous[priceField], 2) : null,
    changeSince: previous?.[dateField] ?? null,
  };
}

/** Choice minus Select, or null when either did not trade. */
export function calculateCutoutSpread({ choice, select }) {
  return choice === null || select === null ? null : roundTo(choice - select, 2);
}
