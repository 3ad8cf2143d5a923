// A "product" is cast by `productSchema`. A "receipt" is `{ animalId, treatmentIds, isCastrated }`: what one
// animal received, and so what an undo takes back.
import { UserFacingError } from '../../errors';
import { getAnimal, reviseAnimal } from '../changes';
import { toDosageValues } from '../formValues';
import { createHerd, isActive } from '../records';
import { productSchema } from '../schemas';
import { listRecentProducts } from '../suggestions';
import { addTreatments, deleteTreatments } from '../treatmentChanges';
import { calculateClearDates, getLatestClearDates } from '../withdrawal';

const MAX_RECENT_PRODUCT_COUNT = 12;

export function isSameProduct(first, second) {
  return first.product.toLowerCase() === second.product.toLowerCase();
}

/** Returns `products` with `product` in place of the `edited` one and of any with the same name. */
export function setProduct(products, product, edited = product) {
  const isReplaced = (other) => isSameProduct(other, product) || isSameProduct(other, edited);
  return [...products.filter((other) => !isReplaced(other)), product];
}

/** Returns the products last used in `herd`, without the lot and other details of that use. */
export function listPreviousProducts(herd) {
  const treatments = listRecentProducts(herd).slice(0, MAX_RECENT_PRODUCT_COUNT);
  return treatments.map((treatment) => productSchema.cast(toDosageValues(treatment)));
}

/** Returns the `previousProducts`, each replaced by its chosen version, then the rest of `chosenProducts`. */
export function mergeProducts(previousProducts, chosenProducts) {
  const findChosen = (product) => chosenProducts.find((chosen) => isSameProduct(chosen, product));
  return [
    ...new Set([...previousProducts.map((product) => findChosen(product) ?? product), ...chosenProducts]),
  ];
}

/** Returns the latest clear dates of `products` given on `date`. */
export function getGroupClearDates(products, date) {
  return getLatestClearDates(
    products.map((product) => ({ ...product, ...calculateClearDates({ ...product, date }) })),
  );
}

/** Returns the part of `herd` that can be treated on `date`: active, and born by then. */
export function selectTreatableHerd(herd, date) {
  return createHerd(
    [...herd.values()].filter((animal) => isActive(animal) && (animal.birthDate ?? '') <= date),
  );
}

export function hasHadProduct(animal, product, date) {
  return animal.treatments.some((treatment) => treatment.date === date && isSameProduct(product, treatment));
}

/**
 * Gives the `products` to each of `animalIds` on `date`, and makes steers of the bulls in `castratedIds`. A
 * product that an animal already had on `date` is skipped without `isRepeatConfirmed`. The change also carries
 * one of its `receipts` for each animal.
 */
export function treatGroup(
  herd,
  { animalIds, products, date, castratedIds = [], isRepeatConfirmed },
  context,
) {
  const inactiveAnimal = animalIds.map((id) => getAnimal(herd, id)).find((animal) => !isActive(animal));
  if (inactiveAnimal) throw new UserFacingError(`${inactiveAnimal.tag} is marked ${inactiveAnimal.status}.`);

  const treatments = products.map((product) => ({ ...product, date }));
  const isSkipped = (animal, product) => !isRepeatConfirmed && hasHadProduct(animal, product, date);
  const { changedAnimals } = addTreatments(herd, { animalIds, treatments, isSkipped }, context);
  const castratedIdSet = new Set(castratedIds);
  const isCastrated = ({ id, sex }) => sex === 'bull' && castratedIdSet.has(id);
  return {
    changedAnimals: changedAnimals.map((animal) =>
      isCastrated(animal) ? reviseAnimal(animal, { sex: 'steer' }, context) : animal,
    ),
    receipts: changedAnimals.map((animal) => ({
      animalId: animal.id,
      treatmentIds: animal.treatments.slice(herd.get(animal.id).treatments.length).map(({ id }) => id),
      isCastrated: isCastrated(animal),
    })),
  };
}

/** Takes back the `receipts` of `treatGroup`. Animals that have since been deleted are skipped. */
export function undoGroupTreatment(herd, receipts, context) {
  function revertAnimal(receipt) {
    const [animal] = deleteTreatments(herd, receipt, context).changedAnimals;
    const shouldRestoreSex = receipt.isCastrated && animal.sex === 'steer';
    return shouldRestoreSex ? reviseAnimal(animal, { sex: 'bull' }, context) : animal;
  }

  return { changedAnimals: receipts.filter(({ animalId }) => herd.has(animalId)).map(revertAnimal) };
}
