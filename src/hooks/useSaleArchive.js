import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { AUCTION_MAX_AGE_MS, SALE_RETENTION_MONTHS } from '../constants/auctions';
import { listRecentMonths } from '../domain/auctions/sales';
import { UserFacingError } from '../domain/errors';
import { UnreachableError } from '../services/sourceErrors';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { useServices } from './useServices';

const MONTHS_PER_PAGE = 2;
const EARLIER_SALE_COUNT = 4;
const ON_DEMAND_OPTIONS = { refetchOnWindowFocus: false, refetchOnReconnect: false };

/** Lists the auction's `sales` in USDA's archive for the last two months. `loadMore` retries or adds two more. */
export function useArchivedSales(auction) {
  const { marketSource } = useServices();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const queries = useQueries({
    queries: listRecentMonths(useToday(), monthCount).flatMap((month) =>
      auction.reports.map((report) => ({
        queryKey: ['saleArchive', report.id, month],
        queryFn: () => marketSource.fetchArchivedSales(auction.id, report.id, month),
        staleTime: AUCTION_MAX_AGE_MS,
        ...ON_DEMAND_OPTIONS,
      })),
    ),
  });
  const failedQueries = queries.filter((query) => query.isError);

  function loadMore() {
    if (failedQueries.length === 0) setMonthCount(monthCount + MONTHS_PER_PAGE);
    failedQueries.forEach((query) => query.refetch());
  }

  return {
    sales: queries.flatMap((query) => query.data ?? []),
    isFetching: queries.some((query) => query.isFetching),
    hasFailed: failedQueries.length > 0,
    hasMore: failedQueries.length > 0 || monthCount < SALE_RETENTION_MONTHS,
    loadMore,
  };
}

function getDownloadStatus({ data, error }) {
  if (error) return error instanceof UnreachableError ? 'offline' : 'unavailable';
  return data ? 'ready' : 'loading';
}

/** Downloads and stores `archivedSale`, and returns a source for SourceState whose data is the sale. */
export function useSaleDownload(auction, archivedSale) {
  const { marketSource } = useServices();
  const query = useQuery({
    queryKey: ['saleDownload', archivedSale.id],
    async queryFn() {
      const sale = await marketSource.downloadArchivedSale(archivedSale);
      // The auction's card may now have a previous sale to compare with.
      auction.source.refresh();
      return sale;
    },
    gcTime: 0,
    ...ON_DEMAND_OPTIONS,
  });
  return {
    data: query.data ?? null,
    status: getDownloadStatus(query),
    isFetching: query.isFetching,
    refresh: () => query.refetch(),
  };
}

/** The action that stores the next few earlier sales of each of `auctions`. */
export function useEarlierSales(auctions) {
  const { marketSource } = useServices();
  const { runAction, ...actionState } = useAction('USDA’s archive did not send every sale. Try again later.');

  async function downloadSales() {
    const results = await Promise.allSettled(
      auctions.map((auction) => marketSource.downloadEarlierSales(auction, EARLIER_SALE_COUNT)),
    );
    await Promise.all(auctions.map((auction) => auction.source.refresh()));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    if (results.every((result) => result.value === 0))
      throw new UserFacingError('USDA’s archive lists no more sales.');
  }

  return { loadEarlierSales: () => runAction(downloadSales), ...actionState };
}
