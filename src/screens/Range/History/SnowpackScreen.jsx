import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import LineChart from '../../../components/charts/LineChart';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { formatInches } from '../../../domain/range/formatRange';
import { buildSnowpackHistory, listStationValues } from '../../../domain/range/snowpack';
import { getWaterYearDate } from '../../../domain/range/waterYear';
import { formatDateAs } from '../../../utils/formatDates';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';
import ConditionHistory from './ConditionHistory';
import { buildBaselineSeries, buildSeries } from './historyChart';

/** The day of the water year on which October, December, February, April, June and August start. */
const MONTH_START_DAYS = [0, 61, 123, 183, 244, 305];

function SnowpackChart({ condition }) {
  const { waterYear, baseline, valueIn } = condition;
  const { valuesIn, mediansIn } = buildSnowpackHistory(condition);
  const formatDay = (pattern) => (dayIndex) => formatDateAs(getWaterYearDate(waterYear, dayIndex), pattern);
  const isWholeYear = mediansIn.length > MONTH_START_DAYS.at(-1);
  return (
    <Card>
      <CardHeader title="Water in the snow" caption="inches, station average" />
      <LineChart
        series={[
          buildBaselineSeries(`${baseline} median`, mediansIn),
          buildSeries(`Winter ${waterYear - 1}–${waterYear % 100}`, RANGE_METRICS.snowpack.color, valuesIn),
        ]}
        summary={`Water in the snow since October 1, now ${formatInches(valueIn)}, against the ${baseline} median`}
        formatX={formatDay('MMM d')}
        formatXTick={formatDay(isWholeYear ? 'MMM' : 'MMM d')}
        xTicks={isWholeYear ? MONTH_START_DAYS : undefined}
        formatY={formatInches}
        formatYTick={String}
        yInclude={[0, 1]}
      />
    </Card>
  );
}

function StationRow({ name, elevationFt, valueIn, percentOfMedian }) {
  const comparison = percentOfMedian === null ? '' : ` · ${formatPercent(percentOfMedian)} of median`;
  return (
    <ListRow
      title={name}
      subtitle={`${formatNumber(elevationFt)} ft${comparison}`}
      accessory={
        <AppText variant={valueIn === null ? 'caption' : 'title'} isTabular>
          {valueIn === null ? 'No reading' : formatInches(valueIn)}
        </AppText>
      }
    />
  );
}

export default function SnowpackScreen() {
  return (
    <ConditionHistory metric="snowpack">
      {(condition) =>
        condition.asOf === null ? null : (
          <>
            <SnowpackChart condition={condition} />
            <ListCard title="Stations" caption={formatDateAs(condition.asOf, 'MMM d')}>
              {listStationValues(condition).map((station) => (
                <StationRow key={station.triplet} {...station} />
              ))}
            </ListCard>
          </>
        )
      }
    </ConditionHistory>
  );
}
