import LineChart from '../../../components/charts/LineChart';
import { colors, seriesColors } from '../../../constants/theme';
import { toTime } from '../../../utils/dates';
import { formatDateAs, formatMonth } from '../../../utils/formatDates';
import { formatPercent } from '../../../utils/formatNumbers';

const describeMonth = ({ month, sharePct }) => `${formatPercent(sharePct, 1)} in ${formatMonth(month)}`;

export default function ShareChart({ months }) {
  const buildPoints = (field) => months.map((month) => ({ x: toTime(month.month), y: month[field] }));
  const shareSeries = { label: 'Monthly share', color: colors.action, points: buildPoints('sharePct') };
  const averageSeries = {
    label: '5-year average',
    color: seriesColors[2],
    points: buildPoints('avg5yPct'),
    isDashed: true,
  };
  const hasAverage = months.some((month) => month.avg5yPct !== null);

  return (
    <LineChart
      series={hasAverage ? [shareSeries, averageSeries] : [shareSeries]}
      summary={`Rancher share by month, from ${describeMonth(months[0])} to ${describeMonth(months.at(-1))}`}
      xTicks={months.filter(({ month }) => month.endsWith('-01')).map(({ month }) => toTime(month))}
      formatX={formatMonth}
      formatXTick={(time) => formatDateAs(time, 'yyyy')}
      formatY={(value) => formatPercent(value, 1)}
      formatYTick={(value) => `${value}%`}
    />
  );
}
