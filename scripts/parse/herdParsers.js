export const HERD_PARSERS = {};
