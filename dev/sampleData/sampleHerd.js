import { range } from 'd3-array';
import { addAnimals, markAnimals } from '../../src/domain/herd/animalChanges';
import { addCalving } from '../../src/domain/herd/calvingChanges';
import { chainChanges } from '../../src/domain/herd/changes';
import { addTreatments } from '../../src/domain/herd/treatmentChanges';
import { addDaysToDate } from '../../src/utils/dates';
import { findActiveAnimal } from '../../test/fixtures/herdFixtures';
import { getSampleNoise } from './sampleNoise';

const COW_COUNT = 150;
const REPLACEMENT_HEIFER_COUNT = 18;
const BULL_TAGS = ['B3', 'B7', 'B12', 'B15', 'B18'];
const BREEDS = ['Angus', 'Angus', 'Angus', 'Red Angus', 'Black baldy', 'Hereford'];
const CALVING_SEASON_DAYS = 60;

const createProduct = (product, dose, route, meatWithdrawalDays, reason) => ({
  product,
  dose,
  unit: 'mL',
  route,
  meatWithdrawalDays,
  reason,
});
const BRANDING_PRODUCTS = [
  createProduct('7-way clostridial', 2, 'SC', 21, 'branding'),
  createProduct('5-way viral', 2, 'SC', 21, 'branding'),
];
const POUR_ON = createProduct('Ivermectin pour-on', 55, 'topical', 48, 'lice');
const FOOT_ROT_PRODUCT = {
  ...createProduct('Oxytetracycline', 54, 'SC', 28, 'foot rot'),
  milkWithdrawalDays: 4,
};
const PNEUMONIA_PRODUCT = createProduct('Tulathromycin', 6, 'SC', 18, 'pneumonia');

/** Returns an integer from 0 to `count - 1` that depends only on `keys`. */
const pickIndex = (count, ...keys) => Math.floor(Math.abs(getSampleNoise(...keys)) * count) % count;
const getCowTag = (index) => String(9 + index * 5);

function buildAdultInputs(seasonYear) {
  const buildInput = (tag, sex, ageYears) => ({
    tag,
    sex,
    breed: BREEDS[pickIndex(BREEDS.length, 'breed', tag)],
    birthDate: addDaysToDate(`${seasonYear - ageYears}-03-01`, pickIndex(CALVING_SEASON_DAYS, 'birth', tag)),
  });
  return [
    ...range(COW_COUNT).map((index) => buildInput(getCowTag(index), 'cow', 3 + pickIndex(8, 'age', index))),
    ...range(REPLACEMENT_HEIFER_COUNT).map((index) => buildInput(`A${10 + index}`, 'heifer', 1)),
    ...BULL_TAGS.map((tag, index) => buildInput(tag, 'bull', 2 + index)),
  ];
}

/** Returns the calving of the cow with `damTag` in `year`, or null when she did not calve. */
function buildCalvingFields(damTag, year) {
  const pick = (count, name) => pickIndex(count, name, damTag, year);
  if (pick(14, 'open') === 1) return null;
  return {
    date: addDaysToDate(`${year}-03-01`, pick(CALVING_SEASON_DAYS, 'date')),
    calfTag: `${damTag}-${year % 100}`,
    calfSex: pick(2, 'sex') === 0 ? 'bull' : 'heifer',
    isBornDead: pick(40, 'loss') === 1,
    birthWeightLb: 68 + pick(26, 'weight'),
    ease: pick(12, 'ease') === 0 ? 2 : 1,
    sire: BULL_TAGS[pick(BULL_TAGS.length, 'sire')],
  };
}

/** Builds the herd with the app's own change functions, so that it obeys every rule. */
function createSampleChange(emptyHerd, context) {
  const { today } = context;
  const seasonYear = Number(today.slice(0, 4)) - (today.slice(5) < '03-01' ? 1 : 0);
  const getIds = (herd, tags) => tags.map((tag) => findActiveAnimal(herd, tag).id);
  const selectIds = (herd, isSelected) => [...herd.values()].filter(isSelected).map(({ id }) => id);

  const createCalvingSteps = (year) =>
    range(COW_COUNT).map((index) => (herd) => {
      const fields = buildCalvingFields(getCowTag(index), year);
      if (!fields || fields.date > today) return {};
      const [damId] = getIds(herd, [getCowTag(index)]);
      return addCalving(herd, { damId, fields: { ...fields, shouldAddCalf: year === seasonYear } }, context);
    });
  const createTreatmentStep = (date, products, getAnimalIds) => (herd) => {
    const treatments = products.map((product) => ({ ...product, date }));
    return date > today ? {} : addTreatments(herd, { animalIds: getAnimalIds(herd), treatments }, context);
  };
  const createStatusStep = (status, daysAgo, tags) => (herd) => {
    const animalIds = getIds(herd, tags);
    return markAnimals(herd, { animalIds, status, date: addDaysToDate(today, -daysAgo) }, context);
  };
  const brandingDate = `${seasonYear}-05-16`;
  const createCastrationStep = (herd) => ({
    changedAnimals: [...herd.values()]
      .filter(({ sex, treatments }) => sex === 'bull' && treatments.some(({ date }) => date === brandingDate))
      .map((calf) => ({ ...calf, sex: 'steer' })),
  });

  return chainChanges(emptyHerd, [
    (herd) => addAnimals(herd, buildAdultInputs(seasonYear), context),
    ...createCalvingSteps(seasonYear - 1),
    ...createCalvingSteps(seasonYear),
    createTreatmentStep(`${seasonYear - 1}-11-08`, [POUR_ON], (herd) =>
      selectIds(herd, ({ sex }) => sex === 'cow'),
    ),
    createTreatmentStep(brandingDate, BRANDING_PRODUCTS, (herd) => selectIds(herd, ({ damId }) => damId)),
    createCastrationStep,
    createTreatmentStep(addDaysToDate(today, -1), [FOOT_ROT_PRODUCT], (herd) => getIds(herd, ['14'])),
    createTreatmentStep(addDaysToDate(today, -6), [PNEUMONIA_PRODUCT], (herd) => getIds(herd, ['A12'])),
    createStatusStep('sold', 12, ['A25', 'A26', 'A27', 'B18']),
    createStatusStep('dead', 40, ['A24']),
  ]);
}

export async function seedSampleHerd({ herdStore }) {
  await herdStore.commitChange(createSampleChange);
}
