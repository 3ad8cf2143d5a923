import FedCashCutoutScreen from '../../screens/Markets/Signals/FedCashCutoutScreen';
import FuturesScreen from '../../screens/Markets/Signals/FuturesScreen';
import RancherShareScreen from '../../screens/Markets/Signals/RancherShareScreen';

export const SIGNAL_ROUTES = [
  { name: 'RancherShare', title: 'Rancher share', component: RancherShareScreen },
  { name: 'Futures', title: 'Futures', component: FuturesScreen },
  { name: 'FedCashCutout', title: 'Fed cash and cutout', component: FedCashCutoutScreen },
];
