import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Columns from '../../../components/Columns';
import { getLatestPrice } from '../../../domain/signals/priceSeries';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import LatestPrice from './LatestPrice';
import RecentReportsCard from './RecentReportsCard';
import ReportHistoryChart from './ReportHistoryChart';
import { formatOptionalPrice } from './signalText';

const TABLE_WEEK_COUNT = 8;
const PRICES = [
  { label: 'Live', field: 'liveAvg' },
  { label: 'Dressed', field: 'dressedAvg' },
];
const COLUMNS = [
  { title: 'Ended' },
  { title: 'Live', isStrong: true },
  { title: 'Dressed', flex: 1.2 },
  { title: 'Head', isMuted: true },
];

export default function FedCashSection({ weeks, reportUrl }) {
  const today = useToday();
  const rows = weeks
    .slice(-TABLE_WEEK_COUNT)
    .reverse()
    .map(({ weekEnding, liveAvg, dressedAvg, head }) => ({
      key: weekEnding,
      cells: [
        formatDate(weekEnding, today),
        formatOptionalPrice(liveAvg),
        formatOptionalPrice(dressedAvg),
        formatNumber(head),
      ],
    }));

  return (
    <>
      <Card>
        <CardHeader title="Fed cash" caption="Five-area steers, weekly" />
        <Columns>
          {PRICES.map(({ label, field }) => (
            <LatestPrice
              key={field}
              label={label}
              latest={getLatestPrice(weeks, 'weekEnding', field)}
              datePrefix="Week to"
            />
          ))}
        </Columns>
        {/* The dressed price is over $100 higher, and on a shared axis it would flatten both lines. */}
        <ReportHistoryChart
          title="Live price by week"
          records={weeks}
          dateField="weekEnding"
          lines={[PRICES[0]]}
        />
      </Card>
      <RecentReportsCard
        title="Recent weeks"
        columns={COLUMNS}
        rows={rows}
        reportName="fed cash"
        reportUrl={reportUrl}
      />
    </>
  );
}
