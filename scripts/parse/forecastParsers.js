import { MAX_FEED_BYTES, parseForecastFeed } from '../../src/services/forecast/parseForecastFeed';
import { ParseError, parseJson } from '../../src/services/sourceErrors';

function parseForecastFile(bytes) {
  if (bytes.length > MAX_FEED_BYTES) throw new ParseError(`Forecast feed exceeds ${MAX_FEED_BYTES} bytes`);
  return parseForecastFeed(parseJson(new TextDecoder().decode(bytes)));
}

export const FORECAST_PARSERS = { forecast: parseForecastFile };
