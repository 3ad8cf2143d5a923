import { ARCHIVE_ORIGIN, SALE_RETENTION_MONTHS } from '../../../constants/auctions';
import { getSaleId, listMissingSales, listRecentMonths, sortSales } from '../../../domain/auctions/sales';
import { toDateString } from '../../../utils/dates';
import { ParseError } from '../../sourceErrors';
import { parseArchiveListing } from './archiveListing';
import { parseAuctionReport } from './auctionReport';

const MAX_UNREADABLE_COUNT = 4;

/** Earlier sales from USDA's archive. Its host often stalls, so no card waits for it and nothing is retried. */
export function createAuctionArchive({ httpClient, saleStore, clock }) {
  /** Resolves to a report's sales in `month`, each `{ id, auction, reportId, saleDate, reportUrl }`. */
  async function fetchArchivedSales(auctionId, reportId, month) {
    const [year, monthNumber] = month.split('-').map(Number);
    const url = `${ARCHIVE_ORIGIN}/get_previous_release/${reportId}?type=month&month=${monthNumber}&year=${year}`;
    return parseArchiveListing(await httpClient.getJson(url)).map((release) => {
      const fields = { auction: auctionId, reportId, ...release };
      return { id: getSaleId(fields), ...fields };
    });
  }

  /** Stores a sale from `fetchArchivedSales`, and resolves to it with its buckets. */
  async function downloadArchivedSale({ auction, reportId, saleDate, reportUrl }) {
    const report = parseAuctionReport(await httpClient.getBytes(reportUrl), reportId);
    if (report.saleDate !== saleDate) {
      throw new ParseError(`Expected the sale of ${saleDate} at ${reportUrl}, found ${report.saleDate}`);
    }
    return saleStore.saveSale({ auctionId: auction, reportId, reportUrl, report });
  }

  async function fetchMissingSales({ id, reports }, month) {
    const listings = await Promise.all(reports.map((report) => fetchArchivedSales(id, report.id, month)));
    return sortSales(listMissingSales(listings.flat(), await saleStore.readSales(id)));
  }

  /**
   * Stores up to `maxSaleCount` of the auction's newest missing sales, and resolves to how many it stored.
   * A few unreadable reports are skipped, so that they do not block the sales before them.
   */
  async function downloadEarlierSales(auction, maxSaleCount) {
    let saleCount = 0;
    let unreadableCount = 0;
    for (const month of listRecentMonths(toDateString(clock.now()), SALE_RETENTION_MONTHS)) {
      for (const sale of await fetchMissingSales(auction, month)) {
        try {
          await downloadArchivedSale(sale);
          saleCount += 1;
        } catch (error) {
          unreadableCount += 1;
          if (!(error instanceof ParseError) || unreadableCount > MAX_UNREADABLE_COUNT) throw error;
        }
        if (saleCount === maxSaleCount) return saleCount;
      }
    }
    return saleCount;
  }

  return { fetchArchivedSales, downloadArchivedSale, downloadEarlierSales };
}
