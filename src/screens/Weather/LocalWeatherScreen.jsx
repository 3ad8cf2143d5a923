import Screen from '../../components/Screen';
import { useCurrentWeather } from '../../hooks/weather/useCurrentWeather';
import CurrentLocationState from './CurrentLocationState';
import FullForecast from './FullForecast';
import { formatLocationOverline } from './locationLabels';

export default function LocalWeatherScreen() {
  const current = useCurrentWeather();
  const { forecast } = current;
  return (
    <Screen sources={current.sources} onRefresh={current.refresh}>
      <CurrentLocationState current={current}>
        {(title) => (
          <FullForecast
            forecast={forecast}
            title={title}
            overline={formatLocationOverline(title, forecast.snapshotSource.data)}
          />
        )}
      </CurrentLocationState>
    </Screen>
  );
}
