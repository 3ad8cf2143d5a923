import { calculateOffer } from '../../../src/domain/offer';
import { OFFER_INPUTS } from '../../fixtures/calculatorInputs';

function calculateWithoutShrink(basePricePerCwt, baseWeightLb, slidePerCwt, scaleWeightLb, isTwoWaySlide) {
  const inputs = { basePricePerCwt, baseWeightLb, slidePerCwt, scaleWeightLb, isTwoWaySlide };
  return calculateOffer({ ...OFFER_INPUTS, shrinkPct: 0, ...inputs });
}

test('$250 at 500 lb with a $15 slide pays $235/cwt and $1,410 a head at 600 lb', () => {
  expect(calculateWithoutShrink(250, 500, 15, 600)).toMatchObject({ pricePerCwt: 235, netPerHeadUsd: 1410 });
});

test('$75 at 735 lb with a $5 two-way slide pays $77.45/cwt at 686 lb', () => {
  expect(calculateWithoutShrink(75, 735, 5, 686, true).pricePerCwt).toBeCloseTo(77.45);
});

test('$95.50 at 575 lb with an $8 slide pays $93.66/cwt at 598 lb', () => {
  expect(calculateWithoutShrink(95.5, 575, 8, 598).pricePerCwt).toBeCloseTo(93.66);
});

test('a one-way slide never raises the price', () => {
  expect(calculateWithoutShrink(75, 735, 5, 686, false).pricePerCwt).toBe(75);
});

test('shrink comes off before the slide applies', () => {
  expect(calculateOffer(OFFER_INPUTS)).toMatchObject({
    payWeightLb: 588,
    pricePerCwt: expect.closeTo(398.7),
    netPerHeadUsd: expect.closeTo(2344.36),
  });
});

test('the total is not affected by rounding the price of one head', () => {
  expect(calculateOffer(OFFER_INPUTS).netTotalUsd).toBeCloseTo(234_435.6);
});

test('deductions come off each head', () => {
  expect(calculateOffer({ ...OFFER_INPUTS, deductionsPerHead: 3 }).netTotalUsd).toBeCloseTo(234_135.6);
});

test('an omitted slide, shrink and deduction mean none', () => {
  const inputs = { basePricePerCwt: 400, baseWeightLb: 575, scaleWeightLb: 600, headCount: 2 };
  expect(calculateOffer(inputs).netTotalUsd).toBe(4800);
});
