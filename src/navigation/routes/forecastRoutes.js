import ForecastHomeScreen from '../../screens/Forecast/ForecastHomeScreen';
import ForecastIssueScreen from '../../screens/Forecast/ForecastIssueScreen';

export const FORECAST_ROUTES = [
  { name: 'ForecastHome', title: 'Forecast', component: ForecastHomeScreen },
  { name: 'ForecastIssue', title: 'Weekly forecast', component: ForecastIssueScreen },
];
