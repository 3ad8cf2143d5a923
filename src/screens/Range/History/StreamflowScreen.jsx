import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import LineChart from '../../../components/charts/LineChart';
import ListCard from '../../../components/ListCard';
import ValueRow from '../../../components/ValueRow';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { colors } from '../../../constants/theme';
import { formatFlow } from '../../../domain/range/formatRange';
import { HISTORY_DAYS } from '../../../domain/range/streamflow';
import { addDaysToDate } from '../../../utils/dates';
import { formatDateAs } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import ConditionHistory from './ConditionHistory';
import { buildBaselineSeries, buildSeries } from './historyChart';

const hasMeasurement = (values) => values.some((value) => value !== null);

function FlowChart({ gauge, history }) {
  const { startDate, flowsCfs, normalLowsCfs, normalHighsCfs } = history;
  const normalSeries = [
    buildBaselineSeries('Top of normal', normalHighsCfs),
    buildBaselineSeries('Bottom of normal', normalLowsCfs, colors.warningOutline),
  ];
  return (
    <Card>
      <CardHeader title={`Last ${HISTORY_DAYS} days`} caption="cubic feet a second (cfs)" />
      <LineChart
        series={[
          ...(hasMeasurement(normalLowsCfs) ? normalSeries : []),
          buildSeries('Flow', RANGE_METRICS.streamflow.color, flowsCfs),
        ]}
        summary={`Daily flow of ${gauge.name} over the last ${HISTORY_DAYS} days`}
        formatX={(dayIndex) => formatDateAs(addDaysToDate(startDate, dayIndex), 'MMM d')}
        formatY={formatFlow}
        formatYTick={(flowCfs) => formatNumber(flowCfs, Number.isInteger(flowCfs) ? 0 : 1)}
        yInclude={[0, 1]}
      />
    </Card>
  );
}

function GaugeCard({ condition }) {
  const { asOf, gauge, flowCfs, medianCfs, yearCount } = condition;
  return (
    <ListCard title={gauge.name}>
      <ValueRow label={`Flow on ${formatDateAs(asOf, 'MMM d')}`} value={formatFlow(flowCfs)} />
      {medianCfs === null ? null : <ValueRow label="Median for the date" value={formatFlow(medianCfs)} />}
      <ValueRow label="Years of record" value={formatNumber(yearCount)} />
      <ValueRow label="Gauge number" value={gauge.id.replace('-', ' ')} />
    </ListCard>
  );
}

export default function StreamflowScreen() {
  return (
    <ConditionHistory metric="streamflow">
      {(condition) => (
        <>
          {condition.gauge && hasMeasurement(condition.history.flowsCfs) ? (
            <FlowChart gauge={condition.gauge} history={condition.history} />
          ) : null}
          {condition.value === null ? null : <GaugeCard condition={condition} />}
        </>
      )}
    </ConditionHistory>
  );
}
