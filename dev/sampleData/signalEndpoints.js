export const SIGNAL_ENDPOINTS = [];
