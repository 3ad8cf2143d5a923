import * as fc from 'fast-check';
import { HOUR_MS } from '../../src/constants/durations';
import { addDaysToDate, countDaysBetween, isDateString, parseUsDate } from '../../src/utils/dates';
import { formatDate, formatElapsedTime } from '../../src/utils/formatDates';
import { formatNumber, formatUsd } from '../../src/utils/formatNumbers';
import { parseNumber, roundTo } from '../../src/utils/numbers';

describe('numbers', () => {
  test.each([
    ['1,400', 1400],
    ['$190', 190],
    [' 7.5 % ', 7.5],
    ['.25', 0.25],
    ['−110.48', -110.48],
  ])('parses %j', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test.each(['', '4,5', '0,500', '1e3', '1.2.3', '12 5', 'abc'])('does not parse %j', (text) => {
    expect(parseNumber(text)).toBeNaN();
  });

  test('parses every formatted dollar amount back to its value', () => {
    const property = fc.property(fc.nat(1e10), (cents) => {
      expect(parseNumber(formatUsd(cents / 100))).toBe(cents / 100);
    });
    fc.assert(property, { seed: 1 });
  });

  test('rounds a decimal half up despite its binary representation', () => {
    expect(roundTo(1.005, 2)).toBe(1.01);
  });

  test('formats a negative value that rounds to zero without a sign', () => {
    expect(formatNumber(-0.004, 2)).toBe('0.00');
  });
});

describe('dates', () => {
  test('adds days across the autumn clock change', () => {
    expect(addDaysToDate('2026-10-20', 28)).toBe('2026-11-17');
  });

  test('counts the days that were added', () => {
    const property = fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2026-03-08', addDaysToDate('2026-03-08', dayCount))).toBe(dayCount);
    });
    fc.assert(property, { seed: 1 });
  });

  test('rejects a day that does not exist', () => {
    expect([isDateString('2026-02-29'), parseUsDate('2/29/2026')]).toEqual([false, null]);
  });

  test('shows the year only when it is not the current one', () => {
    expect(['2026-03-12', '2025-03-12'].map((date) => formatDate(date, '2026-10-22'))).toEqual([
      'Mar 12',
      'Mar 12, 2025',
    ]);
  });

  test.each([
    [0, 'just now'],
    [0.5, '30 min ago'],
    [6, '6 h ago'],
    [72, '3 days ago'],
  ])('formats an age of %d hours', (hourCount, expected) => {
    expect(formatElapsedTime(0, hourCount * HOUR_MS)).toBe(expected);
  });
});
