import { assert, double, property } from 'fast-check';
import { buildStreamflowCondition, calculatePercentile } from '../../../src/domain/range/streamflow';

function buildThresholds(flowsByPercentile) {
  return Object.entries(flowsByPercentile).map(([percentile, flowCfs]) => ({
    percentile: Number(percentile),
    flowCfs,
  }));
}

const THRESHOLDS = buildThresholds({ 10: 100, 25: 200, 50: 300, 75: 500, 90: 900 });

describe('calculatePercentile', () => {
  test.each([
    [400, { percentile: 62.5, bound: null }],
    [200, { percentile: 25, bound: null }],
    [99, { percentile: 10, bound: 'below' }],
    [901, { percentile: 90, bound: 'above' }],
  ])('ranks %i cfs as %j', (flowCfs, expected) => {
    expect(calculatePercentile(flowCfs, THRESHOLDS)).toEqual(expected);
  });

  test('zero flow is normal on a creek that is usually dry', () => {
    expect(calculatePercentile(0, buildThresholds({ 5: 0, 25: 0, 75: 0, 90: 2 })).percentile).toBe(40);
  });

  test('more flow never ranks lower', () => {
    const flow = double({ min: 0, max: 1000, noNaN: true });
    const rankFlow = (flowCfs) => calculatePercentile(flowCfs, THRESHOLDS).percentile;
    assert(
      property(flow, flow, (flowCfs, extraCfs) => rankFlow(flowCfs + extraCfs) >= rankFlow(flowCfs) - 1e-9),
      { seed: 1 },
    );
  });
});

describe('buildStreamflowCondition', () => {
  function buildCondition({ date, today, monthDay = date.slice(5), yearCount = 10 }) {
    return buildStreamflowCondition({
      gauge: { id: 'USGS-1', name: 'Creek' },
      readings: [
        { date, flowCfs: 300 },
        { date: today, flowCfs: null },
      ],
      normalsByMonthDay: new Map([[monthDay, { yearCount, thresholds: THRESHOLDS }]]),
      today,
    });
  }

  test('ranks a flow from a week ago when later days are iced', () => {
    expect(buildCondition({ date: '2027-01-03', today: '2027-01-10' })).toMatchObject({
      value: 50,
      asOf: '2027-01-03',
    });
  });

  test('does not rank an older flow', () => {
    expect(buildCondition({ date: '2027-01-02', today: '2027-01-10' })).toMatchObject({
      value: null,
      asOf: null,
    });
  });

  test('gives only the flow with under ten years of record', () => {
    const condition = buildCondition({ date: '2027-01-09', today: '2027-01-10', yearCount: 9 });
    expect(condition).toMatchObject({ value: null, flowCfs: 300 });
  });

  test('ranks February 29 against February 28', () => {
    expect(buildCondition({ date: '2028-02-29', today: '2028-03-01', monthDay: '02-28' }).value).toBe(50);
  });
});
