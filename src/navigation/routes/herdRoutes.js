import AnimalFormScreen from '../../screens/Herd/AnimalForm/AnimalFormScreen';
import CalvingFormScreen from '../../screens/Herd/Calvings/CalvingFormScreen';
import AnimalDetailScreen from '../../screens/Herd/Detail/AnimalDetailScreen';
import StatusFormScreen from '../../screens/Herd/Detail/StatusFormScreen';
import HerdListScreen from '../../screens/Herd/List/HerdListScreen';
import TreatmentFormScreen from '../../screens/Herd/Treatments/TreatmentFormScreen';

export const HERD_ROUTES = [
  { name: 'HerdList', title: 'Herd', component: HerdListScreen },
  { name: 'AnimalDetail', title: 'Animal', component: AnimalDetailScreen },
  { name: 'AnimalForm', title: 'Add animal', component: AnimalFormScreen },
  { name: 'TreatmentForm', title: 'Treatment', component: TreatmentFormScreen },
  { name: 'CalvingForm', title: 'Calving', component: CalvingFormScreen },
  { name: 'StatusForm', title: 'Status', component: StatusFormScreen },
];
