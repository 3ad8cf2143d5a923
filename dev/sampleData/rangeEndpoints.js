export const RANGE_ENDPOINTS = [];
