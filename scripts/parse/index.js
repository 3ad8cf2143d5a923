// Runs one of the app's parsers on a file and prints JSON. Usage: npm run parse -- <kind> <file>
import { readFileSync } from 'node:fs';
import { AUCTION_PARSERS } from './auctionParsers';
import { FORECAST_PARSERS } from './forecastParsers';
import { HERD_PARSERS } from './herdParsers';
import { RANGE_PARSERS } from './rangeParsers';
import { SIGNAL_PARSERS } from './signalParsers';
import { WEATHER_PARSERS } from './weatherParsers';

const PARSERS_BY_KIND = {
  ...AUCTION_PARSERS,
  ...SIGNAL_PARSERS,
  ...FORECAST_PARSERS,
  ...WEATHER_PARSERS,
  ...RANGE_PARSERS,
  ...HERD_PARSERS,
};

async function parseFile(kind, filePath) {
  if (!Object.hasOwn(PARSERS_BY_KIND, kind) || !filePath) {
    throw new Error(`Usage: npm run parse -- <${Object.keys(PARSERS_BY_KIND).join('|')}> <file>`);
  }
  return PARSERS_BY_KIND[kind](readFileSync(filePath));
}

parseFile(...process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
