import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatPriceRange } from '../../../domain/auctions/auctionLabels';
import { calculatePricePerHead } from '../../../domain/auctions/weightBuckets';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';

function AuctionLot({ lot }) {
  const perHeadUsd = calculatePricePerHead(lot.avgPrice, lot.avgWeightLb);
  const range = lot.priceLow === lot.priceHigh ? '' : `range ${formatPriceRange(lot, 2)}`;
  return (
    <View accessible style={styles.lot}>
      <Row isSpread isWrapping>
        <AppText variant="label">
          {formatNumber(lot.head)} head · {formatNumber(lot.avgWeightLb)} lb
        </AppText>
        <AppText variant="label" isTabular>
          {formatUsd(perHeadUsd, 0)} a head
        </AppText>
      </Row>
      <AppText variant="caption" color={colors.text}>
        {joinDetails([`${formatUsd(lot.avgPrice)}/cwt`, range])}
      </AppText>
      <AppText variant="caption">{joinDetails([lot.grade, lot.note])}</AppText>
    </View>
  );
}

/** The report's rows behind a bucket, because one average can hide lots that sold far apart. */
export default function BucketLots({ lots, onOpenHistory }) {
  return (
    <View style={styles.container}>
      {lots.map((lot, index) => (
        <AuctionLot key={index} lot={lot} />
      ))}
      <Button label="Price history" icon="trending-up" variant="outline" onPress={onOpenHistory} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.divider,
  },
  lot: { gap: 2 },
});
