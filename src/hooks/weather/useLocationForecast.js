import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { removeEnded } from '../../domain/weather/expiry';
import { listUpcomingHours } from '../../domain/weather/hourlyForecast';
import { NoCoverageError } from '../../services/weather/nwsClient';
import { RESOURCE_KEY_PREFIX } from '../../services/weather/storedLocations';
import { useCurrentTime } from '../useClock';
import { useRemoteData } from '../useRemoteData';
import { useServices } from '../useServices';

/** Queries never expire, so those of a previous location would stay in memory as the phone moves. */
function isUnusedWeatherQuery(query) {
  return query.getObserversCount() === 0 && String(query.queryKey[1]).startsWith(RESOURCE_KEY_PREFIX);
}

function hasUsableData(source) {
  return source.data !== null && source.status !== 'unavailable';
}

/**
 * Returns the forecast of `location`, or null when that is null. `hours` and `namedPeriods` start at the
 * current time, and are empty when their source has nothing to show.
 */
export function useLocationForecast(location) {
  const { weatherSource } = useServices();
  const queryClient = useQueryClient();
  const currentTime = useCurrentTime();
  const snapshotResource = location && weatherSource.getSnapshotResource(location);
  const snapshotSource = useRemoteData(snapshotResource);
  const namedPeriodsSource = useRemoteData(location && weatherSource.getNamedPeriodsResource(location));
  const snapshotKey = snapshotResource?.key;

  useEffect(() => {
    queryClient.removeQueries({ predicate: isUnusedWeatherQuery });
  }, [queryClient, snapshotKey]);

  if (!location) return null;
  return {
    snapshotSource,
    namedPeriodsSource,
    sources: [snapshotSource, namedPeriodsSource],
    hours: hasUsableData(snapshotSource) ? listUpcomingHours(snapshotSource.data, currentTime) : [],
    namedPeriods: hasUsableData(namedPeriodsSource)
      ? removeEnded(namedPeriodsSource.data.periods, currentTime)
      : [],
    isOutsideCoverage: snapshotSource.data === null && snapshotSource.error instanceof NoCoverageError,
  };
}
