import MarketsHomeScreen from '../screens/Markets/MarketsHomeScreen';
import { AUCTION_ROUTES } from './routes/auctionRoutes';
import { CALCULATOR_ROUTES } from './routes/calculatorRoutes';
import { FORECAST_ROUTES } from './routes/forecastRoutes';
import { HERD_ROUTES } from './routes/herdRoutes';
import { HERD_WORK_ROUTES } from './routes/herdWorkRoutes';
import { RANGE_ROUTES } from './routes/rangeRoutes';
import { SIGNAL_ROUTES } from './routes/signalRoutes';
import { WEATHER_ROUTES } from './routes/weatherRoutes';

const MARKETS_HOME_ROUTE = { name: 'MarketsHome', title: 'Markets', component: MarketsHomeScreen };
// The Forecast tab opens these too, so that Back returns to it.
const MARKET_DETAIL_ROUTES = [...AUCTION_ROUTES, ...SIGNAL_ROUTES, ...CALCULATOR_ROUTES];

export const TABS = [
  {
    name: 'Markets',
    icon: 'trending-up',
    routes: [MARKETS_HOME_ROUTE, ...MARKET_DETAIL_ROUTES],
  },
  { name: 'Forecast', icon: 'newspaper', routes: [...FORECAST_ROUTES, ...MARKET_DETAIL_ROUTES] },
  { name: 'Weather', icon: 'partly-sunny', routes: WEATHER_ROUTES },
  { name: 'Range', icon: 'leaf', routes: RANGE_ROUTES },
  { name: 'Herd', icon: 'pricetags', routes: [...HERD_ROUTES, ...HERD_WORK_ROUTES] },
];
