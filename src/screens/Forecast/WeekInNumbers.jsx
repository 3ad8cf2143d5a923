import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import ListCard from '../../components/ListCard';
import SkeletonCard from '../../components/SkeletonCard';
import SourceState from '../../components/SourceState';
import {
  getAuctionWeeklyChange,
  getCutoutWeeklyChange,
  getFedCashWeeklyChange,
  getQuoteWeeklyChange,
} from '../../domain/forecast/weeklyChanges';
import { COMMODITIES } from '../../domain/signals/commodities';
import { combineEmptySources } from '../../hooks/useRemoteData';
import { useSetting } from '../../hooks/useSettings';
import { useWindowQuotes } from '../../hooks/useWindowQuotes';
import WeeklyChangeRow from './WeeklyChangeRow';

const TITLE = 'This week in numbers';
const PRICE_UNIT = '$/cwt';

function buildAuctionRow(auction, myCalves) {
  return {
    title: auction.name,
    source: auction.source,
    getChange: () => getAuctionWeeklyChange(auction, myCalves),
    emptyText: myCalves ? 'No price for your calves at its latest sale' : undefined,
    route: { screen: 'AuctionSale', params: { auctionId: auction.id } },
  };
}

function buildFuturesRow(commodity, source, selection) {
  const { name, unit, fractionDigits } = COMMODITIES[commodity];
  return {
    title: unit === PRICE_UNIT ? name : `${name}, ${unit}`,
    fractionDigits,
    source,
    getChange: (futures) => getQuoteWeeklyChange(futures, selection),
    route: { screen: 'Futures', params: { commodity } },
  };
}

/** One state for the whole card while none of `sources` has data, instead of the same line in every row. */
function NoDataCard({ sources }) {
  if (sources.some((source) => source.status === 'loading')) return <SkeletonCard title={TITLE} hasChart />;
  return (
    <Card gap={0}>
      <CardHeader title={TITLE} />
      <SourceState source={combineEmptySources(sources)} title={TITLE} layout="screen" />
    </Card>
  );
}

/** Week-over-week changes that the app computes from its stored market data. Each row opens its screen. */
export default function WeekInNumbers({ auctions, signals }) {
  const navigation = useNavigation();
  const myCalves = useSetting('myCalves');
  const { live, feeder, corn } = useWindowQuotes(signals);
  const rows = [
    ...auctions.map((auction) => buildAuctionRow(auction, myCalves)),
    {
      title: 'Fed cash',
      source: signals.fedCash,
      getChange: getFedCashWeeklyChange,
      route: { screen: 'FedCashCutout' },
    },
    {
      title: 'Choice cutout',
      source: signals.cutout,
      getChange: getCutoutWeeklyChange,
      route: { screen: 'FedCashCutout', params: { isCutoutFirst: true } },
    },
    buildFuturesRow('LE', signals.cattleFutures, live),
    buildFuturesRow('GF', signals.cattleFutures, feeder),
    buildFuturesRow('ZC', signals.corn, corn),
  ];
  const sources = rows.map((row) => row.source);
  if (sources.every((source) => source.data === null)) return <NoDataCard sources={sources} />;

  return (
    <ListCard title={TITLE} caption={PRICE_UNIT}>
      {rows.map(({ route, ...row }) => (
        <WeeklyChangeRow
          key={row.title}
          {...row}
          onPress={() => navigation.navigate(route.screen, route.params)}
        />
      ))}
    </ListCard>
  );
}
