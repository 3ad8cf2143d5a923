export const AUCTION_ROUTES = [];
