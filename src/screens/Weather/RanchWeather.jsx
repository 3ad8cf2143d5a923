import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { useSetting } from '../../hooks/useSettings';
import AlertNotices from './AlertNotices';
import FullForecast from './FullForecast';
import { formatLocationOverline } from './locationLabels';

function RanchLocationPrompt({ buttonLabel, ...emptyStateProps }) {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState {...emptyStateProps}>
        <Button label={buttonLabel} icon="location" onPress={() => navigation.navigate('RanchSettings')} />
      </EmptyState>
    </Card>
  );
}

export default function RanchWeather({ forecast, alertsSource }) {
  const ranchName = useSetting('ranchName');

  if (!forecast) {
    return (
      <RanchLocationPrompt
        icon="partly-sunny"
        title="Where is your ranch?"
        message="Set its location in Settings to see its forecast, wind chill and weather alerts."
        buttonLabel="Set ranch location"
      />
    );
  }
  if (forecast.isOutsideCoverage) {
    return (
      <RanchLocationPrompt
        icon="earth"
        tone="warning"
        title="No forecast for the ranch location"
        message="The National Weather Service covers only the United States. In Montana, longitude starts with a minus sign."
        buttonLabel="Check ranch location"
      />
    );
  }

  return (
    <FullForecast
      forecast={forecast}
      title="Ranch forecast"
      overline={formatLocationOverline(ranchName || 'Ranch', forecast.snapshotSource.data)}
      alerts={<AlertNotices source={alertsSource} />}
    />
  );
}
