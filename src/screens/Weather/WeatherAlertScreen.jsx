import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import HeroCard from '../../components/HeroCard';
import Screen from '../../components/Screen';
import { colors, spacing, tones } from '../../constants/theme';
import { formatAlertTiming, getAlertTone } from '../../domain/weather/alerts';
import { useCurrentTime } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';

function ParagraphsCard({ title, paragraphs }) {
  if (paragraphs.length === 0) return null;
  return (
    <Card gap={spacing.md}>
      <CardHeader title={title} />
      {paragraphs.map(({ heading, text }, index) => (
        <View key={index}>
          {heading ? <AppText variant="overline">{heading}</AppText> : null}
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** An official warning is shown word for word, so its temperatures are not converted. */
export default function WeatherAlertScreen({ route }) {
  const { alert } = route.params;
  const units = useSetting('units');
  const timing = formatAlertTiming(alert, useCurrentTime());
  const { color, tint } = tones[getAlertTone(alert)];
  return (
    <Screen>
      <HeroCard
        overline={alert.office ?? 'National Weather Service'}
        backgroundColor={color}
        overlineColor={tint}
      >
        <AppText variant="figure" role="heading" aria-level={2} color={colors.inverseText}>
          {alert.event}
        </AppText>
        <AppText variant="bodyStrong" color={colors.inverseText}>
          {timing[0].toUpperCase() + timing.slice(1)}
        </AppText>
      </HeroCard>
      <ParagraphsCard title="What to expect" paragraphs={alert.description} />
      <ParagraphsCard title="What to do" paragraphs={alert.instructions} />
      <ParagraphsCard title="Areas covered" paragraphs={alert.area ? [{ text: alert.area }] : []} />
      <AppText variant="caption" align="center">
        In the weather service’s own words{units === 'C' ? ', with temperatures in °F' : ''}.
      </AppText>
    </Screen>
  );
}
