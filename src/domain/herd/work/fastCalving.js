import { greatest } from 'd3-array';
import { string } from 'yup';
import { countDaysBetween } from '../../../utils/dates';
import { UserFacingError } from '../../errors';
import { deleteAnimal } from '../animalChanges';
import { addCalving, deleteCalving } from '../calvingChanges';
import { listCalvings } from '../calvingHistory';
import { chainChanges, getAnimal, reviseAnimal } from '../changes';
import { isActive, isFemale } from '../records';
import { createCalvingSchema } from '../schemas';
import { suggestCalfTag } from '../tags';

// Gestation is about 283 days, so a cow cannot calve twice within this interval, except with twins.
const MIN_CALVING_INTERVAL_DAYS = 270;

export function createFastCalvingSchema(today) {
  return createCalvingSchema(today).shape({ damTag: string().trim().required('Enter the dam’s tag') });
}

export function isPossibleDam(animal) {
  return isActive(animal) && isFemale(animal);
}

/** Returns the latest calving of `dam` that is too close to `date` for another pregnancy, or undefined. */
export function findNearbyCalving(herd, dam, date) {
  const isNearby = (calving) => Math.abs(countDaysBetween(calving.date, date)) < MIN_CALVING_INTERVAL_DAYS;
  return greatest(listCalvings(herd, dam).filter(isNearby), (calving) => calving.date);
}

/** Returns the tag that the calf gets when `fields` leave it blank, or '' when no calf is added. */
export function getDefaultCalfTag(herd, dam, { date, shouldAddCalf, isBornDead }) {
  return (shouldAddCalf && !isBornDead && suggestCalfTag(herd, dam, date)) || '';
}

/**
 * As `addCalving`, except that a calf added without a tag gets the default one. The change also carries a
 * `receipt` for `undoFastCalving`.
 */
export function addFastCalving(herd, { damId, fields }, context) {
  const dam = getAnimal(herd, damId);
  const calfTag = fields.calfTag || getDefaultCalfTag(herd, dam, fields);
  const change = addCalving(herd, { damId, fields: { ...fields, calfTag } }, context);
  const calving = change.changedAnimals[0].calvings.at(-1);
  return { ...change, receipt: { calving, damTag: dam.tag, damSex: dam.sex } };
}

/** Deletes the calving of the `receipt` with its calf, and makes a first-calf dam a heifer again. */
export function undoFastCalving(herd, { calving, damSex }, context) {
  const { damId, calfId } = calving;
  const calf = herd.get(calfId);
  if (calf && (calf.treatments.length > 0 || calf.photoUri || calf.damId !== damId)) {
    throw new UserFacingError(`${calf.tag} has records of its own now. Delete it on its own page.`);
  }

  function restoreDamSex(currentHerd) {
    const dam = getAnimal(currentHerd, damId);
    return dam.calvings.length > 0 ? {} : { changedAnimals: [reviseAnimal(dam, { sex: damSex }, context)] };
  }

  return chainChanges(herd, [
    (currentHerd) => deleteCalving(currentHerd, { damId, calvingId: calving.id }, context),
    (currentHerd) => (calf ? deleteAnimal(currentHerd, { animalId: calfId }, context) : {}),
    restoreDamSex,
  ]);
}
