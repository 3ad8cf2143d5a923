export const SIGNAL_PARSERS = {};
