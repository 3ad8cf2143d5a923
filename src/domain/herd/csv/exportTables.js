import { sort } from 'd3-array';
import { EASE_LABELS, ROUTE_LABELS, SEX_LABELS, STATUS_LABELS } from '../records';
import { getTagSortKey } from '../tags';
import { getLatestClearDates } from '../withdrawal';

// Each column is a header and a function of `(record, animal, herd)`, where `animal` owns the record.
const ANIMAL_COLUMNS = {
  Tag: ({ tag }) => tag,
  Sex: ({ sex }) => SEX_LABELS[sex],
  Breed: ({ breed }) => breed,
  'Date of birth': ({ birthDate }) => birthDate,
  'Dam tag': ({ damId }, _animal, herd) => herd.get(damId)?.tag,
  Status: ({ status }) => STATUS_LABELS[status],
  'Status date': ({ statusDate }) => statusDate,
  'Meat clear date': ({ treatments }) => getLatestClearDates(treatments).meatClearDate,
  'Milk clear date': ({ treatments }) => getLatestClearDates(treatments).milkClearDate,
  Notes: ({ notes }) => notes,
  'Record ID': ({ id }) => id,
  'Dam record ID': ({ damId }) => damId,
};

const CALVING_COLUMNS = {
  'Dam tag': (_calving, dam) => dam.tag,
  'Calving date': ({ date }) => date,
  'Calf tag': ({ calfTag }) => calfTag,
  'Calf sex': ({ calfSex }) => SEX_LABELS[calfSex],
  'Born dead': ({ isBornDead }) => (isBornDead ? 'Yes' : 'No'),
  'Birth weight (lb)': ({ birthWeightLb }) => birthWeightLb,
  'Ease score': ({ ease }) => ease,
  Ease: ({ ease }) => EASE_LABELS[ease],
  Sire: ({ sire }) => sire,
  Notes: ({ notes }) => notes,
  'Dam status': (_calving, dam) => STATUS_LABELS[dam.status],
  'Dam record ID': ({ damId }) => damId,
  'Calf record ID': ({ calfId }) => calfId,
};

const TREATMENT_COLUMNS = {
  Tag: (_treatment, animal) => animal.tag,
  'Treatment date': ({ date }) => date,
  Product: ({ product }) => product,
  Dose: ({ dose }) => dose,
  Unit: ({ unit }) => unit,
  Route: ({ route }) => ROUTE_LABELS[route],
  'Meat withdrawal days': ({ meatWithdrawalDays }) => meatWithdrawalDays,
  'Meat clear date': ({ meatClearDate }) => meatClearDate,
  'Milk withdrawal days': ({ milkWithdrawalDays }) => milkWithdrawalDays,
  'Milk clear date': ({ milkClearDate }) => milkClearDate,
  Reason: ({ reason }) => reason,
  'Given by': ({ administeredBy }) => administeredBy,
  'Lot number': ({ lotNumber }) => lotNumber,
  'Injection site': ({ injectionSite }) => injectionSite,
  Veterinarian: ({ veterinarian }) => veterinarian,
  Notes: ({ notes }) => notes,
  'Animal status': (_treatment, animal) => STATUS_LABELS[animal.status],
  'Animal record ID': ({ animalId }) => animalId,
};

const sortByDate = (events) => sort(events, ({ date }) => date);

const EXPORT_TABLES = {
  animals: { columns: ANIMAL_COLUMNS, listRecords: (animal) => [animal] },
  calvings: { columns: CALVING_COLUMNS, listRecords: (animal) => sortByDate(animal.calvings) },
  treatments: { columns: TREATMENT_COLUMNS, listRecords: (animal) => sortByDate(animal.treatments) },
};

/**
 * Returns the table 'animals', 'calvings' or 'treatments' as `{ headers, animals, buildRows(animal) }`, so that
 * a large one can be written in parts. `animals` are all those of `herd` in tag order, sold and dead included.
 */
export function createExportTable(tableName, herd) {
  const { columns, listRecords } = EXPORT_TABLES[tableName];
  const cellGetters = Object.values(columns);
  return {
    headers: Object.keys(columns),
    animals: sort(herd.values(), ({ tag }) => getTagSortKey(tag)),
    buildRows: (animal) =>
      listRecords(animal).map((record) => cellGetters.map((getCell) => getCell(record, animal, herd))),
  };
}
