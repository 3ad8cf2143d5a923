import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './useServices';

const QUERY_SCOPE = 'storedSales';
// Two years of sales are large, so they stay in memory only while a screen shows them.
const STORED_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

function useReloadOnSavedSale() {
  const { marketSource } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => marketSource.subscribeToSales(() => queryClient.invalidateQueries({ queryKey: [QUERY_SCOPE] })),
    [marketSource, queryClient],
  );
}

/** Returns `auctions` from `useAuctions` with all their stored `sales`, and the recent ones until those are read. */
export function useSaleHistory(auctions) {
  const { marketSource } = useServices();
  useReloadOnSavedSale();
  const queries = useQueries({
    queries: auctions.map(({ id }) => ({
      queryKey: [QUERY_SCOPE, 'history', id],
      queryFn: () => marketSource.readSales(id),
      ...STORED_QUERY_OPTIONS,
    })),
  });
  return auctions.map((auction, index) => ({ ...auction, sales: queries[index].data ?? auction.sales }));
}

/** Returns `{ lots, comments }` of a sale, or null until they are read. */
export function useSaleDetail(saleId) {
  const { marketSource } = useServices();
  useReloadOnSavedSale();
  const { data } = useQuery({
    queryKey: [QUERY_SCOPE, 'detail', saleId],
    queryFn: () => marketSource.readSaleDetail(saleId),
    ...STORED_QUERY_OPTIONS,
  });
  return data ?? null;
}
