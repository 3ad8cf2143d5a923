import { RANGE_METRICS } from '../../constants/rangeMetrics';
import DroughtScreen from '../../screens/Range/History/DroughtScreen';
import ForageScreen from '../../screens/Range/History/ForageScreen';
import PrecipitationScreen from '../../screens/Range/History/PrecipitationScreen';
import SnowpackScreen from '../../screens/Range/History/SnowpackScreen';
import StreamflowScreen from '../../screens/Range/History/StreamflowScreen';
import RangeHomeScreen from '../../screens/Range/Home/RangeHomeScreen';

/** A history screen takes the route parameter `fips`. */
function createHistoryRoute({ route, title }, component) {
  return { name: route, title, component };
}

export const RANGE_ROUTES = [
  { name: 'RangeHome', title: 'Range', component: RangeHomeScreen },
  createHistoryRoute(RANGE_METRICS.drought, DroughtScreen),
  createHistoryRoute(RANGE_METRICS.snowpack, SnowpackScreen),
  createHistoryRoute(RANGE_METRICS.wyPrecip, PrecipitationScreen),
  createHistoryRoute(RANGE_METRICS.forage, ForageScreen),
  createHistoryRoute(RANGE_METRICS.streamflow, StreamflowScreen),
];
