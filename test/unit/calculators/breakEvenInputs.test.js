import { calculateBreakEven } from '../../../src/domain/breakEven';
import {
  BREAK_EVEN_SCHEMA,
  getBreakEvenSettingsChanges,
} from '../../../src/domain/calculators/breakEvenInputs';
import { getFeedingPrefills, getQuotePrefill } from '../../../src/domain/calculators/breakEvenPrefills';
import { describeDailyGain } from '../../../src/domain/calculators/dailyGain';
import {
  castInputValues,
  formatInputNumber,
  validateInputValues,
} from '../../../src/domain/calculators/inputValues';
import { buildPriceSensitivity } from '../../../src/domain/calculators/priceSensitivity';
import { BREAK_EVEN_INPUTS } from '../../fixtures/calculatorInputs';

const validateBreakEven = (values) =>
  validateInputValues(BREAK_EVEN_SCHEMA, { ...BREAK_EVEN_INPUTS, ...values });

describe('break-even validation', () => {
  test('accepts "1,400" and "$190"', () => {
    expect(validateBreakEven({ finishWeightLb: '1,400', fedPricePerCwt: '$190' }).inputs).toEqual(
      BREAK_EVEN_INPUTS,
    );
  });

  test('accepts the ends of each range', () => {
    const values = {
      placementWeightLb: '200',
      finishWeightLb: '1600',
      interestRatePct: '25',
      deathLossPct: '0',
    };
    expect(validateBreakEven(values).errors).toEqual({});
  });

  test.each([
    ['placementWeightLb', '199', 'Enter 200 to 1,600 lb'],
    ['finishWeightLb', '1601', 'Enter 200 to 1,600 lb'],
    ['finishWeightLb', '550', 'Must be more than the placement weight'],
    ['fedPricePerCwt', '0', 'Enter a price above 0'],
    ['cornPricePerBushel', '450', 'Enter 50 $/bu or less'],
    ['cornPricePerBushel', '4,5', 'Enter a number, like 1,400 or 4.50'],
    ['interestRatePct', '25.1', 'Enter 0 to 25%'],
    ['deathLossPct', '', 'Enter 0 to 25%'],
    ['daysOnFeed', '150.5', 'Enter whole days'],
  ])('rejects %s of %j', (name, text, expectedMessage) => {
    const { errors, inputs } = validateBreakEven({ [name]: text });
    expect({ errors, inputs }).toEqual({ errors: { [name]: expectedMessage }, inputs: null });
  });
});

describe('saved inputs', () => {
  const settings = { breakEvenInputs: { placementWeightLb: 800 }, daysOnFeed: 150 };

  test('blank and non-numeric text is not saved', () => {
    const values = { placementWeightLb: '550', finishWeightLb: '', fedPricePerCwt: 'x' };
    expect(castInputValues(BREAK_EVEN_SCHEMA, values)).toEqual({ placementWeightLb: 550 });
  });

  test('days on feed go to the shared setting', () => {
    expect(getBreakEvenSettingsChanges({ daysOnFeed: 240, deathLossPct: 1 }, settings, false)).toEqual({
      daysOnFeed: 240,
      breakEvenInputs: { deathLossPct: 1 },
    });
  });

  test('invalid days on feed leave the shared setting alone', () => {
    expect(getBreakEvenSettingsChanges({ daysOnFeed: 2 }, settings, false)).toEqual({ breakEvenInputs: {} });
  });

  test('a break-even opened from an offer keeps the saved weight and days', () => {
    const typedValues = { placementWeightLb: 588, daysOnFeed: 254, deathLossPct: 1 };
    expect(getBreakEvenSettingsChanges(typedValues, settings, true)).toEqual({
      breakEvenInputs: { placementWeightLb: 800, deathLossPct: 1 },
    });
  });

  test.each([
    [1400, 0, '1,400'],
    [4.5, 2, '4.50'],
    [4.3125, 2, '4.3125'],
  ])('%d is shown again without rounding', (value, fractionDigits, expectedText) => {
    expect(formatInputNumber(value, fractionDigits)).toBe(expectedText);
  });
});

describe('prefills', () => {
  test('an offer’s days on feed follow the typed finish weight at 3.0 lb a day', () => {
    const prefills = getFeedingPrefills({ typedValues: { finishWeightLb: 1400 }, offerWeightLb: 588 });
    expect(prefills).toMatchObject({ placementWeightLb: { value: 588 }, daysOnFeed: { value: 271 } });
  });

  test('an offer above the finish weight has no days on feed', () => {
    expect(getFeedingPrefills({ typedValues: {}, offerWeightLb: 1400 }).daysOnFeed).toBeNull();
  });

  test('a quote names its source, month and date', () => {
    const quote = { commodity: 'LE', contractMonth: '2027-03', last: 236.447, quoteTime: '2026-10-21' };
    expect(getQuotePrefill({ quote }, '2026-10-22')).toEqual({
      value: 236.45,
      source: 'USDA expected price, Mar 2027, as of Oct 21',
    });
  });
});

describe('describeDailyGain', () => {
  test('suggests the days for 3.0 lb a day above 4.5 lb', () => {
    expect(describeDailyGain(BREAK_EVEN_INPUTS)).toEqual({
      dailyGainLb: expect.closeTo(5.67),
      suggestedDaysOnFeed: 283,
    });
  });

  test('suggests nothing at 4.5 lb', () => {
    expect(describeDailyGain({ ...BREAK_EVEN_INPUTS, finishWeightLb: 1225 }).suggestedDaysOnFeed).toBeNull();
  });

  test('is null without a weight', () => {
    expect(describeDailyGain({ finishWeightLb: 1400, daysOnFeed: 150 })).toBeNull();
  });
});

describe('buildPriceSensitivity', () => {
  test('has the result of the inputs at its center', () => {
    const { rows } = buildPriceSensitivity(BREAK_EVEN_INPUTS);
    expect(rows[2].maxPricesPerCwt[1]).toBe(calculateBreakEven(BREAK_EVEN_INPUTS).maxPricePerCwt);
  });

  test('leaves out prices of zero or less', () => {
    expect(buildPriceSensitivity({ ...BREAK_EVEN_INPUTS, cornPricePerBushel: 0.5 }).cornPrices).toEqual([
      0.5, 1,
    ]);
  });
});
