import Screen from '../../components/Screen';

export const FORECAST_ROUTES = [{ name: 'ForecastHome', title: 'Forecast', component: Screen }];
