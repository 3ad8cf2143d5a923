import Screen from '../../components/Screen';

export const WEATHER_ROUTES = [{ name: 'WeatherHome', title: 'Weather', component: Screen }];
