import * as fc from 'fast-check';
import { calculateBreakEven } from '../../../src/domain/breakEven';
import { BREAK_EVEN_INPUTS } from '../../fixtures/calculatorInputs';

test('550 lb fed to 1,400 lb without interest or death loss is worth $381.85/cwt', () => {
  expect(calculateBreakEven(BREAK_EVEN_INPUTS)).toMatchObject({
    maxPricePerHead: expect.closeTo(2100.18),
    maxPricePerCwt: expect.closeTo(381.85),
  });
});

test('8% interest for 240 days and 1.5% death loss lower it to $355.88/cwt', () => {
  const inputs = { ...BREAK_EVEN_INPUTS, interestRatePct: 8, daysOnFeed: 240, deathLossPct: 1.5 };
  expect(calculateBreakEven(inputs)).toMatchObject({
    maxPricePerHead: expect.closeTo(1957.32),
    maxPricePerCwt: expect.closeTo(355.88),
  });
});

test('costs above revenue give a negative price', () => {
  expect(calculateBreakEven({ ...BREAK_EVEN_INPUTS, fedPricePerCwt: 30 }).maxPricePerHead).toBeLessThan(0);
});

describe('for any rates and days on feed', () => {
  const rates = fc.double({ min: 0, max: 25, noNaN: true });
  const samples = fc.sample(
    fc.record({ interestRatePct: rates, deathLossPct: rates, daysOnFeed: fc.integer({ min: 30, max: 500 }) }),
    { seed: 1, numRuns: 100 },
  );

  test('the interest is that on the purchase price', () => {
    for (const sample of samples) {
      const { maxPricePerHead, interestCost } = calculateBreakEven({ ...BREAK_EVEN_INPUTS, ...sample });
      expect(interestCost).toBeCloseTo(
        (maxPricePerHead * sample.interestRatePct * sample.daysOnFeed) / 36_500,
      );
    }
  });

  test('the breakdown sums to the price', () => {
    for (const sample of samples) {
      const result = calculateBreakEven({ ...BREAK_EVEN_INPUTS, ...sample });
      const totalCost =
        result.deathLossCost + result.feedCost + BREAK_EVEN_INPUTS.nonFeedCostPerHead + result.interestCost;
      expect(result.fedValue - totalCost).toBeCloseTo(result.maxPricePerHead);
    }
  });
});
