import BarnsScreen from '../../screens/Settings/BarnsScreen';
import DataSourcesScreen from '../../screens/Settings/DataSourcesScreen';
import PrivacyScreen from '../../screens/Settings/PrivacyScreen';
import RanchSettingsScreen from '../../screens/Settings/RanchSettingsScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', title: 'Settings', component: SettingsScreen },
  { name: 'RanchSettings', title: 'Your ranch', component: RanchSettingsScreen },
  { name: 'Barns', title: 'Sale barns', component: BarnsScreen },
  { name: 'DataSources', title: 'Data sources', component: DataSourcesScreen },
  { name: 'Privacy', title: 'Privacy', component: PrivacyScreen },
];
