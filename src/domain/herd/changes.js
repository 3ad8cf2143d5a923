// A change function is pure: `(herd, input, context)` returns a "change", or throws a UserFacingError whose
// `field` names the input at fault. Its `input` has already been cast by a schema of `schemas.js`.
//
// change   { changedAnimals, removedIds, metadata }, each optional
// context  { today, timestamp, createId, metadata }, which `herdStore.commitChange` supplies
import { UserFacingError } from '../errors';

export function getAnimal(herd, animalId) {
  const animal = herd.get(animalId);
  if (!animal) throw new UserFacingError('That animal is no longer in your records.');
  return animal;
}

/** Returns a copy of `animal` with `fields` and a new `updatedAt`. */
export function reviseAnimal(animal, fields, { timestamp }) {
  return { ...animal, ...fields, updatedAt: timestamp };
}

/** Returns the treatment or calving with `eventId`. */
export function getEvent(events, eventId) {
  const event = events.find(({ id }) => id === eventId);
  if (!event) throw new UserFacingError('That record has been deleted.');
  return event;
}

export function replaceEvent(events, nextEvent) {
  return events.map((event) => (event.id === nextEvent.id ? nextEvent : event));
}

/** Throws unless `date` is between the birth of `animal` and its sale or death, where those are known. */
export function assertDateInHerd({ tag, birthDate, status, statusDate }, date) {
  if (birthDate && date < birthDate) {
    throw new UserFacingError(`That is before ${tag} was born`, { field: 'date' });
  }
  if (statusDate && date > statusDate) {
    throw new UserFacingError(`That is after ${tag} was marked ${status}`, { field: 'date' });
  }
}

export function applyChange(herd, { changedAnimals = [], removedIds = [] }) {
  if (changedAnimals.length + removedIds.length === 0) return herd;
  const nextHerd = new Map(herd);
  for (const animal of changedAnimals) nextHerd.set(animal.id, animal);
  for (const animalId of removedIds) nextHerd.delete(animalId);
  return nextHerd;
}

/** Runs `steps`, each `(herd) => change`, on one another's results, and returns their one combined change. */
export function chainChanges(herd, steps) {
  const combinedChange = { changedAnimals: [], removedIds: [], metadata: {} };
  steps.reduce((currentHerd, createChange) => {
    const change = createChange(currentHerd);
    combinedChange.changedAnimals = combinedChange.changedAnimals.concat(change.changedAnimals ?? []);
    combinedChange.removedIds = combinedChange.removedIds.concat(change.removedIds ?? []);
    Object.assign(combinedChange.metadata, change.metadata);
    return applyChange(currentHerd, change);
  }, herd);
  return combinedChange;
}
