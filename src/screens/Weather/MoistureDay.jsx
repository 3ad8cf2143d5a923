import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import {
  formatAmount,
  formatAmountWithUnit,
  formatSnowInches,
  hasSnow,
} from '../../domain/weather/precipitation';
import { formatDateAs } from '../../utils/formatDates';
import { formatNumber, formatPercent } from '../../utils/formatNumbers';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;
const AMOUNT_LABEL_HEIGHT = 26;
// A tenth of an inch must not fill the chart in a dry week.
const MIN_SCALE_IN = 0.25;

function describeDay(day) {
  return [
    day.precipPct === null ? 'Chance not forecast' : `${formatPercent(day.precipPct)} chance`,
    day.precipIn === null ? 'amount not forecast' : formatAmountWithUnit(day.precipIn, day.isAmountComplete),
    hasSnow(day) && `${formatSnowInches(day.snowIn)} of snow`,
  ]
    .filter(Boolean)
    .join(', ');
}

function getBarHeight(precipIn, maxPrecipIn) {
  return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * precipIn) / Math.max(MIN_SCALE_IN, maxPrecipIn));
}

/** One day as a bar. `maxPrecipIn` is the amount of the wettest day, which sets the height of the plot. */
export function MoistureDayColumn({ day, maxPrecipIn }) {
  const barHeight = getBarHeight(day.precipIn ?? 0, maxPrecipIn);
  const plotHeight = getBarHeight(maxPrecipIn, maxPrecipIn) + AMOUNT_LABEL_HEIGHT;
  return (
    <View
      accessible
      aria-label={`${formatDateAs(day.date, 'EEEE')}: ${describeDay(day)}`}
      style={styles.column}
    >
      <View style={[styles.plot, { height: plotHeight }]}>
        <AppText variant="captionStrong">{formatAmount(day.precipIn, day.isAmountComplete)}</AppText>
        <View style={[styles.bar, { height: barHeight }, day.precipIn > 0 && styles.wetBar]} />
      </View>
      <AppText variant="label">{formatDateAs(day.date, 'EEE')}</AppText>
      <AppText variant="caption">{day.precipPct === null ? '–' : formatPercent(day.precipPct)}</AppText>
      {hasSnow(day) ? (
        <Row gap={2}>
          <Icon name="snow" size={12} color={colors.water} />
          <AppText variant="captionStrong" color={colors.water}>
            {formatNumber(day.snowIn, 1)}
          </AppText>
        </Row>
      ) : null}
    </View>
  );
}

/** One day in words, for text too large for five columns. */
export function MoistureDayRow({ day }) {
  return (
    <>
      <Divider />
      <ListRow title={formatDateAs(day.date, 'EEEE')} subtitle={describeDay(day)} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginBottom: spacing.xs,
  },
  bar: { width: 34, borderRadius: 6, backgroundColor: colors.track },
  wetBar: { backgroundColor: colors.water },
});
