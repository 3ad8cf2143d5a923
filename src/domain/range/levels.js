const LEVELS = ['muchBelow', 'below', 'normal', 'above', 'muchAbove'];
const TONES = {
  muchBelow: 'danger',
  below: 'warning',
  normal: 'action',
  above: 'action',
  muchAbove: 'action',
};

/** Each metric's LEVELS in a rancher's words. */
const MEANINGS = {
  snowpack: ['Very light snow', 'Light snow', 'Normal snow', 'Good snow', 'Heavy snow'],
  wyPrecip: ['Very dry', 'On the dry side', 'Normal moisture', 'Good moisture', 'Very wet'],
  forage: ['Poor grass year', 'Short grass year', 'Average grass', 'Good grass year', 'Top grass year'],
  streamflow: ['Much below normal', 'Below normal', 'Normal flow', 'Above normal', 'Much above normal'],
};

/** Classifies the whole number that the screen shows, so that the figure and its word always agree. */
function classifyValue(value, [belowFrom, normalFrom, normalThrough, aboveThrough]) {
  const rounded = Math.round(value);
  const passedLimits = [
    rounded >= belowFrom,
    rounded >= normalFrom,
    rounded > normalThrough,
    rounded > aboveThrough,
  ];
  return LEVELS[passedLimits.filter(Boolean).length];
}

/** Applies the USGS classes. `bound` says that the true percentile is 'below' or 'above' the given one. */
export function classifyPercentile(percentile, bound = null) {
  const offset = { below: -1, above: 1 }[bound] ?? 0;
  return classifyValue(percentile + offset, [10, 25, 75, 90]);
}

export function classifyPercentOfNormal(percent) {
  return classifyValue(percent, [70, 90, 110, 130]);
}

export function describeLevel(metric, level) {
  return { meaning: MEANINGS[metric][LEVELS.indexOf(level)], tone: TONES[level] };
}
