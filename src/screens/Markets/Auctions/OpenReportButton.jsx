import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { getReportLink } from '../../../domain/auctions/reportStatus';
import { useCurrentTime } from '../../../hooks/useClock';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatDate } from '../../../utils/formatDates';

export default function OpenReportButton({ auction, sale, archivedSales }) {
  const openInBrowser = useOpenUrl();
  const currentTime = useCurrentTime();
  const reportStates = auction.source.data?.reportStates ?? {};
  const { url, isArchivePage } = getReportLink(sale, { reportStates, archivedSales, currentTime });
  return (
    <>
      <Button label="Open report" icon="open-outline" variant="outline" onPress={() => openInBrowser(url)} />
      {isArchivePage ? (
        <AppText variant="caption" align="center">
          Opens USDA’s archive. Pick {formatDate(sale.saleDate)} there.
        </AppText>
      ) : null}
    </>
  );
}
