// Checks the stored form of records from a backup. The form schemas do not serve here: they depend on today's
// date, may tighten after a backup was made, and are too slow for 60,000 events on a phone.
import { DAY_MS } from '../../../constants/durations';
import { isDateString } from '../../../utils/dates';
import { isPhotoFileName } from '../photoNames';
import { createHerd, EASE_LABELS, isActive, ROUTE_LABELS, SEX_LABELS, STATUS_LABELS } from '../records';
import { indexActiveTags, MAX_TAG_LENGTH } from '../tags';

const MAX_TEXT_LENGTH = 10_000;

export class InvalidRecordError extends Error {}

const allowNull = (isValid) => (value) => value === null || isValid(value);
const matchPattern = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const matchKeyOf = (labels) => (value) => typeof value === 'string' && Object.hasOwn(labels, value);

const isId = matchPattern(/^[^\n]{1,100}$/);
const isText = (value) => typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
const isTag = (value) => isText(value) && value.trim() !== '' && value.length <= MAX_TAG_LENGTH;
const isPositive = (value) => Number.isFinite(value) && value > 0;
const isDayCount = (value) => Number.isInteger(value) && value >= 0;
const isPhotoName = (value) => isId(value) && isPhotoFileName(value) && !value.includes('.thumb');
export const isTimestamp = (value) =>
  isId(value) && isDateString(value.slice(0, 10)) && Date.parse(value) > 0;

const ANIMAL_CHECKS = Object.entries({
  id: isId,
  tag: isTag,
  breed: isText,
  sex: matchKeyOf(SEX_LABELS),
  birthDate: allowNull(isDateString),
  photoUri: allowNull(isPhotoName),
  damId: allowNull(isId),
  notes: isText,
  status: matchKeyOf(STATUS_LABELS),
  statusDate: allowNull(isDateString),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  treatments: Array.isArray,
  calvings: Array.isArray,
  withdrawalOverrides: Array.isArray,
});

const TREATMENT_CHECKS = Object.entries({
  id: isId,
  animalId: (value, _treatment, animal) => value === animal.id,
  date: isDateString,
  product: isText,
  dose: isPositive,
  unit: isText,
  route: matchKeyOf(ROUTE_LABELS),
  meatWithdrawalDays: isDayCount,
  milkWithdrawalDays: allowNull(isDayCount),
  meatClearDate: (value, treatment) => isClearDate(value, treatment.date, treatment.meatWithdrawalDays),
  milkClearDate: (value, treatment) => isClearDate(value, treatment.date, treatment.milkWithdrawalDays),
  reason: isText,
  administeredBy: isText,
  lotNumber: isText,
  injectionSite: isText,
  veterinarian: isText,
  notes: isText,
});

const CALVING_CHECKS = Object.entries({
  id: isId,
  damId: (value, _calving, animal) => value === animal.id,
  date: isDateString,
  calfId: allowNull(isId),
  calfTag: isText,
  calfSex: matchKeyOf(SEX_LABELS),
  isBornDead: (value) => typeof value === 'boolean',
  birthWeightLb: allowNull(isPositive),
  ease: (value) => Number.isInteger(value) && Object.hasOwn(EASE_LABELS, value),
  sire: isText,
  notes: isText,
});

const OVERRIDE_CHECKS = Object.entries({
  saleDate: isDateString,
  meatClearDate: allowNull(isDateString),
  milkClearDate: allowNull(isDateString),
  confirmedAt: isTimestamp,
});

const LOAD_CHECKS = Object.entries({
  id: isId,
  date: isDateString,
  buyer: isText,
  animalIds: (value) => Array.isArray(value) && value.every(isId),
});

/** `Date.parse` reads both dates as UTC, so their difference is a whole number of days. */
function isClearDate(clearDate, date, dayCount) {
  if (dayCount === null) return clearDate === null;
  return isDateString(clearDate) && Date.parse(clearDate) - Date.parse(date) === dayCount * DAY_MS;
}

function assertFields(record, checks, animal) {
  for (const [name, isValid] of checks) {
    if (!isValid(record?.[name], record, animal)) {
      throw new InvalidRecordError(`Field "${name}" of record "${record?.id}" is invalid`);
    }
  }
}

function assertDistinctIds(records) {
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new InvalidRecordError('Two records have the same id');
  }
}

/** Throws InvalidRecordError unless `animal` and all of its events have the stored form. */
export function assertValidAnimal(animal) {
  assertFields(animal, ANIMAL_CHECKS, animal);
  animal.treatments.forEach((treatment) => assertFields(treatment, TREATMENT_CHECKS, animal));
  animal.calvings.forEach((calving) => assertFields(calving, CALVING_CHECKS, animal));
  animal.withdrawalOverrides.forEach((override) => assertFields(override, OVERRIDE_CHECKS, animal));
  assertDistinctIds(animal.treatments);
  assertDistinctIds(animal.calvings);
}

export function assertValidLoad(load) {
  assertFields(load, LOAD_CHECKS);
}

/** Throws InvalidRecordError when valid `animals` share an id or an active tag, or link to a missing one. */
export function assertValidHerd(animals) {
  const herd = createHerd(animals);
  assertDistinctIds(animals);
  if (indexActiveTags(herd).size < animals.filter(isActive).length) {
    throw new InvalidRecordError('Two active animals have the same tag');
  }
  const linkedIds = animals.flatMap(({ damId, calvings }) => [
    damId,
    ...calvings.map(({ calfId }) => calfId),
  ]);
  const missingId = linkedIds.find((id) => id !== null && !herd.has(id));
  if (missingId) throw new InvalidRecordError(`A record links to the missing animal "${missingId}"`);
}
