// Any other NWS coverage word, such as "definite", leaves the name of the weather alone.
const COVERAGE_WORDINGS = new Map([
  ['likely', (name) => `${name} likely`],
  ['numerous', (name) => `${name} likely`],
  ['areas', (name) => `areas of ${name}`],
  ['chance', (name) => `chance of ${name}`],
  ['scattered', (name) => `scattered ${name}`],
  ['patchy', (name) => `patchy ${name}`],
  ['slight_chance', (name) => `slight chance of ${name}`],
  ['isolated', (name) => `isolated ${name}`],
]);
const MAX_CONDITION_COUNT = 2;

function describeSkyCover(skyCoverPct) {
  if (skyCoverPct === null) return '';
  if (skyCoverPct <= 5) return 'Clear';
  if (skyCoverPct <= 25) return 'Mostly clear';
  if (skyCoverPct <= 50) return 'Partly cloudy';
  return skyCoverPct <= 87 ? 'Mostly cloudy' : 'Cloudy';
}

function describeCondition({ coverage, weather }) {
  const name = weather.replaceAll('_', ' ');
  return COVERAGE_WORDINGS.get(coverage)?.(name) ?? name;
}

/** Words one value of the grid's `weather` layer ("Snow likely"), or the sky cover when it names nothing. */
export function describeHour(conditions, skyCoverPct) {
  const text = (conditions ?? [])
    .filter((condition) => typeof condition?.weather === 'string')
    .slice(0, MAX_CONDITION_COUNT)
    .map(describeCondition)
    .join(', ');
  return text ? text[0].toUpperCase() + text.slice(1) : describeSkyCover(skyCoverPct);
}
