import { range } from 'd3-array';
import { summarizeCondition } from '../../../src/domain/range/conditionSummaries';
import { getForageYear } from '../../../src/domain/range/forage';
import { parseForageCondition } from '../../../src/services/range/forageLoader';
import { buildForageResponse } from '../../fixtures/rangeResponses';

const GROWTH_BY_YEAR = { 1999: 1, 2000: 10, 2001: 20, 2002: 30, 2003: 40, 2004: 30 };

/** 2004 has its first ten periods. */
function scoreSeason({ maxYear = 2004, missingPeriod } = {}) {
  const response = buildForageResponse(range(1999, 2005), (year, periodIndex) => {
    const isMissing = missingPeriod?.year === year && missingPeriod.periodIndex === periodIndex;
    return isMissing || (year === 2004 && periodIndex >= 10) ? null : GROWTH_BY_YEAR[year];
  });
  return parseForageCondition(response, maxYear);
}

test('the score is the share of years since 2000 with strictly less growth by the same period', () => {
  expect(scoreSeason()).toMatchObject({
    metric: 'forage',
    value: 50,
    asOf: '2004-06-08',
    poundsPerAcre: 300,
  });
});

test('an incomplete year is not compared', () => {
  expect(scoreSeason({ missingPeriod: { year: 2000, periodIndex: 20 } }).baselineYearCount).toBe(3);
});

test('a period that the scored year lacks is left out of every year', () => {
  const condition = scoreSeason({ missingPeriod: { year: 2004, periodIndex: 5 } });
  expect(condition).toMatchObject({ value: 50, poundsPerAcre: 270, asOf: '2004-06-08' });
});

test('a year with only winter periods is not scored', () => {
  const response = buildForageResponse(range(2000, 2005), (year, periodIndex) =>
    year === 2004 && periodIndex >= 2 ? null : GROWTH_BY_YEAR[year],
  );
  expect(parseForageCondition(response, 2004).year).toBe(2003);
});

test.each([
  [2003, '2003 season'],
  [2004, 'Jun 8, 2004'],
])('in a later winter, the score of %i is dated "%s"', (maxYear, expectedText) => {
  expect(summarizeCondition(scoreSeason({ maxYear }), '2005-01-10').dateText).toBe(expectedText);
});

test('a finished season is not compared with itself', () => {
  expect(scoreSeason({ maxYear: 2003 })).toMatchObject({ year: 2003, value: 100 });
});

test.each([
  ['2027-05-14', 2026],
  ['2027-05-15', 2027],
  ['2027-12-01', 2027],
])('on %s the season scored is %i', (today, expectedYear) => {
  expect(getForageYear(today)).toBe(expectedYear);
});
