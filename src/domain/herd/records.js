// The stored records. A "herd" is a Map from id to Animal, and neither is ever mutated.
//
// Animal     { id, tag, breed, sex, birthDate|null, photoUri|null, damId|null, notes, status, statusDate|null,
//              createdAt, updatedAt, treatments, calvings, withdrawalOverrides }
// Treatment  { id, animalId, date, product, dose, unit, route, meatWithdrawalDays, milkWithdrawalDays|null,
//              meatClearDate, milkClearDate|null, reason, administeredBy, lotNumber, injectionSite,
//              veterinarian, notes }
// Calving    { id, damId, date, calfId|null, calfTag, calfSex, isBornDead, birthWeightLb|null, ease, sire, notes }
// Override   { saleDate, meatClearDate|null, milkClearDate|null, confirmedAt }
//
// Dates are local `yyyy-MM-dd`, `...At` fields are ISO timestamps, and absent text is ''. `photoUri` holds a
// file name, because iOS moves the app's directory on update.

export const SEX_LABELS = { cow: 'Cow', heifer: 'Heifer', steer: 'Steer', bull: 'Bull' };
export const CALF_SEX_LABELS = { bull: 'Bull', heifer: 'Heifer' };
export const STATUS_LABELS = { active: 'Active', sold: 'Sold', dead: 'Dead' };
export const ROUTE_LABELS = {
  SC: 'SC',
  IM: 'IM',
  IV: 'IV',
  oral: 'Oral',
  topical: 'Topical',
  intranasal: 'Intranasal',
  implant: 'Implant',
};
export const EASE_LABELS = {
  1: 'No help',
  2: 'Easy pull',
  3: 'Hard pull',
  4: 'Caesarean',
  5: 'Abnormal presentation',
};

/** Converts one of the label tables to the `options` of a chip or select field. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export const SEX_OPTIONS = toOptions(SEX_LABELS);

export function createHerd(animals) {
  return new Map(animals.map((animal) => [animal.id, animal]));
}

export function isFemale({ sex }) {
  return sex === 'cow' || sex === 'heifer';
}

/** Returns the `calfSex` of the animal's birth: a steer was born a bull, and a cow a heifer. */
export function getBirthSex(animal) {
  return isFemale(animal) ? 'heifer' : 'bull';
}

export function isActive({ status }) {
  return status === 'active';
}

export function listCalves(herd, damId) {
  return [...herd.values()].filter((animal) => animal.damId === damId);
}
