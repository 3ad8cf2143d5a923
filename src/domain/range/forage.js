// A "period" is `{ date, year, periodIndex, poundsPerAcre }`: the growth in the 16 days that end on `date`.
import { cumsum, groups, median, range } from 'd3-array';
import { addDaysToDate } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';

export const PERIOD_DAYS = 16;
const PERIODS_PER_YEAR = 23;
const FIRST_BASELINE_YEAR = 2000;
const SEASON_START = '05-15';
const SEASON_END = '10-31';

/** Returns the year to score on `today`. Growth before mid-May is too small to rank. */
export function getForageYear(today) {
  const year = Number(today.slice(0, 4));
  return today.slice(5) >= SEASON_START ? year : year - 1;
}

export function isSeasonFinished(year, today) {
  return today > `${year}-${SEASON_END}`;
}

export function getPeriodEndDate(year, periodIndex) {
  if (periodIndex === PERIODS_PER_YEAR - 1) return `${year}-12-31`;
  return addDaysToDate(`${year}-01-01`, (periodIndex + 1) * PERIOD_DAYS - 1);
}

/** Returns each year's running totals, which stop before its first missing period. */
function buildSeasons(periods) {
  return groups(periods, (period) => period.year)
    .map(([year, yearPeriods]) => {
      const leadingPeriods = yearPeriods.filter((period, index) => period.periodIndex === index);
      const totals = [...cumsum(leadingPeriods, (period) => period.poundsPerAcre)];
      return { year, asOf: leadingPeriods.at(-1)?.date, totals };
    })
    .filter((season) => season.totals.length > 0);
}

/**
 * Scores the latest season up to `maxYear`. `value` is the percentage of the other complete years since 2000
 * that had grown less by the same period. `periods` must be in ascending order. Returns null without such years.
 */
export function buildForageCondition(periods, maxYear) {
  const seasons = buildSeasons(periods).filter(({ year }) => year >= FIRST_BASELINE_YEAR && year <= maxYear);
  const season = seasons.at(-1);
  const baselineSeasons = seasons.slice(0, -1).filter(({ totals }) => totals.length === PERIODS_PER_YEAR);
  if (baselineSeasons.length === 0) return null;

  const lastIndex = season.totals.length - 1;
  const poundsPerAcre = season.totals[lastIndex];
  const lowerYearCount = baselineSeasons.filter(({ totals }) => totals[lastIndex] < poundsPerAcre).length;
  return {
    metric: 'forage',
    value: (lowerYearCount / baselineSeasons.length) * 100,
    asOf: season.asOf,
    source: 'USDA',
    year: season.year,
    poundsPerAcre: roundTo(poundsPerAcre, 2),
    lowerYearCount,
    baselineYearCount: baselineSeasons.length,
    totals: season.totals.map(Math.round),
    medianTotals: range(PERIODS_PER_YEAR).map((index) =>
      Math.round(median(baselineSeasons, ({ totals }) => totals[index])),
    ),
    years: [...baselineSeasons, season].map(({ year, totals }) => ({
      year,
      poundsPerAcre: Math.round(totals[lastIndex]),
    })),
  };
}
