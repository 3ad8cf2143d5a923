import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Select from '../../../components/forms/Select';
import Notice from '../../../components/Notice';
import { spacing } from '../../../constants/theme';
import { formatSalePeriod } from '../../../domain/auctions/auctionLabels';
import { useToday } from '../../../hooks/useClock';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatDate } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';

function ArchiveFooter({ archive }) {
  const isFailureShown = archive.hasFailed && !archive.isFetching;
  return (
    <View style={styles.footer}>
      {isFailureShown ? (
        <Notice icon="cloud-offline" message="USDA’s list of earlier sales is not answering" />
      ) : null}
      {archive.hasMore ? (
        <Button
          label={isFailureShown ? 'Try again' : 'List earlier sales'}
          variant="outline"
          isBusy={archive.isFetching}
          disabled={archive.isFetching}
          onPress={archive.loadMore}
        />
      ) : null}
    </View>
  );
}

/** Picks the auction and one of its `sales`. `onChange` receives `{ auctionId, saleId }`. */
export default function SalePickers({ auctions, auction, sales, saleId, archive, onChange }) {
  const today = useToday();
  const isStacked = useIsLargeText() || auction.isSummary;
  const auctionOptions = auctions.map(({ id, name, location }) => ({
    value: id,
    label: name,
    subtitle: location,
  }));
  const saleOptions = sales.map(({ id, saleDate, totalHead, buckets }) => ({
    value: id,
    label: formatSalePeriod({ saleDate, isSummary: auction.isSummary }, today),
    shortLabel: isStacked ? undefined : formatDate(saleDate, today),
    subtitle: buckets ? `${formatNumber(totalHead)} head` : 'Download from USDA',
  }));

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View style={!isStacked && styles.auction}>
        <Select
          label="Auction"
          options={auctionOptions}
          value={auction.id}
          onChange={(auctionId) => onChange({ auctionId })}
        />
      </View>
      <Select
        label={auction.isSummary ? 'Week' : 'Sale date'}
        placeholder="Date"
        options={saleOptions}
        value={saleId}
        footer={<ArchiveFooter archive={archive} />}
        onChange={(nextSaleId) => onChange({ auctionId: auction.id, saleId: nextSaleId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  auction: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
