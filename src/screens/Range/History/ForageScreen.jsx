import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import LineChart from '../../../components/charts/LineChart';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { getPeriodEndDate } from '../../../domain/range/forage';
import { formatDateAs } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import ConditionHistory from './ConditionHistory';
import { buildBaselineSeries, buildSeries } from './historyChart';

const { color } = RANGE_METRICS.forage;
const formatGrowth = (poundsPerAcre) => `${formatNumber(poundsPerAcre)} lb/acre`;
const Y_AXIS_PROPS = { formatY: formatGrowth, formatYTick: formatNumber, yInclude: [0] };

function SeasonChart({ condition }) {
  const { year, totals, medianTotals, poundsPerAcre } = condition;
  const formatPeriod = (pattern) => (index) => formatDateAs(getPeriodEndDate(year, index), pattern);
  return (
    <Card>
      <CardHeader title={`Growth in ${year}`} caption="lb/acre, running total" />
      <LineChart
        series={[
          buildBaselineSeries('Median since 2000', medianTotals),
          buildSeries(String(year), color, totals),
        ]}
        summary={`Grass growth in ${year}, ${formatGrowth(poundsPerAcre)} against a median of ${formatGrowth(medianTotals[totals.length - 1])}`}
        formatX={formatPeriod("'Through' MMM d")}
        formatXTick={formatPeriod('MMM')}
        {...Y_AXIS_PROPS}
      />
    </Card>
  );
}

function YearsChart({ condition }) {
  const { asOf, years, totals, medianTotals } = condition;
  const points = years.map(({ year, poundsPerAcre }) => ({ x: year, y: poundsPerAcre }));
  const medianPoints = points.map(({ x }) => ({ x, y: medianTotals[totals.length - 1] }));
  const dateText = formatDateAs(asOf, 'MMM d');
  return (
    <Card>
      <CardHeader title="Year by year" caption={`lb/acre through ${dateText}`} />
      <LineChart
        series={[
          { ...buildBaselineSeries('Median', []), points: medianPoints },
          { label: 'Growth', color, points, hasMarkers: true },
        ]}
        summary={`Grass growth through ${dateText} in each year from ${years[0].year} to ${condition.year}`}
        formatX={String}
        {...Y_AXIS_PROPS}
      />
    </Card>
  );
}

export default function ForageScreen() {
  return (
    <ConditionHistory metric="forage">
      {(condition) => (
        <>
          <SeasonChart condition={condition} />
          <YearsChart condition={condition} />
        </>
      )}
    </ConditionHistory>
  );
}
