import Screen from '../../components/Screen';

export const RANGE_ROUTES = [{ name: 'RangeHome', title: 'Range', component: Screen }];
