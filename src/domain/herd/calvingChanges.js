import { UserFacingError } from '../errors';
import { createAnimal } from './animalChanges';
import { assertConsistentHistory, assertTagsAvailable } from './animalRules';
import { assertDateInHerd, getAnimal, getEvent, replaceEvent, reviseAnimal } from './changes';
import { isFemale } from './records';

function buildCalvingFields(dam, input, previousDate) {
  if (!isFemale(dam)) throw new UserFacingError(`${dam.tag} is a ${dam.sex}, and cannot calve.`);
  if (dam.birthDate && input.date <= dam.birthDate) {
    throw new UserFacingError('The calving date must be after the dam’s date of birth', { field: 'date' });
  }
  if (input.date !== previousDate) assertDateInHerd(dam, input.date);
  return {
    date: input.date,
    calfTag: input.calfTag ?? '',
    calfSex: input.calfSex,
    isBornDead: input.isBornDead ?? false,
    birthWeightLb: input.birthWeightLb ?? null,
    ease: input.ease,
    sire: input.sire ?? '',
    notes: input.notes ?? '',
  };
}

function assertValidCalfTag(herd, calf) {
  if (!calf.tag) throw new UserFacingError('A calf in the herd needs a tag', { field: 'calfTag' });
  assertTagsAvailable(herd, [calf], 'calfTag');
}

/** Returns the calf that `input` asks to add, or null. A calf born dead is never added. */
function createCalf(herd, dam, input, context) {
  if (!input.shouldAddCalf || input.isBornDead) return null;
  const calf = createAnimal(
    { tag: input.calfTag, breed: dam.breed, sex: input.calfSex, birthDate: input.date, damId: dam.id },
    context,
  );
  assertValidCalfTag(herd, calf);
  return calf;
}

/** Carries the edits of a `calving` over to its calf. An unchanged sex is skipped: the calf may be a steer now. */
function reviseCalf(herd, calving, input, context) {
  if (input.isBornDead) {
    throw new UserFacingError('This calf is in your herd. Mark it dead on its own page, or delete it first.');
  }
  const fields = {
    tag: input.calfTag,
    birthDate: input.date,
    ...(input.calfSex !== calving.calfSex && { sex: input.calfSex }),
  };
  const calf = reviseAnimal(getAnimal(herd, calving.calfId), fields, context);
  assertValidCalfTag(herd, calf);
  try {
    assertConsistentHistory(herd, calf);
  } catch (error) {
    throw new UserFacingError(`Calf ${calf.tag}: ${error.message}.`, { cause: error });
  }
  return calf;
}

/**
 * Records a calving from `fields`, as cast by `createCalvingSchema`. A heifer becomes a cow.
 * `changedAnimals` holds the dam, then the calf if one was added.
 */
export function addCalving(herd, { damId, fields }, context) {
  const dam = getAnimal(herd, damId);
  const calvingFields = buildCalvingFields(dam, fields);
  const calf = createCalf(herd, dam, fields, context);
  const calving = { id: context.createId(), damId, calfId: calf?.id ?? null, ...calvingFields };
  const nextDam = reviseAnimal(dam, { sex: 'cow', calvings: [...dam.calvings, calving] }, context);
  return { changedAnimals: calf ? [nextDam, calf] : [nextDam] };
}

export function updateCalving(herd, { damId, calvingId, fields }, context) {
  const dam = getAnimal(herd, damId);
  const previous = getEvent(dam.calvings, calvingId);
  const calvingFields = buildCalvingFields(dam, fields, previous.date);
  const calf = previous.calfId
    ? reviseCalf(herd, previous, fields, context)
    : createCalf(herd, dam, fields, context);
  const calvings = replaceEvent(dam.calvings, { ...previous, ...calvingFields, calfId: calf?.id ?? null });
  const nextDam = reviseAnimal(dam, { calvings }, context);
  return { changedAnimals: calf ? [nextDam, calf] : [nextDam] };
}

/** Deletes a calving. The calf stays in the herd, linked to its dam. */
export function deleteCalving(herd, { damId, calvingId }, context) {
  const dam = getAnimal(herd, damId);
  const calvings = dam.calvings.filter(({ id }) => id !== calvingId);
  return { changedAnimals: [reviseAnimal(dam, { calvings }, context)] };
}
