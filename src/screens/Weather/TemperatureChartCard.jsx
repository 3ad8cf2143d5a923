import { extent } from 'd3-array';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import LineChart from '../../components/charts/LineChart';
import { colors } from '../../constants/theme';
import { calculateHeatIndex } from '../../domain/weather/feelsLike';
import { convertTemperature } from '../../domain/weather/temperature';
import {
  formatClockTime,
  formatWeekdayTime,
  getLocalDate,
  getLocalHour,
} from '../../domain/weather/timestamps';
import { calculateWindChill } from '../../domain/windChill';
import { useSetting } from '../../hooks/useSettings';
import { formatDateAs } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';

const CHART_HOUR_COUNT = 48;
// A time label at the right edge would touch the lowest temperature label.
const UNLABELLED_HOUR_COUNT = 3;
const MEASURES = [
  { label: 'Temperature', color: colors.action, getTempF: (hour) => hour.tempF },
  { label: 'Wind chill', color: colors.water, isDashed: true, getTempF: calculateWindChill },
  { label: 'Heat index', color: colors.danger, isDashed: true, getTempF: calculateHeatIndex },
];

const formatDegrees = (degrees) => `${formatNumber(degrees)}°`;

/** A point's x is its index in `hours`. A measure that applies in none of them is left out. */
function buildSeries(hours, units) {
  return MEASURES.map(({ getTempF, ...style }) => ({
    ...style,
    points: hours.map((hour, x) => {
      const tempF = getTempF(hour);
      return { x, y: tempF === null ? null : convertTemperature(tempF, 'F', units) };
    }),
  })).filter(({ points }) => points.some((point) => point.y !== null));
}

function summarizeSeries({ label, points }) {
  const [low, high] = extent(points, (point) => point.y);
  return `${label} from ${formatDegrees(low)} to ${formatDegrees(high)}.`;
}

function formatTick({ start }) {
  return getLocalHour(start) === 0 ? formatDateAs(getLocalDate(start), 'EEE') : formatClockTime(start);
}

export default function TemperatureChartCard({ hours: upcomingHours }) {
  const units = useSetting('units');
  const hours = upcomingHours.slice(0, CHART_HOUR_COUNT);
  const series = buildSeries(hours, units);
  if (hours.length < 2 || series.length === 0) return null;

  const tickIndexes = [...hours.keys()]
    .slice(0, -UNLABELLED_HOUR_COUNT)
    .filter((index) => getLocalHour(hours[index].start) % 12 === 0);
  return (
    <Card>
      <CardHeader title={`Next ${hours.length} hours`} caption={`°${units}`} />
      <LineChart
        series={series}
        summary={series.map(summarizeSeries).join(' ')}
        xTicks={tickIndexes}
        formatX={(index) => formatWeekdayTime(hours[index].start)}
        formatXTick={(index) => formatTick(hours[index])}
        formatY={formatDegrees}
        highlightX={0}
        height={170}
      />
    </Card>
  );
}
