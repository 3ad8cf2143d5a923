import { compareOfferWithBarn } from '../../../src/domain/calculators/barnComparison';
import { validateInputValues } from '../../../src/domain/calculators/inputValues';
import { getOfferPrefills, OFFER_SCHEMA } from '../../../src/domain/calculators/offerInputs';
import { calculateOffer } from '../../../src/domain/offer';
import { OFFER_INPUTS } from '../../fixtures/calculatorInputs';

const validateOffer = (values) => validateInputValues(OFFER_SCHEMA, { ...OFFER_INPUTS, ...values });

describe('offer validation', () => {
  test.each(['10', '$10', '10.00'])('reads the slide %s as $10/cwt', (slidePerCwt) => {
    expect(validateOffer({ slidePerCwt }).inputs.slidePerCwt).toBe(10);
  });

  test.each(['.10', '0.1', '$.25', '1.00'])(
    'rejects the slide %s, typed in dollars a pound',
    (slidePerCwt) => {
      expect(validateOffer({ slidePerCwt })).toMatchObject({
        inputs: null,
        errors: { slidePerCwt: 'Enter cents: a ten-cent slide is 10, not .10' },
      });
    },
  );

  test.each([
    ['basePricePerCwt', '4.00', 'Enter the price per cwt: $4.00 a lb is 400'],
    ['basePricePerCwt', '2,300', 'Enter the price per cwt, not per head'],
    ['slidePerCwt', '1000', 'Enter 0 to 100 cents'],
    ['shrinkPct', '.02', 'Two percent is 2, not .02'],
    ['shrinkPct', '-2', 'Enter 0 to 15%'],
    ['scaleWeightLb', '60,000', 'Enter 200 to 1,600 lb'],
    ['headCount', '0', 'Enter a whole number, 1 to 10,000'],
    ['headCount', '2.5', 'Enter a whole number, 1 to 10,000'],
    ['deductionsPerHead', 'abc', 'Enter a number, like 1,400 or 4.50'],
  ])('rejects %s of %s', (name, text, expectedMessage) => {
    expect(validateOffer({ [name]: text }).errors).toEqual({ [name]: expectedMessage });
  });

  test.each(['', '0'])('takes %j as no slide, shrink or deductions', (text) => {
    const { inputs } = validateOffer({ slidePerCwt: text, shrinkPct: text, deductionsPerHead: text });
    expect(calculateOffer(inputs).netPerHeadUsd).toBe(2400);
  });
});

describe('getOfferPrefills', () => {
  test('takes the sex, weight and head count of my calves', () => {
    expect(getOfferPrefills({ sex: 'heifer', weightLb: 540, headCount: 80 })).toMatchObject({
      sex: { value: 'heifer' },
      scaleWeightLb: { value: 540, source: 'My calves' },
      headCount: { value: 80, source: 'My calves' },
    });
  });

  test('assumes no weight or head count without them', () => {
    expect(Object.keys(getOfferPrefills(null))).toEqual(['isTwoWaySlide', 'sex']);
  });
});

describe('compareOfferWithBarn', () => {
  test('prices the same pay weight and head count on both sides', () => {
    expect(compareOfferWithBarn(calculateOffer(OFFER_INPUTS), 100, 410)).toMatchObject({
      barnTotalUsd: expect.closeTo(241_080),
      differenceUsd: expect.closeTo(-6644.4),
    });
  });

  test('leaves deductions out, as the barn price does', () => {
    const offer = calculateOffer({ ...OFFER_INPUTS, deductionsPerHead: 25 });
    expect(compareOfferWithBarn(offer, 100, 398.7).differenceUsd).toBeCloseTo(0);
  });
});
