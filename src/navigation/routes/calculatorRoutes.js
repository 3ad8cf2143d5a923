import BreakEvenScreen from '../../screens/Markets/Calculators/BreakEvenScreen';
import OfferScreen from '../../screens/Markets/Calculators/OfferScreen';

export const CALCULATOR_ROUTES = [
  { name: 'BreakEven', title: 'Break-even', component: BreakEvenScreen },
  { name: 'Offer', title: 'Check an offer', component: OfferScreen },
];
