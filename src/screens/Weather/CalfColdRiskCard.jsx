import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import Row from '../../components/Row';
import { colors, radii, spacing, tones } from '../../constants/theme';
import {
  assessCalfColdRisk,
  COLD_RISK_HOUR_COUNT,
  COLD_RISK_LEVELS,
  WET_WINDOW_HOUR_COUNT,
} from '../../domain/weather/calfColdRisk';
import { formatTemperature } from '../../domain/weather/temperature';
import { formatWeekdayTime } from '../../domain/weather/timestamps';
import { useSetting } from '../../hooks/useSettings';
import { formatNumber } from '../../utils/formatNumbers';

function describeRisk({ start, windChillF, precipIn }, isUnderway, units) {
  const startText = isUnderway ? 'starting now' : `from ${formatWeekdayTime(start)}`;
  const windChill = formatTemperature(windChillF, units);
  if (precipIn === null) return `Steady wind chill of ${windChill} or colder, ${startText}.`;
  return `Wet and cold ${startText}: ${formatNumber(precipIn, 2)} in of moisture in ${WET_WINDOW_HOUR_COUNT} hours, with a steady wind chill of ${windChill}.`;
}

/** Renders nothing while the risk is under Mild. */
export default function CalfColdRiskCard({ hours }) {
  const units = useSetting('units');
  const risk = assessCalfColdRisk(hours);
  if (!risk) return null;

  const levelIndex = COLD_RISK_LEVELS.indexOf(risk.level);
  const tone = levelIndex >= COLD_RISK_LEVELS.indexOf('Severe') ? 'danger' : 'warning';
  return (
    <Card>
      <CardHeader title="Newborn calf cold risk">
        <Badge label={risk.level} tone={tone} />
      </CardHeader>
      <Row gap={spacing.xs} aria-hidden>
        {COLD_RISK_LEVELS.map((level, index) => (
          <View
            key={level}
            style={[styles.segment, index <= levelIndex && { backgroundColor: tones[tone].color }]}
          />
        ))}
      </Row>
      <AppText>{describeRisk(risk, risk.start === hours[0].start, units)}</AppText>
      <AppText variant="caption">Rimrock’s estimate for the next {COLD_RISK_HOUR_COUNT} hours</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
});
