import { HOUR_MS } from '../../constants/durations';
import { MAX_FEED_BYTES, parseForecastFeed } from './parseForecastFeed';

/** `feedResource` holds `{ issues }`, and is null in a build without a `feedUrl`. */
export function createForecastSource({ httpClient, feedUrl }) {
  async function loadFeed() {
    return parseForecastFeed(await httpClient.getJson(feedUrl, { maxBytes: MAX_FEED_BYTES }));
  }

  const feedResource = feedUrl ? { key: 'forecast', maxAgeMs: 6 * HOUR_MS, load: loadFeed } : null;
  return { feedResource, listResources: () => (feedResource ? [feedResource] : []) };
}
