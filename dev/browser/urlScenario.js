import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { createDevStorage } from '../devStorage';
import { SAMPLE_ENDPOINTS } from '../sampleData/sampleEndpoints';
import { emulateFontScale } from './fontScaleEmulation';

/**
 * Applies the page's query string to `platform`, and returns the seed that it names:
 * `seed=empty|large`, `offline`, `feed=none`, `location=<mode>`, `fontScale=2`, `all=<mode>`, `<source>=<mode>`.
 */
export function applyUrlScenario(platform) {
  const parameters = new URLSearchParams(window.location.search);
  platform.network.setOnline(!parameters.has('offline'));
  for (const { source } of SAMPLE_ENDPOINTS) {
    platform.network.setMode(source, parameters.get(source) ?? parameters.get('all') ?? 'normal');
  }
  if (parameters.has('location')) platform.location.setMode(parameters.get('location'));
  if (parameters.get('feed') === 'none') platform.config.forecastUrl = null;
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
  // The large herd exceeds the browser's storage quota, so it stays in memory.
  if (parameters.get('seed') === 'large') platform.storage = createDevStorage(createFakeStorage());
  return parameters.get('seed') ?? 'ranch';
}
