import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import LineChart from '../../../components/charts/LineChart';
import Row from '../../../components/Row';
import { DROUGHT_CLASSES } from '../../../constants/droughtClasses';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { colors, radii, spacing } from '../../../constants/theme';
import { getWorstClassIndex, listClassShares } from '../../../domain/range/drought';
import { formatAreaShare } from '../../../domain/range/formatRange';
import { toTime } from '../../../utils/dates';
import { formatDateAs } from '../../../utils/formatDates';
import ConditionHistory from './ConditionHistory';

function ClassChart({ condition }) {
  const points = condition.weeks.map((week) => ({ x: toTime(week.date), y: getWorstClassIndex(week) }));
  return (
    <Card>
      <CardHeader title="Past year" caption="worst class each week" />
      <LineChart
        series={[{ label: 'Worst class', color: RANGE_METRICS.drought.color, points, isStepped: true }]}
        summary={`Worst drought class by week, from ${DROUGHT_CLASSES[points[0].y].code} to ${condition.value} now`}
        formatX={(time) => formatDateAs(time, 'MMM d, yyyy')}
        formatXTick={(time) => formatDateAs(time, 'MMM')}
        formatY={(classIndex) => DROUGHT_CLASSES[classIndex].label}
        formatYTick={(classIndex) => DROUGHT_CLASSES[classIndex].code}
        yTicks={[...DROUGHT_CLASSES.keys()]}
      />
    </Card>
  );
}

function ClassShareBar({ label, color, sharePct }) {
  return (
    <View accessible style={styles.share}>
      <Row isSpread>
        <AppText color={sharePct > 0 ? colors.text : colors.secondaryText}>{label}</AppText>
        <AppText variant={sharePct > 0 ? 'bodyStrong' : 'caption'} isTabular style={styles.percent}>
          {formatAreaShare(sharePct)}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${sharePct}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

function ClassShares({ week }) {
  return (
    <Card gap={spacing.md}>
      <CardHeader title="Share of the county" caption={formatDateAs(week.date, 'MMM d')} />
      {listClassShares(week).map((sharePct, index) => (
        <ClassShareBar key={index} {...DROUGHT_CLASSES[index]} sharePct={sharePct} />
      ))}
    </Card>
  );
}

export default function DroughtScreen() {
  return (
    <ConditionHistory metric="drought">
      {(condition) =>
        condition.asOf === null ? null : (
          <>
            <ClassChart condition={condition} />
            <ClassShares week={condition.weeks.at(-1)} />
          </>
        )
      }
    </ConditionHistory>
  );
}

const styles = StyleSheet.create({
  share: { gap: spacing.xs },
  percent: { flexShrink: 0 },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
