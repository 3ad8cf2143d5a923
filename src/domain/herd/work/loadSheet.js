import { sort } from 'd3-array';
import { SEX_LABELS } from '../records';
import { getLabelledClearDate, getSaleWithdrawal, getWithdrawalLabel } from '../withdrawal';
import { describeSexCounts } from './loads';

const ANIMAL_HEADINGS = ['Tag', 'Sex', 'Breed', 'Date of birth', 'Withdrawal on shipping date'];
// Notes are the rancher's own, and are left out.
const TREATMENT_HEADINGS = {
  product: 'Product',
  date: 'Treatment date',
  dose: 'Dose',
  unit: 'Unit',
  route: 'Route',
  injectionSite: 'Injection site',
  reason: 'Reason',
  lotNumber: 'Lot number',
  administeredBy: 'Given by',
  veterinarian: 'Veterinarian',
  meatWithdrawalDays: 'Meat withdrawal days',
  meatClearDate: 'Meat clear date',
  milkWithdrawalDays: 'Milk withdrawal days',
  milkClearDate: 'Milk clear date',
};

function describeWithdrawal(withdrawal) {
  if (!withdrawal) return 'Clear';
  return `${getWithdrawalLabel(withdrawal)} through ${getLabelledClearDate(withdrawal)}`;
}

function buildAnimalRows(animal, shippingDate) {
  const animalCells = [
    animal.tag,
    SEX_LABELS[animal.sex],
    animal.breed,
    animal.birthDate,
    describeWithdrawal(getSaleWithdrawal(animal, shippingDate)),
  ];
  if (animal.treatments.length === 0) return [[...animalCells, 'No treatments recorded']];
  return sort(animal.treatments, ({ date }) => date).map((treatment) => [
    ...animalCells,
    ...Object.keys(TREATMENT_HEADINGS).map((field) => treatment[field]),
  ]);
}

/** Returns the rows of the buyer's sheet for a load of `listLoads`: a summary, then one row a treatment. */
export function buildLoadSheetRows({ date, buyer, animals }, ranchName) {
  const summaryRows = [
    ['Ranch', ranchName],
    ['Buyer', buyer],
    ['Shipping date', date],
    ['Head', animals.length, describeSexCounts(animals)],
    ['In withdrawal', animals.filter((animal) => getSaleWithdrawal(animal, date)).length],
  ];
  return [
    ['Load sheet'],
    ...summaryRows.filter(([, value]) => value !== ''),
    [],
    [...ANIMAL_HEADINGS, ...Object.values(TREATMENT_HEADINGS)],
    ...animals.flatMap((animal) => buildAnimalRows(animal, date)),
  ];
}
