import { greatest } from 'd3-array';
import { formatDate } from '../../utils/formatDates';
import { UserFacingError } from '../errors';
import { isActive, isFemale, listCalves } from './records';
import { DUPLICATE_TAG_MESSAGE, getTagKey, indexActiveTags } from './tags';

/** Throws when one of the active `animals` has the tag of another, or of another active animal in `herd`. */
export function assertTagsAvailable(herd, animals, field = 'tag') {
  const activeTags = indexActiveTags(herd);
  for (const animal of animals.filter(isActive)) {
    const tagKey = getTagKey(animal.tag);
    const tagOwner = activeTags.get(tagKey);
    if (tagOwner && tagOwner.id !== animal.id) throw new UserFacingError(DUPLICATE_TAG_MESSAGE, { field });
    activeTags.set(tagKey, animal);
  }
}

function isBornBefore(animal, date) {
  return !animal.birthDate || !date || animal.birthDate < date;
}

function isDescendant(herd, animal, ancestorId) {
  const visitedIds = new Set();
  for (let current = animal; current && !visitedIds.has(current.id); current = herd.get(current.damId)) {
    if (current.id === ancestorId) return true;
    visitedIds.add(current.id);
  }
  return false;
}

/** Returns why `dam` cannot be the dam of `animal`, or null. */
export function getDamProblem(dam, animal) {
  if (!dam) return 'That dam is no longer in your records';
  if (!isFemale(dam)) return 'The dam must be a cow or a heifer';
  if (!isBornBefore(dam, animal.birthDate)) return 'The dam must be born before her calf';
  return null;
}

export function assertValidDam(herd, animal) {
  const problem = animal.damId && getDamProblem(herd.get(animal.damId), animal);
  if (problem) throw new UserFacingError(problem, { field: 'damId' });
}

/** Throws when the edited `animal` contradicts its own events, its calves or its ancestry. */
export function assertConsistentHistory(herd, animal) {
  if (isDescendant(herd, herd.get(animal.damId), animal.id)) {
    throw new UserFacingError('An animal cannot descend from itself', { field: 'damId' });
  }
  const calvingDates = [
    ...animal.calvings.map(({ date }) => date),
    ...listCalves(herd, animal.id).map(({ birthDate }) => birthDate),
  ];
  if (calvingDates.length > 0 && !isFemale(animal)) {
    throw new UserFacingError('An animal with calves must be a cow or a heifer', { field: 'sex' });
  }
  if (!calvingDates.every((date) => isBornBefore(animal, date))) {
    throw new UserFacingError('Date of birth must be before her first calving', { field: 'birthDate' });
  }
  const eventDates = [...animal.treatments.map(({ date }) => date), animal.statusDate];
  if (animal.birthDate && eventDates.some((date) => date && date < animal.birthDate)) {
    throw new UserFacingError('Date of birth cannot be after a treatment, sale or death', {
      field: 'birthDate',
    });
  }
}

/** Throws when the `date` of a sale or death is before one of the animal's `treatments` or `calvings`. */
export function assertNoLaterEvent({ tag, treatments }, calvings, date) {
  const event = greatest([...treatments, ...calvings], (other) => other.date);
  if (!event || event.date <= date) return;
  const action = treatments.includes(event) ? `was given ${event.product}` : 'calved';
  const message = `${tag} ${action} on ${formatDate(event.date)}. Choose that date or a later one.`;
  throw new UserFacingError(message, { field: 'date' });
}
