import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ChangeLabel from '../../../components/ChangeLabel';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { formatBucketLabel, formatSalePeriod } from '../../../domain/auctions/auctionLabels';
import { getHeadline } from '../../../domain/auctions/headline';
import { useToday } from '../../../hooks/useClock';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useSetting } from '../../../hooks/useSettings';
import { formatUsd } from '../../../utils/formatNumbers';

const STATUS_TEXTS = {
  loading: 'Loading…',
  ready: 'No recent sale',
  offline: 'Nothing saved yet',
  unavailable: 'Source unavailable',
};

function RowPrice({ headline: { bucket, change } }) {
  if (!bucket) return <AppText variant="caption">No price</AppText>;
  return (
    <View style={styles.price}>
      <AppText variant="title" isTabular>
        {formatUsd(bucket.weightedAvg)}
      </AppText>
      <ChangeLabel change={change} />
    </View>
  );
}

function describeHeadline(auction, { sale, bucketKey, bucket, isThin }, today) {
  const label = formatBucketLabel(bucketKey);
  const bucketText = isThin ? `${label} · thin, ${bucket.head} head` : label;
  return `${formatSalePeriod({ ...auction, saleDate: sale.saleDate }, today)}\n${bucket ? bucketText : `No ${label}`}`;
}

function AuctionRow({ auction }) {
  const navigation = useNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { status } = auction.source;
  const myCalves = useSetting('myCalves');
  const headline = status === 'unavailable' ? null : getHeadline(auction, myCalves);
  const price = headline && <RowPrice headline={headline} />;
  return (
    <ListRow
      title={auction.shortName}
      subtitle={headline ? describeHeadline(auction, headline, today) : STATUS_TEXTS[status]}
      accessory={isLargeText ? price : null}
      trailing={
        <Row gap={spacing.xs}>
          {isLargeText ? null : price}
          <Icon name="chevron-forward" size={18} />
        </Row>
      }
      onPress={() => navigation.navigate('AuctionSale', { auctionId: auction.id })}
    />
  );
}

function AuctionList({ title, auctions }) {
  if (auctions.length === 0) return null;
  return (
    <ListCard title={title} caption="$/cwt">
      {auctions.map((auction) => (
        <AuctionRow key={auction.id} auction={auction} />
      ))}
    </ListCard>
  );
}

/** The auctions added in Settings, one row each. Summaries repeat their barns' cattle, so they are listed apart. */
export default function ExtraAuctionCards({ auctions }) {
  const extraAuctions = auctions.filter((auction) => !auction.isDefault);
  return (
    <>
      <AuctionList title="More barns" auctions={extraAuctions.filter((auction) => !auction.isSummary)} />
      <AuctionList title="Weekly summaries" auctions={extraAuctions.filter((auction) => auction.isSummary)} />
    </>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
});
