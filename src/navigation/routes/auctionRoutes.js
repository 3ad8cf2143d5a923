import MyCalvesScreen from '../../screens/Markets/Auctions/MyCalvesScreen';
import PriceHistoryScreen from '../../screens/Markets/Auctions/PriceHistoryScreen';
import SaleScreen from '../../screens/Markets/Auctions/SaleScreen';

export const AUCTION_ROUTES = [
  { name: 'AuctionSale', title: 'Auction sale', component: SaleScreen },
  { name: 'PriceHistory', title: 'Price history', component: PriceHistoryScreen },
  { name: 'MyCalves', title: 'My calves', component: MyCalvesScreen },
];
