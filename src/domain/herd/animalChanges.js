import { formatDate } from '../../utils/formatDates';
import { UserFacingError } from '../errors';
import {
  assertConsistentHistory,
  assertNoLaterEvent,
  assertTagsAvailable,
  assertValidDam,
} from './animalRules';
import { groupCalvingsByDam } from './calvingHistory';
import { applyChange, assertDateInHerd, getAnimal, replaceEvent, reviseAnimal } from './changes';
import { getBirthSex, isActive, listCalves } from './records';
import { getSaleWithdrawal } from './withdrawal';

/** Returns a complete Animal. Only `tag` and `sex` are required in `input`. */
export function createAnimal(input, { timestamp, createId }) {
  return {
    id: input.id ?? createId(),
    tag: input.tag,
    breed: input.breed ?? '',
    sex: input.sex,
    birthDate: input.birthDate ?? null,
    photoUri: input.photoUri ?? null,
    damId: input.damId ?? null,
    notes: input.notes ?? '',
    status: input.status ?? 'active',
    statusDate: input.statusDate ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
    treatments: [],
    calvings: [],
    withdrawalOverrides: [],
  };
}

/** Adds one animal for each of the `inputs`. An input may carry an `id`, so that another can name it as dam. */
export function addAnimals(herd, inputs, context) {
  const change = { changedAnimals: inputs.map((input) => createAnimal(input, context)) };
  assertTagsAvailable(herd, change.changedAnimals);
  const nextHerd = applyChange(herd, change);
  change.changedAnimals.forEach((animal) => assertValidDam(nextHerd, animal));
  return change;
}

/** Returns `dam` with a `calving` that was recorded for another cow. */
function receiveCalving(dam, calving, context) {
  try {
    assertDateInHerd(dam, calving.date);
  } catch (error) {
    const message = `${dam.tag} was not in the herd on ${formatDate(calving.date)}, when this calf was born`;
    throw new UserFacingError(message, { field: 'damId', cause: error });
  }
  return reviseAnimal(dam, { sex: 'cow', calvings: [...dam.calvings, calving] }, context);
}

/** Sets `fields` on the calving that links to `calf`, and returns the changed dams. A new `damId` moves it. */
function reviseBirthRecord(herd, calf, fields, context) {
  const dam = herd.get(calf.damId);
  const previous = dam?.calvings.find(({ calfId }) => calfId === calf.id);
  if (!previous) return [];
  const calving = { ...previous, ...fields };
  if (calving.damId === dam.id) {
    return [reviseAnimal(dam, { calvings: replaceEvent(dam.calvings, calving) }, context)];
  }
  return [
    reviseAnimal(dam, { calvings: dam.calvings.filter((other) => other !== previous) }, context),
    receiveCalving(herd.get(calving.damId), calving, context),
  ];
}

/** Sets any of `tag`, `breed`, `sex`, `birthDate`, `damId`, `notes` and `photoUri` on one animal. */
export function updateAnimal(herd, { animalId, fields }, context) {
  const previous = getAnimal(herd, animalId);
  const animal = reviseAnimal(previous, fields, context);
  assertTagsAvailable(herd, [animal]);
  assertValidDam(herd, animal);
  assertConsistentHistory(herd, animal);

  const { damId, tag, birthDate } = animal;
  const birthFields = damId
    ? { damId, calfTag: tag, calfSex: getBirthSex(animal), ...(birthDate && { date: birthDate }) }
    : { calfId: null };
  return { changedAnimals: [animal, ...reviseBirthRecord(herd, previous, birthFields, context)] };
}

/** Deletes an animal with its treatments and calvings. Its calves, and the record of its birth, remain. */
export function deleteAnimal(herd, { animalId }, context) {
  const animal = getAnimal(herd, animalId);
  const calves = listCalves(herd, animalId).map((calf) => reviseAnimal(calf, { damId: null }, context));
  return {
    changedAnimals: [...calves, ...reviseBirthRecord(herd, animal, { calfId: null }, context)],
    removedIds: [animalId],
  };
}

/**
 * Marks active animals with the `status` 'sold' or 'dead' on `date`. A sale that `getSaleWithdrawal` warns
 * about is refused unless the animal is in `confirmedIds`, and is then stored as an override.
 */
export function markAnimals(herd, { animalIds, status, date, confirmedIds = [] }, context) {
  const confirmedIdSet = new Set(confirmedIds);
  const calvingsByDam = groupCalvingsByDam(herd);

  function markAnimal(animal) {
    if (!isActive(animal)) throw new UserFacingError(`${animal.tag} is already marked ${animal.status}.`);
    assertDateInHerd(animal, date);
    assertNoLaterEvent(animal, calvingsByDam.get(animal.id) ?? [], date);
    const withdrawal = status === 'sold' && getSaleWithdrawal(animal, date);
    if (withdrawal && !confirmedIdSet.has(animal.id)) {
      throw new UserFacingError(`${animal.tag} is in withdrawal on that date. Confirm the sale first.`);
    }
    const overrides = withdrawal ? [{ saleDate: date, ...withdrawal, confirmedAt: context.timestamp }] : [];
    const withdrawalOverrides = [...animal.withdrawalOverrides, ...overrides];
    return reviseAnimal(animal, { status, statusDate: date, withdrawalOverrides }, context);
  }

  return { changedAnimals: animalIds.map((animalId) => markAnimal(getAnimal(herd, animalId))) };
}

/** Marks one animal like `markAnimals`, replacing any sale or death that it already has, and its override. */
export function setAnimalStatus(herd, { animalId, status, date, isConfirmed }, context) {
  const animal = getAnimal(herd, animalId);
  const withdrawalOverrides = animal.withdrawalOverrides.filter(
    ({ saleDate }) => saleDate !== animal.statusDate,
  );
  const activeAnimal = { ...animal, status: 'active', statusDate: null, withdrawalOverrides };
  const input = { animalIds: [animalId], status, date, confirmedIds: isConfirmed ? [animalId] : [] };
  return markAnimals(applyChange(herd, { changedAnimals: [activeAnimal] }), input, context);
}

/** Makes a sold or dead animal active again, unless its tag has since been given to another. */
export function returnToHerd(herd, { animalId }, context) {
  const animal = reviseAnimal(getAnimal(herd, animalId), { status: 'active', statusDate: null }, context);
  assertTagsAvailable(herd, [animal]);
  return { changedAnimals: [animal] };
}
