import { listEnabledAuctions } from '../domain/auctions/sales';
import { useRemoteDataList } from './useRemoteData';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

/**
 * Returns the enabled entries of AUCTIONS, each with its `source` and its recent `sales`, newest first.
 * A sale is `{ id, auction, reportId, saleDate, reportUrl, totalHead, isPreliminary, fetchedAt, buckets }`.
 */
export function useAuctions() {
  const { marketSource } = useServices();
  const settings = { extraAuctions: useSetting('extraAuctions') };
  const sources = useRemoteDataList(marketSource.listAuctionResources(settings));
  return listEnabledAuctions(settings).map((auction, index) => ({
    ...auction,
    source: sources[index],
    sales: sources[index].data?.sales ?? [],
  }));
}
