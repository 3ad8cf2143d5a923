import pLimit from 'p-limit';
import { getSaleId, mergeSale } from '../../../domain/auctions/sales';
import { toDateString } from '../../../utils/dates';
import { createObservable } from '../../observable';

const getHistoryKey = (auctionId) => `auctions/${auctionId}/history`;
const getDetailKey = (saleId) => `auctions/sales/${saleId}`;

/** Accumulates sales: one key for each auction's sales and buckets, and one for each sale's lots and comments. */
export function createSaleStore({ cache, clock }) {
  const enqueue = pLimit(1);
  const lastSavedSale = createObservable(null);

  /** Resolves to the stored sales of an auction, newest first. */
  async function readSales(auctionId) {
    return (await cache.readEntry(getHistoryKey(auctionId)))?.data ?? [];
  }

  /** Resolves to `{ lots, comments }`, or null when they are not stored. */
  async function readSaleDetail(saleId) {
    return (await cache.readEntry(getDetailKey(saleId)))?.data ?? null;
  }

  /** Resolves to the sale of a parsed `report`. Its detail is written first, so a listed sale always has one. */
  function saveSale({ auctionId, reportId, reportUrl, report }) {
    const { lots, comments, ...summary } = report;
    const fields = { auction: auctionId, reportId, reportUrl, fetchedAt: clock.now(), ...summary };
    const sale = { id: getSaleId(fields), ...fields };
    return enqueue(async () => {
      const storedSales = await readSales(auctionId);
      const sales = mergeSale(storedSales, sale, toDateString(clock.now()));
      await cache.writeEntry(getDetailKey(sale.id), { lots, comments });
      await cache.writeEntry(getHistoryKey(auctionId), sales);

      const retainedIds = new Set(sales.map(({ id }) => id));
      const expiredSales = [sale, ...storedSales].filter(({ id }) => !retainedIds.has(id));
      if (expiredSales.length > 0) await cache.removeEntries(expiredSales.map(({ id }) => getDetailKey(id)));
      lastSavedSale.setValue(sale);
      return sale;
    });
  }

  return { readSales, readSaleDetail, saveSale, subscribeToSales: lastSavedSale.subscribe };
}
