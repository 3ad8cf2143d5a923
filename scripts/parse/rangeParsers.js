export const RANGE_PARSERS = {};
