import { getRanchLocation } from '../../domain/weather/weatherLocation';
import { useRemoteData } from '../useRemoteData';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';
import { useLocationForecast } from './useLocationForecast';

/** Returns `{ forecast, alertsSource, sources }`. The first two are null until the ranch has a location. */
export function useRanchWeather() {
  const { weatherSource } = useServices();
  const location = getRanchLocation({ ranchLat: useSetting('ranchLat'), ranchLon: useSetting('ranchLon') });
  const alertsSource = useRemoteData(location && weatherSource.getAlertsResource(location));
  const forecast = useLocationForecast(location);
  return { forecast, alertsSource, sources: forecast ? [...forecast.sources, alertsSource] : [] };
}
