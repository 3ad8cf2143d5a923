import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import SourceState from '../../../components/SourceState';
import { getLatestPrice } from '../../../domain/signals/priceSeries';
import FuturesTile from './FuturesTile';
import LatestPrice from './LatestPrice';
import ShareTile from './ShareTile';

export default function SignalTiles({ signals }) {
  const navigation = useNavigation();
  return (
    <>
      <SourceState source={signals.share} title="Rancher share">
        {({ months }) => <ShareTile months={months} onPress={() => navigation.navigate('RancherShare')} />}
      </SourceState>
      <FuturesTile signals={signals} onPress={() => navigation.navigate('Futures')} />
      <Columns>
        <SourceState source={signals.fedCash} title="Fed cash" layout="tile">
          {({ weeks }) => (
            <Card isTile onPress={() => navigation.navigate('FedCashCutout')}>
              <LatestPrice
                label="Fed cash, live"
                latest={getLatestPrice(weeks, 'weekEnding', 'liveAvg')}
                datePrefix="Week to"
              />
            </Card>
          )}
        </SourceState>
        <SourceState source={signals.cutout} title="Choice cutout" layout="tile">
          {({ days }) => (
            <Card isTile onPress={() => navigation.navigate('FedCashCutout', { isCutoutFirst: true })}>
              <LatestPrice
                label="Choice cutout"
                latest={getLatestPrice(days, 'date', 'choice')}
                datePrefix="As of"
              />
            </Card>
          )}
        </SourceState>
      </Columns>
    </>
  );
}
