import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import LineChart from '../../../components/charts/LineChart';
import DataTable from '../../../components/DataTable';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { formatInches } from '../../../domain/range/formatRange';
import { buildPrecipitationHistory, getMonthPercentOfNormal } from '../../../domain/range/precipitation';
import { getWaterYear } from '../../../domain/range/waterYear';
import { formatDateAs, formatMonth } from '../../../utils/formatDates';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';
import ConditionHistory from './ConditionHistory';
import { buildBaselineSeries, buildSeries } from './historyChart';

const COLUMNS = [
  { title: 'Month', flex: 1.25 },
  { title: 'Fell', isStrong: true, flex: 0.75 },
  { title: 'Normal', isMuted: true, flex: 1.15 },
  { title: 'Percent', flex: 1.2 },
];

function PrecipitationChart({ condition }) {
  const history = buildPrecipitationHistory(condition);
  const totalsIn = history.map((record) => record.totalIn);
  const normalsIn = history.map((record) => record.normalIn);
  const label = `${getWaterYear(condition.asOf)} water year`;
  return (
    <Card>
      <CardHeader title="Total since October 1" caption="inches" />
      <LineChart
        series={[
          buildBaselineSeries('Normal', normalsIn),
          { ...buildSeries(label, RANGE_METRICS.wyPrecip.color, totalsIn), hasMarkers: true },
        ]}
        summary={`Running precipitation total of the ${label}, ${formatInches(condition.totalIn)} against a normal of ${formatInches(condition.normalIn)}`}
        formatX={(index) => `Through ${formatMonth(history[index].month)}`}
        formatXTick={(index) => formatDateAs(history[index].month, 'MMM')}
        formatY={(inches) => formatInches(inches, 2)}
        formatYTick={String}
        yInclude={[0]}
      />
    </Card>
  );
}

function buildMonthRow(record) {
  const isMissing = record.precipIn === null;
  return {
    key: record.month,
    cells: [
      formatDateAs(record.month, 'MMM ’yy'),
      isMissing ? '—' : formatNumber(record.precipIn, 2),
      formatNumber(record.normalIn, 2),
      isMissing ? '—' : formatPercent(getMonthPercentOfNormal(record)),
    ],
  };
}

export default function PrecipitationScreen() {
  return (
    <ConditionHistory metric="wyPrecip">
      {(condition) => (
        <>
          <PrecipitationChart condition={condition} />
          <Card>
            <CardHeader title="Last 12 months" caption="inches" />
            <DataTable columns={COLUMNS} rows={condition.months.map(buildMonthRow).reverse()} />
          </Card>
        </>
      )}
    </ConditionHistory>
  );
}
