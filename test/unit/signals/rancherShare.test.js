import { buildShareMonths, getShareLevel, isIndexFlagged } from '../../../src/domain/signals/rancherShare';
import { buildShareValues } from '../../fixtures/priceSpreadFiles';

const buildValues = (monthCount) =>
  buildShareValues('2026-09', monthCount, (month) => (month === '2026-09' ? 45 : 50));

test.each([
  [41.05, 'NORMAL'],
  [41.04, 'BORDERLINE'],
  [39.96, 'BORDERLINE'],
  [39.94, 'WARNING'],
  [37.95, 'WARNING'],
  [37.94, 'CRITICAL'],
])('a share of %f is %s', (sharePct, expectedLevel) => {
  expect(getShareLevel(sharePct)).toBe(expectedLevel);
});

test.each([
  [99.9, true],
  [99.96, false],
  [100, false],
  [null, false],
])('the flag of index %s is %s', (index, isFlagged) => {
  expect(isIndexFlagged(index)).toBe(isFlagged);
});

describe('buildShareMonths', () => {
  test('averages the 60 prior months, without the month itself', () => {
    expect(buildShareMonths(buildValues(61)).at(-1)).toMatchObject({ sharePct: 45, avg5yPct: 50, index: 90 });
  });

  test('gives no index with 59 prior months', () => {
    expect(buildShareMonths(buildValues(60)).at(-1)).toMatchObject({ avg5yPct: null, index: null });
  });

  test('gives no index when one of the prior months is missing', () => {
    const values = buildValues(120).filter(({ month }) => month !== '2024-01');
    expect(buildShareMonths(values).at(-1).index).toBeNull();
  });

  test('returns the last 60 months', () => {
    const months = buildShareMonths(buildValues(130));
    expect([months.length, months[0].month]).toEqual([60, '2021-10']);
  });
});
