import { addAnimals, setAnimalStatus } from '../../../src/domain/herd/animalChanges';
import { treatGroup } from '../../../src/domain/herd/work/groupTreatment';
import {
  checkLoad,
  listLoads,
  returnAnimal,
  returnLoad,
  shipLoad,
} from '../../../src/domain/herd/work/loads';
import { buildLoadSheetRows } from '../../../src/domain/herd/work/loadSheet';
import { TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf, createTestRecords, PRODUCTS } from '../../fixtures/herdWorkFixtures';

const CLEAR_CALF = buildCalf('2', { sex: 'heifer' });
// Its clear date is TEST_TODAY.
const TREATED_CALF = buildCalf('10', {
  treatments: [{ date: '2026-09-24', lotNumber: 'L7', notes: 'Poor doer' }],
});
const ANIMALS = [TREATED_CALF, CLEAR_CALF];
const ANIMAL_IDS = ANIMALS.map(({ id }) => id);

const ship = (records, input) =>
  records.apply(shipLoad, { animalIds: ANIMAL_IDS, date: TEST_TODAY, buyer: '', confirmedIds: [], ...input });
const getLoads = ({ herd, context }) => listLoads(herd, context.metadata.loads);
const listLoadTags = (loads) => loads.map(({ animals }) => animals.map(({ tag }) => tag));

function shipBothCalves() {
  const records = createTestRecords(ANIMALS);
  const { loadId } = ship(records, { buyer: 'Big Sky Feeders', confirmedIds: [TREATED_CALF.id] });
  return { records, loadId };
}

function shipTwoLoads() {
  const records = createTestRecords(ANIMALS);
  ANIMAL_IDS.forEach((id) => ship(records, { animalIds: [id], confirmedIds: [id] }));
  return records;
}

describe('shipping', () => {
  test('lists an animal first through its clear date', () => {
    const listTags = (date) => checkLoad([CLEAR_CALF, TREATED_CALF], date).map(({ animal }) => animal.tag);
    expect([listTags(TEST_TODAY), listTags('2026-10-23')]).toEqual([
      ['10', '2'],
      ['2', '10'],
    ]);
  });

  test('refuses the load when an animal was treated after the check', () => {
    const records = createTestRecords(ANIMALS);
    records.apply(treatGroup, { animalIds: [CLEAR_CALF.id], products: PRODUCTS, date: TEST_TODAY });
    expect(() => ship(records, { confirmedIds: [TREATED_CALF.id] })).toThrow('2 is in withdrawal');
  });

  test('stores an override only for the confirmed animal', () => {
    expect([...shipBothCalves().records.herd.values()]).toMatchObject([
      { status: 'sold', withdrawalOverrides: [{ saleDate: TEST_TODAY }] },
      { status: 'sold', withdrawalOverrides: [] },
    ]);
  });
});

describe('past loads', () => {
  test('keep two loads of one day apart', () => {
    expect(listLoadTags(getLoads(shipTwoLoads()))).toEqual([['10'], ['2']]);
  });

  test('group sales by date when no load is stored', () => {
    expect(listLoadTags(listLoads(shipTwoLoads().herd))).toEqual([['2', '10']]);
  });

  test('list a returned animal only on the load that it was shipped on again', () => {
    const { records } = shipBothCalves();
    records.apply(returnAnimal, { animalId: CLEAR_CALF.id });
    ship(records, { animalIds: [CLEAR_CALF.id] });
    expect(listLoadTags(getLoads(records))).toEqual([['10'], ['2']]);
  });

  test('do not take back a returned animal that is sold singly that day', () => {
    const { records } = shipBothCalves();
    records.apply(returnAnimal, { animalId: CLEAR_CALF.id });
    records.apply(setAnimalStatus, { animalId: CLEAR_CALF.id, status: 'sold', date: TEST_TODAY });
    expect(listLoadTags(getLoads(records))).toEqual([['10'], ['2']]);
  });

  test('can be returned to the herd', () => {
    const { records, loadId } = shipBothCalves();
    records.apply(returnLoad, loadId);
    expect([...records.herd.values()].map(({ status }) => status)).toEqual(['active', 'active']);
  });

  test('cannot be returned once a tag has been reused', () => {
    const { records, loadId } = shipBothCalves();
    records.apply(addAnimals, [{ tag: '10', sex: 'cow' }]);
    expect(() => records.apply(returnLoad, loadId)).toThrow('10: Tag already in use');
  });
});

describe('the load sheet', () => {
  const lines = buildLoadSheetRows(getLoads(shipBothCalves().records)[0], 'Bar K').map((row) =>
    row.join('|'),
  );

  test('starts with a summary', () => {
    expect(lines.slice(1, 6)).toEqual([
      'Ranch|Bar K',
      'Buyer|Big Sky Feeders',
      'Shipping date|2026-10-22',
      'Head|2|1 heifer, 1 bull',
      'In withdrawal|1',
    ]);
  });

  test('gives each animal’s withdrawal and treatments in tag order, without notes', () => {
    expect(lines.slice(8)).toEqual([
      '2|Heifer|Angus|2026-03-12|Clear|No treatments recorded',
      '10|Bull|Angus|2026-03-12|Meat withdrawal through 2026-10-22|Oxytetracycline|2026-09-24|54|mL|SC|||L7|||28|2026-10-22||',
    ]);
  });
});
