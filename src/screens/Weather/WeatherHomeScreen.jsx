import Screen from '../../components/Screen';
import { useCurrentWeather } from '../../hooks/weather/useCurrentWeather';
import { useRanchWeather } from '../../hooks/weather/useRanchWeather';
import CurrentLocationCard from './CurrentLocationCard';
import RanchWeather from './RanchWeather';

export default function WeatherHomeScreen() {
  const ranch = useRanchWeather();
  const current = useCurrentWeather();
  const refreshWeather = () =>
    Promise.all([...ranch.sources.map((source) => source.refresh()), current.refresh()]);

  return (
    <Screen sources={[...ranch.sources, ...current.sources]} onRefresh={refreshWeather}>
      <RanchWeather forecast={ranch.forecast} alertsSource={ranch.alertsSource} />
      <CurrentLocationCard current={current} />
    </Screen>
  );
}
