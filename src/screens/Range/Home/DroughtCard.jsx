import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { DROUGHT_CLASSES } from '../../../constants/droughtClasses';
import { colors, radii, spacing } from '../../../constants/theme';
import { summarizeCondition } from '../../../domain/range/conditionSummaries';
import { useToday } from '../../../hooks/useClock';
import ConditionTile from './ConditionTile';

function DroughtScale({ selectedCode }) {
  return (
    <Row aria-hidden gap={3} align="flex-start">
      {DROUGHT_CLASSES.map(({ code, color }) => (
        <View key={code} style={styles.step}>
          <View
            style={[styles.swatch, { backgroundColor: color }, code === selectedCode && styles.selected]}
          />
          <AppText variant={code === selectedCode ? 'captionStrong' : 'caption'} align="center">
            {code}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export default function DroughtCard({ condition, onPress }) {
  const summary = summarizeCondition(condition, useToday());
  if (summary.absence) return <ConditionTile condition={condition} onPress={onPress} />;

  return (
    <Card onPress={onPress}>
      <View>
        <Row isSpread isWrapping>
          <AppText variant="caption">{`${condition.source} · ${summary.dateText}`}</AppText>
          <Badge label={summary.unit} tone={summary.tone} />
        </Row>
        <AppText variant="figureSmall">{summary.figure}</AppText>
      </View>
      <DroughtScale selectedCode={condition.value} />
      <AppText variant="label">{summary.meaning}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A step grows from the width of its label, so that "None" stays on one line with large text.
  step: { flexGrow: 1, gap: spacing.xs },
  swatch: { height: 12, marginVertical: 2, borderRadius: radii.pill },
  selected: { height: 16, marginVertical: 0, borderWidth: 2, borderColor: colors.text },
});
