// The open chute session is `metadata.chuteSession`, so that it commits atomically with each animal:
//
// { products, date, dateConfirmedOn, isCalvesOnly, shouldCastrate, animalIds, receipts }
//
// `dateConfirmedOn` is the day on which the user chose `date`. `animalIds` has one id for each confirmation.
// `receipts` (see `groupTreatment.js`) are the newest few, newest first, each with `isNewAnimal` and the
// `damId` that a new animal was added with.
import { UserFacingError } from '../../errors';
import { addAnimals, deleteAnimal } from '../animalChanges';
import { applyChange, getAnimal } from '../changes';
import { isActive, isFemale } from '../records';
import { getTagKey, suggestCalfTag } from '../tags';
import { hasHadProduct, treatGroup, undoGroupTreatment } from './groupTreatment';

// The manifest is rewritten at every commit, so the undo history is bounded.
const MAX_RECEIPT_COUNT = 20;

const saveSession = (chuteSession) => ({ metadata: { chuteSession } });

function getSession({ metadata }) {
  if (!metadata.chuteSession) throw new UserFacingError('This chute session has been finished.');
  return metadata.chuteSession;
}

export function startChuteSession(_herd, { products, date, isCalvesOnly, shouldCastrate }, { today }) {
  const options = { products, date, isCalvesOnly, shouldCastrate };
  return saveSession({ ...options, dateConfirmedOn: today, animalIds: [], receipts: [] });
}

export function finishChuteSession() {
  return saveSession(null);
}

export function countChuteAnimals({ animalIds }) {
  return new Set(animalIds).size;
}

/** True once the day has changed, when the user must say on which date further animals are treated. */
export function isChuteDateStale({ dateConfirmedOn }, today) {
  return dateConfirmedOn !== today;
}

export function setChuteDate(_herd, date, context) {
  return saveSession({ ...getSession(context), date, dateConfirmedOn: context.today });
}

/** Whether a typed tag may resolve to the `entry`. With `isCalvesOnly`, a cow's number finds her calf. */
export function isExpectedInChute({ isCalvesOnly }, { animal, isCalf }) {
  return !isCalvesOnly || isCalf || (animal.birthDate === null && animal.sex !== 'cow');
}

/**
 * Returns the `{ tag, dam }` of the animal that the chute offers to add for `text` and its `lookup`, or null.
 * A cow’s own tag that finds no expected animal stands for her unrecorded calf.
 */
export function suggestNewAnimal(herd, { session, text, lookup }) {
  if (lookup.isUnknown) return { tag: text.trim(), dam: null };
  const [closest] = lookup.suggestions;
  if (lookup.match || closest?.tagKey !== getTagKey(text) || !isFemale(closest.animal)) return null;
  const tag = suggestCalfTag(herd, closest.animal, session.date);
  return tag ? { tag, dam: closest.animal } : null;
}

const joinNames = (products) => products.map(({ product }) => product).join(', ');

/**
 * Returns `{ isRepeat, warning }`. `isRepeat` means that `session` has nothing new to give `animal`, and
 * `warning` says what it already had, or is null.
 */
export function checkRepeat({ animalIds, products, date }, animal) {
  if (animalIds.includes(animal.id)) return { isRepeat: true, warning: 'Already through the chute' };
  const givenProducts = products.filter((product) => hasHadProduct(animal, product, date));
  if (givenProducts.length === 0) return { isRepeat: false, warning: null };

  const dueProducts = products.filter((product) => !givenProducts.includes(product));
  const warning = `Already had ${joinNames(givenProducts)} on this date`;
  return dueProducts.length === 0
    ? { isRepeat: true, warning }
    : { isRepeat: false, warning: `${warning}. Gets only ${joinNames(dueProducts)}.` };
}

function recordAnimal(herd, { animalId, shouldCastrate, isRepeatConfirmed, isNewAnimal, damId }, context) {
  const session = getSession(context);
  if (isChuteDateStale(session, context.today)) {
    throw new UserFacingError('The day has changed. Choose the treatment date first.');
  }
  const { products, date } = session;
  const castratedIds = shouldCastrate ? [animalId] : [];
  const input = { animalIds: [animalId], products, date, castratedIds, isRepeatConfirmed };
  const { changedAnimals, receipts } = treatGroup(herd, input, context);
  return {
    changedAnimals,
    ...saveSession({
      ...session,
      animalIds: [...session.animalIds, animalId],
      receipts: [{ ...receipts[0], isNewAnimal, damId }, ...session.receipts].slice(0, MAX_RECEIPT_COUNT),
    }),
  };
}

/** Treats one animal in the open session. A repeat is refused without `isRepeatConfirmed`. */
export function treatInChute(herd, { animalId, shouldCastrate, isRepeatConfirmed }, context) {
  const { isRepeat, warning } = checkRepeat(getSession(context), getAnimal(herd, animalId));
  if (isRepeat && !isRepeatConfirmed) throw new UserFacingError(`${warning}.`);
  return recordAnimal(herd, { animalId, shouldCastrate, isRepeatConfirmed, isNewAnimal: false }, context);
}

/** Adds an animal that is not in the records, and treats it in the open session. */
export function addAndTreatInChute(herd, { tag, sex, damId, shouldCastrate }, context) {
  const addition = addAnimals(herd, [{ tag, sex, damId }], context);
  const animalId = addition.changedAnimals[0].id;
  return recordAnimal(
    applyChange(herd, addition),
    { animalId, shouldCastrate, isNewAnimal: true, damId },
    context,
  );
}

/** True when `animal` has nothing but what `addAndTreatInChute` gave it. */
function isUnchangedSinceAdded(animal, { treatmentIds, damId = null }) {
  const hasEdits =
    animal.breed || animal.birthDate || animal.photoUri || animal.damId !== damId || animal.notes;
  return !hasEdits && animal.calvings.length === 0 && animal.treatments.length === treatmentIds.length;
}

/** Takes back the latest confirmation of `animalId`. An animal that the confirmation added is deleted. */
export function undoInChute(herd, animalId, context) {
  const session = getSession(context);
  const receipt = session.receipts.find((other) => other.animalId === animalId);
  if (!receipt) throw new UserFacingError('That has already been undone.');

  const animal = herd.get(animalId);
  if (animal && !isActive(animal)) {
    throw new UserFacingError(
      `${animal.tag} is marked ${animal.status}, so this cannot be undone. Return it to the herd first.`,
    );
  }
  const shouldDelete = receipt.isNewAnimal && animal && isUnchangedSinceAdded(animal, receipt);
  const idIndex = session.animalIds.lastIndexOf(animalId);
  return {
    ...(shouldDelete
      ? deleteAnimal(herd, { animalId }, context)
      : undoGroupTreatment(herd, [receipt], context)),
    ...saveSession({
      ...session,
      animalIds: session.animalIds.filter((_id, index) => index !== idIndex),
      receipts: session.receipts.filter((other) => other !== receipt),
    }),
  };
}
