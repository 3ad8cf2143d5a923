// A "period" is `{ date, year, periodIndex, poundsPerAcre }`: the growth in the 16 days that end on `date`.
import { cumsum, groups, median, range } from 'd3-array';
import { addDaysToDate } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';

export const PERIOD_DAYS = 16;
const PERIODS_PER_YEAR = 23;
const FIRST_BASELINE_YEAR = 2000;
const SEASON_START = '05-15';
// The period that ends October.
const SEASON_END_PERIOD_INDEX = 18;
// Fewer periods than January to early April hold too little growth to rank.
const MIN_PERIOD_COUNT = 6;

/** Returns the year to score on `today`. Growth before mid-May is too small to rank. */
export function getForageYear(today) {
  const year = Number(today.slice(0, 4));
  return today.slice(5) >= SEASON_START ? year : year - 1;
}

export function isSeasonFinished({ year, asOf }) {
  return asOf >= getPeriodEndDate(year, SEASON_END_PERIOD_INDEX);
}

export function getPeriodEndDate(year, periodIndex) {
  if (periodIndex === PERIODS_PER_YEAR - 1) return `${year}-12-31`;
  return addDaysToDate(`${year}-01-01`, (periodIndex + 1) * PERIOD_DAYS - 1);
}

/** Returns a complete year's running totals without the periods at `excludedIndexes`. */
function buildBaselineSeason([year, yearPeriods], excludedIndexes) {
  const getGrowth = (period) => (excludedIndexes.includes(period.periodIndex) ? 0 : period.poundsPerAcre);
  return { year, totals: [...cumsum(yearPeriods, getGrowth)] };
}

/** Returns the scored year's running totals through its last period, with null for a missing one. */
function buildScoredSeason([year, yearPeriods]) {
  const { date, periodIndex: lastIndex } = yearPeriods.at(-1);
  const totals = Array(lastIndex + 1).fill(null);
  cumsum(yearPeriods, (period) => period.poundsPerAcre).forEach((total, index) => {
    totals[yearPeriods[index].periodIndex] = total;
  });
  return { year, asOf: date, totals };
}

/**
 * Scores the latest season up to `maxYear`. `value` is the percentage of the other complete years since 2000
 * that grew less in the same periods. `periods` must be in ascending order. Returns null without such years.
 */
export function buildForageCondition(periods, maxYear) {
  const yearGroups = groups(periods, (period) => period.year).filter(
    ([year, { length }]) => year >= FIRST_BASELINE_YEAR && year <= maxYear && length >= MIN_PERIOD_COUNT,
  );
  const baselineGroups = yearGroups.slice(0, -1).filter(([, { length }]) => length === PERIODS_PER_YEAR);
  if (baselineGroups.length === 0) return null;

  const season = buildScoredSeason(yearGroups.at(-1));
  const lastIndex = season.totals.length - 1;
  const missingIndexes = range(lastIndex).filter((index) => season.totals[index] === null);
  const baselineSeasons = baselineGroups.map((group) => buildBaselineSeason(group, missingIndexes));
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
    totals: season.totals.map((total) => total && Math.round(total)),
    medianTotals: range(PERIODS_PER_YEAR).map((index) =>
      Math.round(median(baselineSeasons, ({ totals }) => totals[index])),
    ),
    years: [...baselineSeasons, season].map(({ year, totals }) => ({
      year,
      poundsPerAcre: Math.round(totals[lastIndex]),
    })),
  };
}
