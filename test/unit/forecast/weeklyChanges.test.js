import {
  getAuctionWeeklyChange,
  getCutoutWeeklyChange,
  getFedCashWeeklyChange,
  getQuoteWeeklyChange,
} from '../../../src/domain/forecast/weeklyChanges';

function buildSale(saleDate, weightedAvg, head = 100) {
  return { saleDate, buckets: [{ category: 'feeder', class: 'steer', bucketLowLb: 550, head, weightedAvg }] };
}

describe('getAuctionWeeklyChange', () => {
  test('compares with the sale a week earlier, not the barn’s other sale of the week', () => {
    const sales = [
      buildSale('2026-11-13', 430),
      buildSale('2026-11-11', 440),
      buildSale('2026-11-06', 425.5),
    ];
    expect(getAuctionWeeklyChange({ sales }, null)).toEqual({
      label: '550–599 lb steers',
      price: 430,
      date: '2026-11-13',
      change: 4.5,
      changeSince: '2026-11-06',
    });
  });

  test('has no change when the earlier sale is three weeks old', () => {
    const sales = [buildSale('2026-10-21', 430), buildSale('2026-09-30', 400)];
    expect(getAuctionWeeklyChange({ sales }, null)).toMatchObject({ change: null, changeSince: null });
  });

  test('is null when the latest sale lacks my calves', () => {
    const sales = [buildSale('2026-10-21', 430)];
    expect(getAuctionWeeklyChange({ sales }, { sex: 'heifer', weightLb: 560 })).toBeNull();
  });

  test('labels a thin bucket', () => {
    const sales = [buildSale('2026-10-21', 430, 8)];
    expect(getAuctionWeeklyChange({ sales }, null).label).toBe('550–599 lb steers, thin');
  });
});

test('the cutout compares with a week earlier, not the day before', () => {
  const days = [
    { date: '2026-10-14', choice: 360 },
    { date: '2026-10-20', choice: 370 },
    { date: '2026-10-21', choice: 371.12 },
  ];
  expect(getCutoutWeeklyChange({ days })).toMatchObject({ change: 11.12, changeSince: '2026-10-14' });
});

test('a fed cash week with no trade is skipped, not read as zero', () => {
  const weeks = [
    { weekEnding: '2026-10-04', liveAvg: 236 },
    { weekEnding: '2026-10-11', liveAvg: 238 },
    { weekEnding: '2026-10-18', liveAvg: null },
  ];
  expect(getFedCashWeeklyChange({ weeks })).toMatchObject({ date: '2026-10-11', price: 238, change: 2 });
});

test('fed cash without any week is null', () => {
  expect(getFedCashWeeklyChange({ weeks: [] })).toBeNull();
});

test('a futures quote compares with its own contract month', () => {
  const quote = { commodity: 'ZC', contractMonth: '2026-12', last: 4.55, quoteTime: '2026-10-21' };
  const history = [
    { ...quote, contractMonth: '2027-03', last: 4.9, quoteTime: '2026-10-14' },
    { ...quote, last: 4.5025, quoteTime: '2026-10-14' },
  ];
  expect(getQuoteWeeklyChange({ history }, { quote })).toMatchObject({
    label: 'CBOT futures, Dec 2026',
    change: 0.0475,
  });
});
