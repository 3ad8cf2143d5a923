import { DAY_MS, HOUR_MS } from '../../constants/durations';
import { getCounty } from '../../domain/range/counties';
import { toDateString } from '../../utils/dates';
import { loadDrought } from './droughtLoader';
import { loadForage } from './forageLoader';
import { loadPrecipitation } from './precipitationLoader';
import { hasSnowStation, loadSnowpack } from './snowpackLoader';
import { hasGauge, loadStreamflow } from './streamflowLoader';

const LOADERS_BY_METRIC = {
  drought: { loadCondition: loadDrought, maxAgeMs: 12 * HOUR_MS },
  snowpack: { loadCondition: loadSnowpack, maxAgeMs: 6 * HOUR_MS, isMeasured: hasSnowStation },
  wyPrecip: { loadCondition: loadPrecipitation, maxAgeMs: DAY_MS },
  forage: { loadCondition: loadForage, maxAgeMs: 7 * DAY_MS },
  streamflow: { loadCondition: loadStreamflow, maxAgeMs: 12 * HOUR_MS, isMeasured: hasGauge },
};

/** The data of each resource is a condition: `{ metric, value, asOf, source }` and the metric's own history. */
export function createRangeSource({ httpClient, clock }) {
  function getConditionResource(fips, metric) {
    const { loadCondition, maxAgeMs, isMeasured = () => true } = LOADERS_BY_METRIC[metric];
    return {
      key: `range/${fips}/${metric}`,
      maxAgeMs,
      isLocal: !isMeasured(fips),
      load: (previousData) =>
        loadCondition({ httpClient, fips, today: toDateString(clock.now()), previousData }),
    };
  }

  /** Returns the resources of the home county in `settings`, or none when it has no county. */
  function listResources({ county }) {
    if (!getCounty(county)) return [];
    return Object.keys(LOADERS_BY_METRIC).map((metric) => getConditionResource(county, metric));
  }

  return { getConditionResource, listResources };
}
