import { createCache } from './cache';
import { createForecastSource } from './forecast/forecastSource';
import { createHerdFiles } from './herd/herdFiles';
import { createHerdStore } from './herd/herdStore';
import { createHttpClient } from './httpClient';
import { createMarketSource } from './market/marketSource';
import { createRangeSource } from './range/rangeSource';
import { createSettingsStore } from './settingsStore';
import { createWeatherSource } from './weather/weatherSource';

function buildUserAgent({ appVersion, contactEmail }) {
  return contactEmail ? `Rimrock/${appVersion} (${contactEmail})` : `Rimrock/${appVersion}`;
}

/** Builds the four remote sources and their cache. `listResources` covers the barns and ranch in `settings`. */
export function createSources({ config, fetch, storage, clock }) {
  const cache = createCache({ storage, clock });
  const httpClient = createHttpClient({ fetch, userAgent: buildUserAgent(config) });
  const dependencies = { httpClient, cache, clock };
  const sources = {
    marketSource: createMarketSource(dependencies),
    weatherSource: createWeatherSource(dependencies),
    rangeSource: createRangeSource(dependencies),
    forecastSource: createForecastSource({ ...dependencies, feedUrl: config.forecastUrl }),
  };
  const listResources = (settings) =>
    Object.values(sources).flatMap((source) => source.listResources(settings));
  return { ...sources, cache, listResources };
}

/** Builds the `services` object of App on a `platform`: see `device/devicePlatform.js` for the real one. */
export function createServices(platform) {
  const { fetch, ...device } = platform;
  const settingsStore = createSettingsStore(device);
  const herdStore = createHerdStore(device);
  return {
    ...device,
    ...createSources(platform),
    settingsStore,
    herdStore,
    herdFiles: createHerdFiles({ ...device, herdStore, settingsStore }),
  };
}
