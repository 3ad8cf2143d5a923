import { AUCTION_MAX_AGE_MS } from '../../../constants/auctions';
import { listEnabledAuctions } from '../../../domain/auctions/sales';
import { ParseError, UnreachableError } from '../../sourceErrors';
import { fetchReportIfChanged, getLatestReportUrl } from '../publishedReport';
import { createAuctionArchive } from './auctionArchive';
import { parseAuctionReport } from './auctionReport';
import { createSaleStore } from './saleStore';

// Markets home reads only these sales at startup. They cover a month at two sales a week.
const RECENT_SALE_COUNT = 10;

const isSourceError = (error) => error instanceof ParseError || error instanceof UnreachableError;

export function createAuctionSource({ httpClient, cache, clock }) {
  const saleStore = createSaleStore({ cache, clock });

  /** Stores the report's sale if it changed, and resolves to `{ publishedAt, saleDate, checkedAt }`. */
  async function refreshReport(auctionId, reportId, state) {
    const download = await fetchReportIfChanged(
      { httpClient, clock },
      {
        reportId,
        publishedAt: state?.publishedAt,
        parseReport: (bytes) => parseAuctionReport(bytes, reportId),
        getReportDate: (report) => report.saleDate,
      },
    );
    if (!download) return { ...state, checkedAt: clock.now() };

    const { report, publishedAt } = download;
    await saleStore.saveSale({ auctionId, reportId, reportUrl: getLatestReportUrl(reportId), report });
    return { publishedAt, saleDate: report.saleDate, checkedAt: clock.now() };
  }

  /** Rejects only when every report fails, so that one report cannot hide the other's sale. */
  async function loadAuction({ id, reports }, previousData) {
    const hasSales = (await saleStore.readSales(id)).length > 0;
    const previousStates = (hasSales && previousData?.reportStates) || {};
    const results = await Promise.allSettled(
      reports.map((report) => refreshReport(id, report.id, previousStates[report.id])),
    );
    const errors = results.map((result) => result.reason).filter(Boolean);
    const unexpectedError = errors.find((error) => !isSourceError(error));
    if (unexpectedError || errors.length === reports.length) throw unexpectedError ?? errors[0];

    const reportStates = reports.map((report, index) => {
      const { value: state } = results[index];
      return [report.id, { ...(state ?? previousStates[report.id]), hasFailed: !state }];
    });
    return {
      sales: (await saleStore.readSales(id)).slice(0, RECENT_SALE_COUNT),
      reportStates: Object.fromEntries(reportStates),
    };
  }

  /** The resource's data is `{ sales, reportStates }`: the recent sales, and each report's state by its id. */
  function getAuctionResource(auction) {
    return {
      key: `auctions/${auction.id}`,
      maxAgeMs: AUCTION_MAX_AGE_MS,
      load: (previousData) => loadAuction(auction, previousData),
      // A seasonal report answers all year with its last sale, so only the year-round one shows that data is current.
      isPartial: ({ reportStates }) => reportStates[auction.reports[0].id].hasFailed,
    };
  }

  return {
    listAuctionResources: (settings) => listEnabledAuctions(settings).map(getAuctionResource),
    readSales: saleStore.readSales,
    readSaleDetail: saleStore.readSaleDetail,
    subscribeToSales: saleStore.subscribeToSales,
    ...createAuctionArchive({ httpClient, saleStore, clock }),
  };
}
