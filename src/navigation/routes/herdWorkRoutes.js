import CalvingSeasonScreen from '../../screens/Herd/Work/Calving/CalvingSeasonScreen';
import FastCalvingScreen from '../../screens/Herd/Work/Calving/FastCalvingScreen';
import ChuteScreen from '../../screens/Herd/Work/Chute/ChuteScreen';
import LoadListScreen from '../../screens/Herd/Work/Shipping/LoadListScreen';
import LoadScreen from '../../screens/Herd/Work/Shipping/LoadScreen';
import ShippingScreen from '../../screens/Herd/Work/Shipping/ShippingScreen';
import GroupProductScreen from '../../screens/Herd/Work/Treatment/GroupProductScreen';
import GroupTreatmentScreen from '../../screens/Herd/Work/Treatment/GroupTreatmentScreen';

export const HERD_WORK_ROUTES = [
  { name: 'FastCalving', title: 'Calving', component: FastCalvingScreen },
  { name: 'CalvingSeason', title: 'Calving season', component: CalvingSeasonScreen },
  { name: 'GroupTreatment', title: 'Treat a group', component: GroupTreatmentScreen },
  { name: 'GroupProduct', title: 'Product', component: GroupProductScreen },
  { name: 'Chute', title: 'Chute', component: ChuteScreen },
  { name: 'Shipping', title: 'Ship a load', component: ShippingScreen },
  { name: 'LoadList', title: 'Past loads', component: LoadListScreen },
  { name: 'Load', title: 'Load', component: LoadScreen },
];
