import { range } from 'd3-array';
import {
  buildPrecipitationCondition,
  buildPrecipitationHistory,
} from '../../../src/domain/range/precipitation';
import { addMonthsToMonth } from '../../../src/utils/dates';

/** Every month of 1991-2020 has 2 in, and the other months through `lastMonth` have 1 in. */
function buildSeries(lastMonth) {
  const months = range(40 * 12).map((offset) => addMonthsToMonth('1990-01', offset));
  return new Map(
    months
      .filter((month) => month <= lastMonth)
      .map((month) => [month, month > '1991' && month < '2021' ? 2 : 1]),
  );
}

test('compares October onward with the 1991-2020 mean of the same months', () => {
  expect(buildPrecipitationCondition(buildSeries('2026-12'))).toMatchObject({
    metric: 'wyPrecip',
    value: 50,
    asOf: '2026-12-31',
    totalIn: 3,
    normalIn: 6,
  });
});

test('shows the finished water year until October appears', () => {
  expect(buildPrecipitationCondition(buildSeries('2026-09'))).toMatchObject({
    asOf: '2026-09-30',
    totalIn: 12,
  });
});

test('stops before a missing month instead of counting it as dry', () => {
  const series = buildSeries('2027-01');
  series.delete('2026-12');
  expect(buildPrecipitationCondition(series)).toMatchObject({ value: 50, asOf: '2026-11-30' });
});

test('returns null without the normal years', () => {
  expect(buildPrecipitationCondition(new Map([['2026-10', 1]]))).toBeNull();
});

test('the history continues the normal, but not the total, past the last month', () => {
  const history = buildPrecipitationHistory(buildPrecipitationCondition(buildSeries('2026-11')));
  expect(history.slice(1, 3)).toEqual([
    { month: '2026-11', totalIn: 2, normalIn: 4 },
    { month: '2026-12', totalIn: null, normalIn: 6 },
  ]);
});
