import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import ListRow from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { formatConditions } from '../../domain/weather/feelsLike';
import { formatTemperatureWithUnit } from '../../domain/weather/temperature';
import { useSetting } from '../../hooks/useSettings';
import CurrentLocationState from './CurrentLocationState';
import ForecastAge from './ForecastAge';
import { formatNearestTown } from './locationLabels';
import MissingForecastCard from './MissingForecastCard';
import MoistureOutlook from './MoistureOutlook';
import NamedPeriodRow from './NamedPeriodRow';
import WindFigures from './WindFigures';

const PERIOD_COUNT = 2;

function ForecastSummary({ forecast, title }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { snapshotSource, hours, namedPeriods } = forecast;
  if (hours.length === 0) return <MissingForecastCard source={snapshotSource} title={title} />;

  return (
    <Card gap={spacing.md} style={styles.card}>
      <View>
        <ListRow
          icon="navigate"
          tone="water"
          title={title}
          subtitle={formatNearestTown(snapshotSource.data)}
        />
        <Figure value={formatTemperatureWithUnit(hours[0].tempF, units)} variant="figureLarge" />
        <AppText variant="bodyStrong">{formatConditions(hours[0], units)}</AppText>
        <WindFigures hour={hours[0]} />
        <ForecastAge snapshot={snapshotSource.data} />
      </View>
      <Divider />
      <MoistureOutlook hours={hours} />
      <View>
        {namedPeriods.slice(0, PERIOD_COUNT).map((period) => (
          <View key={period.end}>
            <Divider />
            <NamedPeriodRow period={period} />
          </View>
        ))}
      </View>
      <Button label="Full forecast" variant="outline" onPress={() => navigation.navigate('LocalWeather')} />
    </Card>
  );
}

/** `current` is the result of `useCurrentWeather`. */
export default function CurrentLocationCard({ current }) {
  return (
    <CurrentLocationState current={current}>
      {(title) => <ForecastSummary forecast={current.forecast} title={title} />}
    </CurrentLocationState>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
