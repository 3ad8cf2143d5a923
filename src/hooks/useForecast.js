import { useRemoteData } from './useRemoteData';
import { useServices } from './useServices';

/** Returns the source of `{ issues }`, or null in a build without a forecast feed. */
export function useForecast() {
  return useRemoteData(useServices().forecastSource.feedResource);
}
