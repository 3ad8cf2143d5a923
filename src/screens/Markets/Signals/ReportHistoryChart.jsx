import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import LineChart from '../../../components/charts/LineChart';
import { seriesColors, spacing } from '../../../constants/theme';
import { buildDatedPoints } from '../../../domain/chartPoints';
import { formatDate, formatDateAs } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';
import { formatOptionalPrice, formatUsdTick } from './signalText';

const MAX_SHORT_RECORD_COUNT = 26;
// Reports come at least weekly, so a longer gap than a week and a holiday means that some are missing.
const MAX_GAP_DAYS = 10;

/** Charts dated `records`, with one line for each `{ label, field }` of `lines`. */
export default function ReportHistoryChart({ title, records, dateField, lines }) {
  if (records.length < 2) return null;
  const isShort = records.length <= MAX_SHORT_RECORD_COUNT;
  const series = lines.map(({ label, field }, index) => ({
    label,
    color: seriesColors[index],
    hasMarkers: isShort,
    points: buildDatedPoints(
      records.map((record) => ({ date: record[dateField], value: record[field] })),
      MAX_GAP_DAYS,
    ),
  }));
  const describeRecord = (record) =>
    `${formatOptionalPrice(record[lines[0].field])} on ${formatDate(record[dateField])}`;

  return (
    <>
      <AppText variant="overline" style={styles.title}>
        {title}
      </AppText>
      <LineChart
        series={series}
        summary={`${title}. ${lines[0].label} went from ${describeRecord(records[0])} to ${describeRecord(records.at(-1))}`}
        formatX={(time) => formatDateAs(time, 'MMM d, yyyy')}
        formatXTick={(time) => formatDateAs(time, isShort ? 'MMM d' : 'MMM ’yy')}
        formatY={(price) => formatUsd(price)}
        formatYTick={formatUsdTick}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
