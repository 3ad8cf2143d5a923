import Screen from '../../components/Screen';

export const SETTINGS_ROUTES = [{ name: 'Settings', title: 'Settings', component: Screen }];
