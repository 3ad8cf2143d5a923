import { assertDateInHerd, getAnimal, getEvent, replaceEvent, reviseAnimal } from './changes';
import { calculateClearDates } from './withdrawal';

function buildTreatmentFields(input) {
  return {
    date: input.date,
    product: input.product,
    dose: input.dose,
    unit: input.unit,
    route: input.route,
    meatWithdrawalDays: input.meatWithdrawalDays,
    milkWithdrawalDays: input.milkWithdrawalDays ?? null,
    ...calculateClearDates(input),
    reason: input.reason ?? '',
    administeredBy: input.administeredBy ?? '',
    lotNumber: input.lotNumber ?? '',
    injectionSite: input.injectionSite ?? '',
    veterinarian: input.veterinarian ?? '',
    notes: input.notes ?? '',
  };
}

/**
 * Appends the `treatments`, as cast by `createTreatmentSchema`, to each animal of `animalIds`, except where
 * `isSkipped(animal, treatment)` is true.
 */
export function addTreatments(herd, { animalIds, treatments, isSkipped = () => false }, context) {
  const treatmentFields = treatments.map(buildTreatmentFields);
  const changedAnimals = animalIds.map((animalId) => {
    const animal = getAnimal(herd, animalId);
    treatments.forEach(({ date }) => assertDateInHerd(animal, date));
    const newTreatments = treatmentFields
      .filter((fields) => !isSkipped(animal, fields))
      .map((fields) => ({ id: context.createId(), animalId, ...fields }));
    return reviseAnimal(animal, { treatments: [...animal.treatments, ...newTreatments] }, context);
  });
  return { changedAnimals };
}

/** Replaces the fields of one treatment, and recomputes its clear dates. */
export function updateTreatment(herd, { animalId, treatmentId, fields }, context) {
  const animal = getAnimal(herd, animalId);
  const previous = getEvent(animal.treatments, treatmentId);
  if (fields.date !== previous.date) assertDateInHerd(animal, fields.date);
  const treatments = replaceEvent(animal.treatments, { ...previous, ...buildTreatmentFields(fields) });
  return { changedAnimals: [reviseAnimal(animal, { treatments }, context)] };
}

export function deleteTreatments(herd, { animalId, treatmentIds }, context) {
  const animal = getAnimal(herd, animalId);
  const treatments = animal.treatments.filter(({ id }) => !treatmentIds.includes(id));
  return { changedAnimals: [reviseAnimal(animal, { treatments }, context)] };
}
