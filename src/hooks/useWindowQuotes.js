import { getSlaughterWindow, selectWindowQuote } from '../domain/signals/slaughterWindow';
import { useToday } from './useClock';
import { useSetting } from './useSettings';

/**
 * Returns `{ placementMonth, finishMonth, live, feeder, corn }` for the sources of `useMarketSignals`. Each
 * commodity is the result of `selectWindowQuote`, or null; `formatQuoteSource` labels its quote.
 * `daysOnFeed` overrides the saved setting.
 */
export function useWindowQuotes({ cattleFutures, corn }, daysOnFeed) {
  const placementMonth = useSetting('placementMonth');
  const savedDaysOnFeed = useSetting('daysOnFeed');
  const slaughterWindow = getSlaughterWindow(
    { placementMonth, daysOnFeed: daysOnFeed ?? savedDaysOnFeed },
    useToday(),
  );
  const selectQuote = (source, commodity) =>
    selectWindowQuote(source.data?.quotes ?? [], commodity, slaughterWindow);

  return {
    ...slaughterWindow,
    live: selectQuote(cattleFutures, 'LE'),
    feeder: selectQuote(cattleFutures, 'GF'),
    corn: selectQuote(corn, 'ZC'),
  };
}
