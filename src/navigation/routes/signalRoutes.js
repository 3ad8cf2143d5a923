export const SIGNAL_ROUTES = [];
