import { summarizeCondition } from '../../../src/domain/range/conditionSummaries';
import { buildDroughtCondition, listClassShares } from '../../../src/domain/range/drought';
import { formatFlow, formatPercentile } from '../../../src/domain/range/formatRange';
import { classifyPercentile, classifyPercentOfNormal } from '../../../src/domain/range/levels';
import { buildSnowpackCondition, createSeason } from '../../../src/domain/range/snowpack';

const TODAY = '2026-10-22';

describe('drought', () => {
  test.each([
    [[100, 62, 0, 0, 0], 'D1 Moderate', '62% of county'],
    [[100, 100, 40, 0.02, 0], 'D3 Extreme', '<1% of county'],
    [[0, 0, 0, 0, 0], 'No drought', '100% of county'],
  ])('the areas %j read as %s', (areaPcts, figure, unit) => {
    const condition = buildDroughtCondition([{ date: '2026-10-20', areaPcts }]);
    expect(summarizeCondition(condition, TODAY)).toMatchObject({ figure, unit, dateText: 'Oct 20' });
  });

  test('no weeks is missing data, not "No drought"', () => {
    expect(summarizeCondition(buildDroughtCondition([]), TODAY).absence).toBe(
      'No drought map for this county',
    );
  });

  test('class shares remove the worse classes from each cumulative area', () => {
    expect(listClassShares({ areaPcts: [90, 60, 10, 0, 0] })).toEqual([10, 30, 50, 10, 0, 0]);
  });
});

describe('snowpack', () => {
  function summarizeSeason(fields) {
    return summarizeCondition(
      buildSnowpackCondition([{ ...createSeason('1:MT:SNTL'), ...fields }], 2027),
      TODAY,
    );
  }

  test.each([
    [{ mediansIn: [2] }, 'of 10-year median'],
    [{ normalsIn: [2] }, 'of 1991–2020 median'],
  ])('names the baseline in use for %j', (fields, unit) => {
    expect(summarizeSeason({ valuesIn: [1], ...fields })).toMatchObject({ figure: '50%', unit });
  });

  test('shows inches only out of season', () => {
    expect(summarizeSeason({ valuesIn: [0.3], mediansIn: [0] })).toMatchObject({
      figure: '0.3 in',
      meaning: 'Out of season',
    });
  });

  test('says when the stations have not reported', () => {
    expect(summarizeSeason({}).absence).toBe('Snow stations not reporting');
  });
});

test('precipitation names a finished water year', () => {
  const condition = {
    metric: 'wyPrecip',
    value: 90,
    asOf: '2026-09-30',
    totalIn: 9,
    normalIn: 10,
    months: [],
  };
  expect(summarizeCondition(condition, TODAY).unit).toBe('of normal, 2026 water year');
});

test.each([
  [9.4, null, 'muchBelow'],
  [10, 'below', 'muchBelow'],
  [10, null, 'below'],
  [24.4, null, 'below'],
  [24.5, null, 'normal'],
  [75, null, 'normal'],
  [76, null, 'above'],
  [90, null, 'above'],
  [90, 'above', 'muchAbove'],
])('the percentile %p with the bound %p is %s', (percentile, bound, expectedLevel) => {
  expect(classifyPercentile(percentile, bound)).toBe(expectedLevel);
});

test.each([
  [69, 'muchBelow'],
  [89, 'below'],
  [110, 'normal'],
  [130, 'above'],
  [131, 'muchAbove'],
])('%i percent of normal is %s', (percent, expectedLevel) => {
  expect(classifyPercentOfNormal(percent)).toBe(expectedLevel);
});

test.each([
  [12, null, '12th'],
  [21, null, '21st'],
  [42.6, null, '43rd'],
  [5, 'below', '<5th'],
])('the percentile %p with the bound %p reads %s', (percentile, bound, expectedText) => {
  expect(formatPercentile(percentile, bound)).toBe(expectedText);
});

test('a trickle does not read as zero flow', () => {
  expect(formatFlow(0.02)).toBe('<0.1 cfs');
});
