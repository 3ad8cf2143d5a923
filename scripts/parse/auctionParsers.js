import { parseAuctionReport } from '../../src/services/market/auctions/auctionReport';

export const AUCTION_PARSERS = { auction: (bytes) => parseAuctionReport(bytes) };
