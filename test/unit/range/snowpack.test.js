import { range } from 'd3-array';
import {
  buildSnowpackCondition,
  buildSnowpackHistory,
  calculateDailyMedians,
  createSeason,
  mergeReadings,
} from '../../../src/domain/range/snowpack';

const WATER_YEAR = 2027;

function buildSeason(fields) {
  return { ...createSeason('1:MT:SNTL'), ...fields };
}

function buildCondition(...seasonFields) {
  return buildSnowpackCondition(seasonFields.map(buildSeason), WATER_YEAR);
}

/** Each year's value is its distance from 2016. */
function buildYearlyReadings(years, monthDay) {
  return years.map((year) => ({ date: `${year}-${monthDay}`, valueIn: year - 2016, normalIn: null }));
}

describe('calculateDailyMedians', () => {
  test('uses only the ten previous water years', () => {
    const readings = buildYearlyReadings(range(2010, 2027), '10-01');
    expect(calculateDailyMedians(readings, WATER_YEAR)[0]).toBe(4.5);
  });

  test.each([
    [7, 3],
    [6, null],
  ])('a day with %i years has the median %p', (yearCount, expectedIn) => {
    const readings = buildYearlyReadings(range(2016, 2016 + yearCount), '10-01');
    expect(calculateDailyMedians(readings, WATER_YEAR)[0]).toBe(expectedIn);
  });

  test('February 29 takes the median of February 28', () => {
    const mediansIn = calculateDailyMedians(buildYearlyReadings(range(2018, 2028), '02-28'), 2028);
    expect(mediansIn.slice(150, 153)).toEqual([6.5, 6.5, null]);
  });
});

describe('mergeReadings', () => {
  test('replaces corrected days and keeps the others', () => {
    const readings = [{ date: '2026-10-02', valueIn: 5, normalIn: null }];
    expect(mergeReadings(buildSeason({ valuesIn: [1, 2] }), readings, WATER_YEAR).valuesIn).toEqual([1, 5]);
  });

  test('leaves a missing day null', () => {
    const readings = [{ date: '2026-10-02', valueIn: 0, normalIn: null }];
    expect(mergeReadings(buildSeason(), readings, WATER_YEAR).valuesIn).toEqual([null, 0]);
  });
});

describe('buildSnowpackCondition', () => {
  test('divides the sum of values by the sum of medians', () => {
    const condition = buildCondition({ valuesIn: [2], mediansIn: [1] }, { valuesIn: [4], mediansIn: [9] });
    expect(condition).toMatchObject({ value: 60, asOf: '2026-10-01', baseline: '10-year', source: 'NRCS' });
  });

  test('leaves out a station that has no median', () => {
    expect(
      buildCondition({ valuesIn: [2], mediansIn: [4] }, { valuesIn: [30], mediansIn: [null] }).value,
    ).toBe(50);
  });

  test('uses the 1991-2020 baseline for every station until each has its ten years', () => {
    const condition = buildCondition(
      { valuesIn: [2], normalsIn: [4], mediansIn: [2] },
      { valuesIn: [2], normalsIn: [4] },
    );
    expect(condition).toMatchObject({ value: 50, baseline: '1991–2020' });
  });

  test('waits for over half of the stations to report a date', () => {
    expect(buildCondition({ valuesIn: [1, 2] }, { valuesIn: [1] }, { valuesIn: [1] }).asOf).toBe(
      '2026-10-01',
    );
  });

  test('does not wait for one lagging station among three', () => {
    expect(buildCondition({ valuesIn: [1, 2] }, { valuesIn: [1, 2] }, { valuesIn: [1] }).asOf).toBe(
      '2026-10-02',
    );
  });

  test('ignores stations that have been silent for over a week', () => {
    expect(buildCondition({ valuesIn: Array(9).fill(1) }, { valuesIn: [1] }).asOf).toBe('2026-10-09');
  });

  test.each([
    [0.49, null],
    [0.5, 200],
  ])('a median of %p in gives the percentage %p', (medianIn, expectedValue) => {
    expect(buildCondition({ valuesIn: [1], mediansIn: [medianIn] })).toMatchObject({
      value: expectedValue,
      valueIn: 1,
    });
  });

  test('has no value or date when no station has reported', () => {
    expect(buildCondition({})).toMatchObject({ value: null, asOf: null });
  });
});

test('the history has a gap on a day that one station missed', () => {
  const condition = buildCondition({ valuesIn: [1, 2, 3] }, { valuesIn: [3, null, 5] });
  expect(buildSnowpackHistory(condition).valuesIn).toEqual([2, null, 4]);
});
