import Screen from '../../components/Screen';

export const HERD_ROUTES = [{ name: 'HerdList', title: 'Herd', component: Screen }];
