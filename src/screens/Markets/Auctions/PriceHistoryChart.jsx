import { extent } from 'd3-array';
import { useState } from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import ChartLegend from '../../../components/charts/ChartLegend';
import LineChart from '../../../components/charts/LineChart';
import EmptyState from '../../../components/EmptyState';
import SegmentedControl from '../../../components/SegmentedControl';
import { DAY_MS } from '../../../constants/durations';
import { seriesColors } from '../../../constants/theme';
import { formatBucketLabel } from '../../../domain/auctions/auctionLabels';
import { buildPricePoints } from '../../../domain/auctions/priceHistory';
import { useToday } from '../../../hooks/useClock';
import { toDateString, toTime } from '../../../utils/dates';
import { formatDate, formatDateAs } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';

const PERIOD_OPTIONS = [
  { value: 92, label: '3 months' },
  { value: 366, label: '1 year' },
  { value: Infinity, label: 'All' },
];
const SHORTEST_PERIOD_DAYS = PERIOD_OPTIONS[0].value;
const MAX_MARKER_COUNT = 30;
// The price axis reaches this far around the latest price, so that a few cents do not look like a swing.
const MIN_AXIS_MARGIN = 0.025;

function buildSeries(auctions, isInPeriod) {
  return auctions
    .map(({ name, prices }, index) => {
      const points = buildPricePoints(prices.filter(isInPeriod));
      return {
        label: name,
        color: seriesColors[index],
        points,
        hasMarkers: points.length <= MAX_MARKER_COUNT,
      };
    })
    .filter(({ points }) => points.length > 0);
}

function describeSeries({ label, points }) {
  return `${label} from ${formatUsd(points[0].y)} to ${formatUsd(points.at(-1).y)}`;
}

/** One line for each of `auctions`, which carry their `prices` from `listBucketPrices`. */
export default function PriceHistoryChart({ auctions, bucketKey }) {
  const today = useToday();
  const [periodDays, setPeriodDays] = useState(SHORTEST_PERIOD_DAYS);
  const [oldestDate, newestDate] = extent(
    auctions.flatMap(({ prices }) => prices),
    (price) => price.saleDate,
  );
  if (!newestDate) {
    return (
      <EmptyState
        icon="trending-up"
        title="No prices yet"
        message={`No saved report has ${formatBucketLabel(bucketKey)}. Load earlier sales below.`}
      />
    );
  }

  const newestTime = toTime(newestDate);
  const getAgeDays = (date) => (newestTime - toTime(date)) / DAY_MS;
  const series = buildSeries(auctions, ({ saleDate }) => getAgeDays(saleDate) <= periodDays);
  const latestPrice = series[0].points.at(-1).y;
  const tickPattern = periodDays === SHORTEST_PERIOD_DAYS ? 'MMM d' : 'MMM ’yy';
  return (
    <Card>
      <CardHeader title="Average price" caption="$/cwt" />
      <LineChart
        series={series}
        summary={`Price history of ${formatBucketLabel(bucketKey)}: ${series.map(describeSeries).join('; ')}`}
        formatX={(time) => formatDate(toDateString(time), today)}
        formatXTick={(time) => formatDateAs(time, tickPattern)}
        formatY={(price) => formatUsd(price)}
        formatYTick={(price) => formatUsd(price, 0)}
        yInclude={[latestPrice * (1 - MIN_AXIS_MARGIN), latestPrice * (1 + MIN_AXIS_MARGIN)]}
      />
      {series.length === 1 ? <ChartLegend series={series} /> : null}
      {series.every(({ points }) => points.length === 1) ? (
        <AppText variant="caption">
          The lines grow with each new sale. Load earlier sales below to see them now.
        </AppText>
      ) : null}
      {getAgeDays(oldestDate) > SHORTEST_PERIOD_DAYS ? (
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodDays}
          onChange={setPeriodDays}
        />
      ) : null}
    </Card>
  );
}
