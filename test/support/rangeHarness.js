import { createSources } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/fakePlatform';

/** The range source on a fake platform. `loadCondition` refreshes and stores one metric of a county. */
export function createRangeHarness(now = '2027-03-15T09:30:00-06:00') {
  const platform = createFakePlatform({ now });
  const { cache, rangeSource } = createSources(platform);

  async function loadCondition(metric, fips = '30067') {
    return (await cache.refreshResource(rangeSource.getConditionResource(fips, metric))).data;
  }

  return { ...platform, cache, rangeSource, loadCondition };
}
