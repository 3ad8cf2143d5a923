// The values that forms hold, in which numbers are the typed text.

const toText = (value) => (value === null || value === undefined ? '' : String(value));

/** `photoUri` is the stored photo, which a `pickedPhoto` replaces on save. */
export function toAnimalValues(animal = {}) {
  return {
    tag: toText(animal.tag),
    breed: toText(animal.breed),
    sex: toText(animal.sex),
    birthDate: animal.birthDate ?? null,
    damId: animal.damId ?? null,
    notes: toText(animal.notes),
    photoUri: animal.photoUri ?? null,
    pickedPhoto: null,
  };
}

/** The values that one tap on a previous product fills in. */
export function toDosageValues(treatment) {
  return {
    product: toText(treatment.product),
    dose: toText(treatment.dose),
    unit: treatment.unit ?? 'mL',
    route: toText(treatment.route),
    meatWithdrawalDays: toText(treatment.meatWithdrawalDays),
    milkWithdrawalDays: toText(treatment.milkWithdrawalDays),
  };
}

/** The values of `productSchema`, which are blank without a `treatment`. */
export function toProductValues(treatment = {}) {
  return {
    ...toDosageValues(treatment),
    reason: toText(treatment.reason),
    administeredBy: toText(treatment.administeredBy),
    lotNumber: toText(treatment.lotNumber),
    injectionSite: toText(treatment.injectionSite),
    veterinarian: toText(treatment.veterinarian),
    notes: toText(treatment.notes),
  };
}

/** The values of a stored `calving`, or with only `{ date }` those of a new one: ease 1, and add the calf. */
export function toCalvingValues(calving) {
  return {
    date: calving.date,
    calfTag: toText(calving.calfTag),
    calfSex: toText(calving.calfSex),
    isBornDead: calving.isBornDead ?? false,
    shouldAddCalf: !calving.id,
    birthWeightLb: toText(calving.birthWeightLb),
    ease: calving.ease ?? 1,
    sire: toText(calving.sire),
    notes: toText(calving.notes),
  };
}
