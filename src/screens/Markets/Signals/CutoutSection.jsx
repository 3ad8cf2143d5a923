import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import { calculateCutoutSpread, getLatestPrice } from '../../../domain/signals/priceSeries';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';
import LatestPrice from './LatestPrice';
import RecentReportsCard from './RecentReportsCard';
import ReportHistoryChart from './ReportHistoryChart';
import { formatOptionalPrice } from './signalText';

const TABLE_DAY_COUNT = 5;
const PRICES = [
  { label: 'Choice', field: 'choice' },
  { label: 'Select', field: 'select' },
];
const COLUMNS = [
  { title: 'Day' },
  { title: 'Choice', isStrong: true },
  { title: 'Select' },
  { title: 'Spread', isMuted: true },
];

export default function CutoutSection({ days, reportUrl }) {
  const today = useToday();
  const spread = days.length > 0 ? calculateCutoutSpread(days.at(-1)) : null;
  const rows = days
    .slice(-TABLE_DAY_COUNT)
    .reverse()
    .map((day) => ({
      key: day.date,
      cells: [
        formatDate(day.date, today),
        ...[day.choice, day.select, calculateCutoutSpread(day)].map(formatOptionalPrice),
      ],
    }));

  return (
    <>
      <Card>
        <CardHeader title="Boxed beef cutout" caption="Daily" />
        <Columns>
          {PRICES.map(({ label, field }) => (
            <LatestPrice
              key={field}
              label={label}
              latest={getLatestPrice(days, 'date', field)}
              datePrefix="As of"
            />
          ))}
        </Columns>
        {spread === null ? null : (
          <AppText variant="bodyStrong">{`Choice–Select spread ${formatUsd(spread)}`}</AppText>
        )}
        <ReportHistoryChart title="Cutout by day" records={days} dateField="date" lines={PRICES} />
      </Card>
      <Notice
        icon="time"
        message="The cutout leads calf premiums by 5–9 months"
        detail="When Choice beef brings more than Select, feedlots later pay more for calves that will grade."
      />
      <RecentReportsCard
        title="Recent days"
        columns={COLUMNS}
        rows={rows}
        reportName="cutout"
        reportUrl={reportUrl}
      />
    </>
  );
}
