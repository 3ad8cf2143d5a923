// The rules of single fields. Rules that involve other records are in the change functions.
import { boolean, number, object, string } from 'yup';
import { isDateString } from '../../utils/dates';
import { createNumberSchema } from '../numberSchema';
import { CALF_SEX_LABELS, ROUTE_LABELS, SEX_LABELS } from './records';
import { MAX_TAG_LENGTH } from './tags';

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;
const MAX_WITHDRAWAL_DAYS = 999;
const BIRTH_WEIGHT_MESSAGE = 'Enter 10 to 250 lb';

function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string().trim().max(maxLength, `Use ${maxLength} characters or fewer`).default('');
}

function createChoiceSchema(labels, message) {
  return string().required(message).oneOf(Object.keys(labels), message);
}

function createPastDateSchema(today, futureMessage) {
  return string()
    .test('isDate', 'Choose a date', (date) => !date || isDateString(date))
    .test('isNotFuture', futureMessage, (date) => !date || date <= today);
}

function createWithdrawalDaysSchema() {
  const rangeMessage = `Enter 0 to ${MAX_WITHDRAWAL_DAYS} days`;
  return createNumberSchema()
    .typeError(rangeMessage)
    .integer('Enter whole days')
    .min(0, rangeMessage)
    .max(MAX_WITHDRAWAL_DAYS, rangeMessage);
}

/** The required date of a treatment, calving, sale or death. */
export function createEventDateSchema(today) {
  return createPastDateSchema(today, 'The date cannot be in the future').required('Choose a date');
}

export function createAnimalSchema(today) {
  return object({
    tag: createTextSchema(MAX_TAG_LENGTH).required('Enter a tag'),
    breed: createTextSchema(),
    sex: createChoiceSchema(SEX_LABELS, 'Choose a sex'),
    birthDate: createPastDateSchema(today, 'Date of birth cannot be in the future').nullable().default(null),
    damId: string().nullable().default(null),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  });
}

/** A treatment without its date, so that several products can share one. */
export const productSchema = object({
  product: createTextSchema().required('Enter the product'),
  dose: createNumberSchema()
    .typeError('Enter a number, like 5 or 2.5')
    .required('Enter the dose')
    .moreThan(0, 'Enter a dose above 0')
    .max(1_000_000_000, 'That dose is too large'),
  unit: createTextSchema(20).required('Enter the unit'),
  route: createChoiceSchema(ROUTE_LABELS, 'Choose a route'),
  meatWithdrawalDays: createWithdrawalDaysSchema().required('Enter the days on the label, or 0 for none'),
  milkWithdrawalDays: createWithdrawalDaysSchema().nullable().default(null),
  reason: createTextSchema(),
  administeredBy: createTextSchema(),
  lotNumber: createTextSchema(),
  injectionSite: createTextSchema(),
  veterinarian: createTextSchema(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export function createTreatmentSchema(today) {
  return productSchema.shape({ date: createEventDateSchema(today) });
}

export function createStatusSchema(today) {
  return object({ date: createEventDateSchema(today) });
}

/** `shouldAddCalf` is an instruction to `addCalving`, and is not stored. */
export function createCalvingSchema(today) {
  return object({
    date: createEventDateSchema(today),
    calfTag: createTextSchema(MAX_TAG_LENGTH),
    calfSex: createChoiceSchema(CALF_SEX_LABELS, 'Choose the calf’s sex'),
    isBornDead: boolean().default(false),
    shouldAddCalf: boolean().default(false),
    birthWeightLb: createNumberSchema()
      .typeError(BIRTH_WEIGHT_MESSAGE)
      .min(10, BIRTH_WEIGHT_MESSAGE)
      .max(250, BIRTH_WEIGHT_MESSAGE)
      .nullable()
      .default(null),
    ease: number().required('Choose the calving ease').integer().min(1).max(5),
    sire: createTextSchema(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  });
}
