import { SALE_WEEK_DAYS } from '../../../constants/auctions';
import { formatThinWarning } from '../../../domain/auctions/auctionLabels';
import { useToday } from '../../../hooks/useClock';
import { countDaysBetween } from '../../../utils/dates';
import WarningText from './WarningText';

// One week can pass without a sale, as at a holiday.
const OLD_PRICE_WEEK_COUNT = 2;

/** Says when a `price` from `findLatestPrice` is old or thin. */
export default function PriceWarnings({ price, color }) {
  const today = useToday();
  const weekCount = Math.floor(countDaysBetween(price.saleDate, today) / SALE_WEEK_DAYS);
  return (
    <>
      {weekCount >= OLD_PRICE_WEEK_COUNT ? (
        <WarningText color={color}>{`Old price: this sale was ${weekCount} weeks ago`}</WarningText>
      ) : null}
      {price.isThin ? <WarningText color={color}>{formatThinWarning(price.bucket)}</WarningText> : null}
    </>
  );
}
