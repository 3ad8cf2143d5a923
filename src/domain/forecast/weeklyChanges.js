// Each function returns `{ label, price, date, change, changeSince }`, or null without a price. `change` is
// null unless the same price is stored for about a week earlier.
import { roundTo } from '../../utils/numbers';
import { formatBucketLabel } from '../auctions/auctionLabels';
import { getHeadline } from '../auctions/headline';
import { findBucket } from '../auctions/weightBuckets';
import { formatQuoteSource } from '../signals/commodities';
import { findWeekEarlierQuote } from '../signals/futures';

function compareWithWeekEarlier(label, quote, history) {
  const earlierQuote = findWeekEarlierQuote(history, quote);
  return {
    label,
    price: quote.last,
    date: quote.quoteTime,
    change: earlierQuote && roundTo(quote.last - earlierQuote.last, 4),
    changeSince: earlierQuote?.quoteTime ?? null,
  };
}

/** `prices` are `[date, price]` pairs, newest first. They become quotes, so that all rows share one week rule. */
function getSeriesChange(label, prices) {
  const quotes = prices.filter(([, price]) => price).map(([quoteTime, last]) => ({ quoteTime, last }));
  return quotes.length > 0 ? compareWithWeekEarlier(label, quotes[0], quotes) : null;
}

/** The bucket is the one that the auction's card on Markets shows. */
export function getAuctionWeeklyChange(auction, myCalves) {
  const headline = getHeadline(auction, myCalves);
  if (!headline?.bucket) return null;
  const prices = auction.sales.map((sale) => [
    sale.saleDate,
    findBucket(sale, headline.bucketKey)?.weightedAvg,
  ]);
  const label = formatBucketLabel(headline.bucketKey) + (headline.isThin ? ', thin' : '');
  return getSeriesChange(label, prices);
}

export function getFedCashWeeklyChange({ weeks }) {
  return getSeriesChange(
    'Five-area steers, live',
    weeks.map((week) => [week.weekEnding, week.liveAvg]).reverse(),
  );
}

export function getCutoutWeeklyChange({ days }) {
  return getSeriesChange('Boxed beef', days.map((day) => [day.date, day.choice]).reverse());
}

/** `selection` is the result of `selectWindowQuote` for the futures that `history` belongs to. */
export function getQuoteWeeklyChange({ history }, selection) {
  return selection && compareWithWeekEarlier(formatQuoteSource(selection.quote), selection.quote, history);
}
