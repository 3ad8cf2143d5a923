import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chooseCurrentLocation } from '../../domain/weather/weatherLocation';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';
import { useLocationForecast } from './useLocationForecast';
import { usePhonePosition } from './usePhonePosition';

/**
 * Returns `{ position, forecast, isCurrent, sources, refresh }` for the phone's location. `forecast` is null without
 * permission or any known location, and `isCurrent` is false while it is that of the last known location.
 */
export function useCurrentWeather() {
  const { weatherSource, networkStatus } = useServices();
  const position = usePhonePosition();
  const isOnline = useObservable(networkStatus);
  const {
    data: storedLocation = null,
    isFetched,
    refetch: rereadStoredLocation,
  } = useQuery({
    queryKey: ['storedWeatherLocation'],
    queryFn: () => weatherSource.readStoredLocation('current'),
    staleTime: Infinity,
  });

  const { location, isCurrent } = chooseCurrentLocation({
    coordinates: position.coordinates,
    storedLocation,
    isOnline,
  });
  const forecast = useLocationForecast(position.isGranted && isFetched ? location : null);
  const sources = forecast?.sources ?? [];
  const fetchTimes = sources.map((source) => source.fetchedAt).join();

  // Each response can replace the stored location.
  useEffect(() => {
    rereadStoredLocation();
  }, [rereadStoredLocation, fetchTimes]);

  function refresh() {
    // A fix can take 20 seconds, so pull to refresh does not wait for it.
    position.refresh();
    return Promise.all(sources.map((source) => source.refresh()));
  }

  return { position, forecast, isCurrent: isCurrent && position.status === 'located', sources, refresh };
}
