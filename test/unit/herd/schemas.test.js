import { toAnimalValues, toCalvingValues, toProductValues } from '../../../src/domain/herd/formValues';
import {
  createAnimalSchema,
  createCalvingSchema,
  createTreatmentSchema,
} from '../../../src/domain/herd/schemas';
import { buildCalvingInput, buildTreatmentInput, TEST_TODAY } from '../../fixtures/herdFixtures';

const createValidator = (createSchema, values) => (changes) =>
  createSchema(TEST_TODAY).validateSync({ ...values, ...changes });
const validateAnimal = createValidator(createAnimalSchema, toAnimalValues({ tag: 'A12', sex: 'cow' }));
const validateCalving = createValidator(createCalvingSchema, toCalvingValues(buildCalvingInput()));
const validateTreatment = createValidator(createTreatmentSchema, {
  date: TEST_TODAY,
  ...toProductValues(buildTreatmentInput()),
});

test.each([
  [{ tag: '  ' }, 'Enter a tag', validateAnimal],
  [{ tag: '1'.repeat(21) }, 'Use 20 characters or fewer', validateAnimal],
  [{ sex: '' }, 'Choose a sex', validateAnimal],
  [{ birthDate: '2026-10-23' }, 'cannot be in the future', validateAnimal],
  [{ meatWithdrawalDays: '' }, 'Enter the days on the label', validateTreatment],
  [{ meatWithdrawalDays: '2.5' }, 'Enter whole days', validateTreatment],
  [{ milkWithdrawalDays: '-1' }, 'Enter 0 to 999 days', validateTreatment],
  [{ dose: '0' }, 'Enter a dose above 0', validateTreatment],
  [{ date: '2026-10-23' }, 'cannot be in the future', validateTreatment],
  [{ date: '2026-02-30' }, 'Choose a date', validateCalving],
  [{ birthWeightLb: '780' }, 'Enter 10 to 250 lb', validateCalving],
])('refuses %j with "%s"', (changes, message, validateValues) => {
  expect(() => validateValues(changes)).toThrow(message);
});

test('a tag is trimmed and keeps its leading zeros', () => {
  expect(validateAnimal({ tag: ' 041 ' }).tag).toBe('041');
});

test('a blank optional number is null, never 0', () => {
  expect(validateTreatment({ milkWithdrawalDays: '' }).milkWithdrawalDays).toBeNull();
  expect(validateCalving({ birthWeightLb: '' }).birthWeightLb).toBeNull();
});
