import LocalWeatherScreen from '../../screens/Weather/LocalWeatherScreen';
import WeatherAlertScreen from '../../screens/Weather/WeatherAlertScreen';
import WeatherHomeScreen from '../../screens/Weather/WeatherHomeScreen';

export const WEATHER_ROUTES = [
  { name: 'WeatherHome', title: 'Weather', component: WeatherHomeScreen },
  { name: 'WeatherAlert', title: 'Weather alert', component: WeatherAlertScreen },
  { name: 'LocalWeather', title: 'Local forecast', component: LocalWeatherScreen },
];
