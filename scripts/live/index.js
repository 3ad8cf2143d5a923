// Calls every real source through the app's own code. Usage: npm run check:live
import { version } from '../../package.json';
import { checkSources } from './checkSources';

const config = {
  appVersion: version,
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  forecastUrl: process.env.EXPO_PUBLIC_FORECAST_URL,
};

checkSources({ config, fetch, clock: { now: Date.now }, printLine: console.log }).then((exitCode) => {
  process.exitCode = exitCode;
});
