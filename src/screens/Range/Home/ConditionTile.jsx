import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Sparkline from '../../../components/charts/Sparkline';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { spacing, tones } from '../../../constants/theme';
import { summarizeCondition } from '../../../domain/range/conditionSummaries';
import { useToday } from '../../../hooks/useClock';
import { joinDetails } from '../../../utils/formatText';

/** One condition at a glance, or the reason why it has no measurement. */
export default function ConditionTile({ condition, onPress }) {
  const { title, icon, color } = RANGE_METRICS[condition.metric];
  const summary = summarizeCondition(condition, useToday());

  return (
    <Card isTile gap={spacing.xs} onPress={onPress}>
      <Row gap={6} style={styles.header}>
        <Icon name={icon} size={17} color={color} />
        <AppText variant="label">{title}</AppText>
      </Row>
      {summary.absence ? (
        <View style={styles.absence}>
          <AppText variant="bodyStrong">{summary.absence}</AppText>
          <AppText variant="caption">{summary.detail}</AppText>
        </View>
      ) : (
        <View>
          <AppText variant="figure">{summary.figure}</AppText>
          <AppText variant="caption">{summary.unit}</AppText>
          <AppText variant="captionStrong" color={tones[summary.tone].color}>
            {summary.meaning}
          </AppText>
          {summary.note ? <AppText variant="caption">{summary.note}</AppText> : null}
        </View>
      )}
      <View style={styles.footer}>
        {summary.trend ? <Sparkline values={summary.trend} color={color} /> : null}
        <AppText variant="caption">{joinDetails([condition.source, summary.dateText])}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // "Precipitation" needs part of the padding to stay on one line at 320 pt.
  header: { marginRight: -spacing.sm },
  absence: { gap: spacing.xs, paddingTop: spacing.xs },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
