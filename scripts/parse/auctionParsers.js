export const AUCTION_PARSERS = {};
