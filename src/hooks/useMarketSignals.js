import { useRemoteDataList } from './useRemoteData';
import { useServices } from './useServices';

/**
 * Returns five independent sources (see `useRemoteData`). Their `data`, with every list in ascending order:
 *
 * - `share`: `{ months: [{ month, retailCents, farmCents, sharePct, avg5yPct, index, level }] }`, the last 60.
 *   `avg5yPct` and `index` can be null.
 * - `cattleFutures` (LE and GF, $/cwt) and `corn` (ZC, $/bu): `{ quotes, history }`. `quotes` are the latest
 *   `{ commodity, contractMonth, last, quoteTime, change, changeSince }`, and can be empty. `quoteTime` and
 *   `changeSince` are dates; `change` is null without an earlier value. `history` is for `findWeekEarlierQuote`.
 * - `fedCash`: `{ weeks: [{ weekEnding, liveAvg, dressedAvg, head }], reportUrl }`. A price is null with no trade.
 * - `cutout`: `{ days: [{ date, choice, select }], reportUrl }`. A price is null with no trade.
 */
export function useMarketSignals() {
  const { signalResources } = useServices().marketSource;
  const sources = useRemoteDataList(Object.values(signalResources));
  return Object.fromEntries(Object.keys(signalResources).map((name, index) => [name, sources[index]]));
}
