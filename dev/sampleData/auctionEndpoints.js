export const AUCTION_ENDPOINTS = [];
