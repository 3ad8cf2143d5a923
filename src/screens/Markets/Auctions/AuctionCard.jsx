import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Figure from '../../../components/Figure';
import Icon from '../../../components/Icon';
import IconCircle from '../../../components/IconCircle';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import {
  formatBucketLabel,
  formatSalePeriod,
  formatSaleSummary,
  formatThinWarning,
} from '../../../domain/auctions/auctionLabels';
import { getHeadline } from '../../../domain/auctions/headline';
import { findFailedReport, getSaleCheckTime } from '../../../domain/auctions/reportStatus';
import { useCurrentTime, useToday } from '../../../hooks/useClock';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatElapsedTime } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';
import HeadlineChange from './HeadlineChange';
import WarningText from './WarningText';

function HeadlinePrice({ headline, latestSale }) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { sale, bucket, bucketKey, isThin } = headline;
  if (!bucket) {
    return <AppText color={colors.secondaryText}>No {formatBucketLabel(bucketKey)} in this sale</AppText>;
  }
  return (
    <>
      <Row isSpread isWrapping={isLargeText}>
        <Figure value={formatUsd(bucket.weightedAvg)} unit={`/cwt · ${formatBucketLabel(bucket)}`} />
        <HeadlineChange headline={headline} isInline={isLargeText} />
      </Row>
      {sale === latestSale ? null : (
        <WarningText>Price from {formatSalePeriod(sale, today)}. None in the latest sale.</WarningText>
      )}
      {isThin ? <WarningText>{formatThinWarning(bucket)}</WarningText> : null}
    </>
  );
}

export default function AuctionCard({ auction, reportStates, myCalves }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const currentTime = useCurrentTime();
  const [latestSale] = auction.sales;
  const headline = getHeadline(auction, myCalves);
  const failedReport = findFailedReport(auction, reportStates);

  return (
    <Card onPress={() => navigation.navigate('AuctionSale', { auctionId: auction.id })}>
      <Row gap={spacing.md}>
        {isLargeText ? null : <IconCircle name="pricetag" />}
        <View style={styles.text}>
          <AppText variant="title">{auction.name}</AppText>
          <AppText variant="caption">
            {headline ? formatSaleSummary(auction, latestSale, today) : 'No recent sale'}
          </AppText>
          {headline ? (
            <AppText variant="caption">
              updated {formatElapsedTime(getSaleCheckTime(latestSale, reportStates), currentTime)}
            </AppText>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {headline ? <HeadlinePrice headline={headline} latestSale={latestSale} /> : null}
      {failedReport ? (
        <WarningText>{failedReport.day} report unavailable. A newer sale may be missing.</WarningText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
