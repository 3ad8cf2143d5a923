import { deleteAnimal } from '../../../src/domain/herd/animalChanges';
import { createHerd } from '../../../src/domain/herd/records';
import {
  getGroupClearDates,
  listPreviousProducts,
  mergeProducts,
  selectTreatableHerd,
  setProduct,
  treatGroup,
  undoGroupTreatment,
} from '../../../src/domain/herd/work/groupTreatment';
import { buildAnimal, TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf, createTestRecords, PRODUCTS } from '../../fixtures/herdWorkFixtures';

const BULL_CALF = buildCalf('1', { treatments: [{ date: '2026-05-01' }] });
const HEIFER_CALF = buildCalf('2', { sex: 'heifer' });
const ANIMAL_IDS = [BULL_CALF.id, HEIFER_CALF.id];
const INPUT = { animalIds: ANIMAL_IDS, products: PRODUCTS, date: TEST_TODAY, castratedIds: ANIMAL_IDS };

function treatCalves() {
  const records = createTestRecords([BULL_CALF, HEIFER_CALF]);
  return { records, receipts: records.apply(treatGroup, INPUT).receipts };
}

test('each animal gets every product with its clear date', () => {
  const { treatments } = treatCalves().records.getAnimal('2');
  expect(treatments.map(({ meatClearDate }) => meatClearDate)).toEqual([
    '2026-11-12',
    '2026-12-21',
    TEST_TODAY,
  ]);
});

test('only a bull becomes a steer', () => {
  expect([...treatCalves().records.herd.values()].map(({ sex }) => sex)).toEqual(['steer', 'heifer']);
});

test('a sold animal is refused', () => {
  const records = createTestRecords([BULL_CALF, { ...HEIFER_CALF, status: 'sold', statusDate: TEST_TODAY }]);
  expect(() => records.apply(treatGroup, INPUT)).toThrow('2 is marked sold.');
});

test('undo restores the animals as they were', () => {
  const { records, receipts } = treatCalves();
  records.apply(undoGroupTreatment, receipts);
  expect([...records.herd.values()]).toEqual([BULL_CALF, HEIFER_CALF]);
});

test('undo skips an animal that has been deleted', () => {
  const { records, receipts } = treatCalves();
  records.apply(deleteAnimal, { animalId: HEIFER_CALF.id });
  records.apply(undoGroupTreatment, receipts);
  expect([...records.herd.values()]).toEqual([BULL_CALF]);
});

describe('an animal that had one of the products on that date', () => {
  const cow = buildAnimal({ treatments: [PRODUCTS[0]] });
  const input = { animalIds: [cow.id], products: PRODUCTS, date: TEST_TODAY };
  const listProducts = (records) => records.herd.get(cow.id).treatments.map(({ product }) => product);

  test('gets only the others', () => {
    const records = createTestRecords([cow]);
    records.apply(treatGroup, input);
    expect(listProducts(records)).toEqual(['7-way', '5-way', 'Implant']);
  });

  test('gets them all when the repeat is confirmed', () => {
    const records = createTestRecords([cow]);
    records.apply(treatGroup, { ...input, isRepeatConfirmed: true });
    expect(listProducts(records)).toEqual(['7-way', '7-way', '5-way', 'Implant']);
  });

  test('keeps the earlier treatment after an undo', () => {
    const records = createTestRecords([cow]);
    records.apply(undoGroupTreatment, records.apply(treatGroup, input).receipts);
    expect(records.herd.get(cow.id)).toEqual(cow);
  });
});

test('the longest withdrawal decides the group’s clear date', () => {
  expect(getGroupClearDates(PRODUCTS, TEST_TODAY)).toEqual({
    meatClearDate: '2026-12-21',
    milkClearDate: null,
  });
});

test('an animal born after the date cannot be picked', () => {
  const herd = createHerd([BULL_CALF, buildAnimal({ tag: '9' })]);
  expect([...selectTreatableHerd(herd, '2026-03-11').keys()]).toEqual(['id-9']);
});

test('a previous product keeps its dosage and drops its lot number', () => {
  const herd = createHerd([buildAnimal({ treatments: [{ lotNumber: 'L1' }] })]);
  expect(listPreviousProducts(herd)).toMatchObject([{ dose: 54, meatWithdrawalDays: 28, lotNumber: '' }]);
});

test('a product entered twice is given once', () => {
  const product = { ...PRODUCTS[0], product: '7-WAY', dose: 5 };
  expect(setProduct([PRODUCTS[0]], product)).toEqual([product]);
});

test('a renamed product replaces the edited one', () => {
  expect(setProduct([PRODUCTS[0]], PRODUCTS[1], PRODUCTS[0])).toEqual([PRODUCTS[1]]);
});

test('an edited product keeps its position among the choices', () => {
  const edited = { ...PRODUCTS[0], dose: 5 };
  expect(mergeProducts(PRODUCTS.slice(0, 2), [PRODUCTS[2], edited])).toEqual([
    edited,
    PRODUCTS[1],
    PRODUCTS[2],
  ]);
});
