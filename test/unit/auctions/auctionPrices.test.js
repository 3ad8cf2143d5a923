import { getHeadline } from '../../../src/domain/auctions/headline';
import { findLatestPrice } from '../../../src/domain/auctions/latestPrice';
import { calculateCalfValue, MY_CALVES_SCHEMA } from '../../../src/domain/auctions/myCalves';
import {
  buildPricePoints,
  calculateValueOfGain,
  listBucketPrices,
} from '../../../src/domain/auctions/priceHistory';
import { buildWeightBuckets, getBucketEnd } from '../../../src/domain/auctions/weightBuckets';
import { buildBucket, buildSale } from '../../fixtures/auctionSales';

const MY_CALVES = { sex: 'steer', weightLb: 575, headCount: 120 };
const buildBarn = (id, ...sales) => ({ id, name: id, isSummary: false, sales });
const buildSummary = (...sales) => ({ ...buildBarn('summary', ...sales), isSummary: true });

describe('buildWeightBuckets', () => {
  const buildLot = (head, avgWeightLb, avgPrice) => ({
    category: 'feeder',
    class: 'steer',
    head,
    avgWeightLb,
    avgPrice,
    priceLow: avgPrice - 5,
    priceHigh: avgPrice + 5,
  });

  test('weights the average by head and spans the range of the lots', () => {
    expect(buildWeightBuckets([buildLot(10, 520, 300), buildLot(30, 540, 280)])).toMatchObject([
      { head: 40, weightedAvg: 285, priceLow: 275, priceHigh: 305 },
    ]);
  });

  test('starts a bucket at each multiple of 50 lb', () => {
    const buckets = buildWeightBuckets([buildLot(1, 550, 300), buildLot(1, 549, 300)]);
    expect(buckets.map(({ bucketLowLb }) => bucketLowLb)).toEqual([500, 550]);
  });
});

test.each([
  [564, 'light'],
  [565, null],
  [584, null],
  [585, 'heavy'],
])('%i lb is at the bucket end %s', (weightLb, expected) => {
  expect(getBucketEnd(weightLb)).toBe(expected);
});

describe('getHeadline', () => {
  const getSalesHeadline = (sales, myCalves = null) => getHeadline({ sales }, myCalves);

  test('is null without a sale', () => {
    expect(getSalesHeadline([])).toBeNull();
  });

  test('defaults to 550 lb steers', () => {
    const sale = buildSale('2026-10-21', { bucketLowLb: 500, head: 900 }, {});
    expect(getSalesHeadline([sale]).bucket.bucketLowLb).toBe(550);
  });

  test('takes the busiest steer calves when 550 lb steers are thin', () => {
    const sale = buildSale('2026-10-21', { head: 3 }, { bucketLowLb: 600 }, { bucketLowLb: 900, head: 500 });
    expect(getSalesHeadline([sale]).bucket.bucketLowLb).toBe(600);
  });

  test('substitutes no other bucket for my calves', () => {
    const sale = buildSale('2026-10-21', { class: 'heifer' });
    expect(getSalesHeadline([sale], MY_CALVES)).toMatchObject({ bucket: null, change: null });
  });

  test.each([
    ['2026-10-19', { sale: { saleDate: '2026-10-19' }, bucket: { weightedAvg: 400 } }],
    ['2026-10-14', { sale: { saleDate: '2026-10-22' }, bucket: null }],
  ])('falls back to a sale of my calves on %s only within the sale week', (saleDate, expected) => {
    const sales = [buildSale('2026-10-22', { class: 'heifer' }), buildSale(saleDate, {})];
    expect(getSalesHeadline(sales, MY_CALVES)).toMatchObject(expected);
  });

  test('compares with the last sale that had the same bucket', () => {
    const sales = [
      buildSale('2026-10-21', { weightedAvg: 406.35 }),
      buildSale('2026-10-16', { class: 'heifer' }),
      buildSale('2026-10-14', {}),
    ];
    expect(getSalesHeadline(sales)).toMatchObject({ change: 6.35, previous: { saleDate: '2026-10-14' } });
  });

  test('does not compare with a sale from another season', () => {
    expect(getSalesHeadline([buildSale('2026-10-21', {}), buildSale('2026-02-27', {})]).change).toBeNull();
  });
});

describe('findLatestPrice', () => {
  const findPrice = (...auctions) => findLatestPrice(auctions, { cattleClass: 'steer', weightLb: 575 });

  test('takes the newest sale that has the bucket', () => {
    const barns = [
      buildBarn('A', buildSale('2026-10-19', {})),
      buildBarn('B', buildSale('2026-10-22', { class: 'heifer' }), buildSale('2026-10-20', {})),
    ];
    expect(findPrice(...barns)).toMatchObject({ auctionId: 'B', saleDate: '2026-10-20' });
  });

  test('prefers a bucket that is not thin to a newer thin one', () => {
    const barns = [
      buildBarn('A', buildSale('2026-10-21', { head: 13 })),
      buildBarn('B', buildSale('2026-10-19', {})),
    ];
    expect(findPrice(...barns).auctionId).toBe('B');
  });

  test('prefers a default barn to a newer sale at an added barn', () => {
    const defaultBarn = { ...buildBarn('A', buildSale('2026-10-19', {})), isDefault: true };
    expect(findPrice(buildBarn('riverton', buildSale('2026-10-20', {})), defaultBarn).auctionId).toBe('A');
  });

  test('prefers a barn to a newer summary', () => {
    expect(
      findPrice(buildSummary(buildSale('2026-10-17', {})), buildBarn('A', buildSale('2026-10-14', {})))
        .auctionId,
    ).toBe('A');
  });

  test('uses a summary when no barn has the bucket', () => {
    expect(
      findPrice(buildBarn('A', buildSale('2026-10-21')), buildSummary(buildSale('2026-10-17', {}))).isSummary,
    ).toBe(true);
  });

  test('ignores a sale from before the latest week', () => {
    expect(findPrice(buildBarn('A', buildSale('2026-10-21'), buildSale('2026-02-27', {})))).toBeNull();
  });

  test.each([
    [19, true],
    [20, false],
  ])('marks %i head as thin: %s', (head, isThin) => {
    expect(findPrice(buildBarn('A', buildSale('2026-10-21', { head }))).isThin).toBe(isThin);
  });
});

describe('my calves', () => {
  test('are valued at their own weight', () => {
    const auctions = [buildBarn('A', buildSale('2026-10-21', { weightedAvg: 428.1 }))];
    expect(calculateCalfValue(auctions, MY_CALVES)).toMatchObject({
      perHeadUsd: 2461.58,
      totalUsd: 295389.6,
    });
  });

  test.each([{ weightLb: '' }, { weightLb: '57' }, { headCount: '0' }, { headCount: '1.5' }, { sex: 'cow' }])(
    'cannot be %j',
    (values) => {
      expect(MY_CALVES_SCHEMA.isValidSync({ ...MY_CALVES, ...values })).toBe(false);
    },
  );
});

describe('price history', () => {
  const listChartValues = (...sales) =>
    buildPricePoints(listBucketPrices(sales, buildBucket())).map(({ y }) => y);

  test('has no point for a sale without the bucket', () => {
    expect(
      listChartValues(
        buildSale('2026-10-21', { weightedAvg: 410 }),
        buildSale('2026-10-14'),
        buildSale('2026-10-07', {}),
      ),
    ).toEqual([400, 410]);
  });

  test('breaks the line across a long gap', () => {
    expect(listChartValues(buildSale('2026-10-21', {}), buildSale('2026-02-27', {}))).toEqual([
      400,
      null,
      400,
    ]);
  });

  test.each([
    [380, 75],
    [360, -50],
  ])('values 50 lb of gain from $400 to $%i at $%i a head', (weightedAvg, perHeadUsd) => {
    const sale = buildSale('2026-10-21', {}, { bucketLowLb: 600, weightedAvg });
    expect(calculateValueOfGain(sale, buildBucket())).toMatchObject({
      perHeadUsd,
      perLbUsd: perHeadUsd / 50,
    });
  });

  test('has no value of gain without the next bucket', () => {
    expect(calculateValueOfGain(buildSale('2026-10-21', {}, { bucketLowLb: 650 }), buildBucket())).toBeNull();
  });
});
