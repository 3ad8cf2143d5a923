import {
  createAnimalEntries,
  DEFAULT_FILTER,
  filterEntries,
  searchEntries,
} from '../../../src/domain/herd/animalSearch';
import { formatAge } from '../../../src/domain/herd/animalText';
import { createHerd } from '../../../src/domain/herd/records';
import { listBreeds, listRecentProducts } from '../../../src/domain/herd/suggestions';
import { buildAnimal, TEST_TODAY } from '../../fixtures/herdFixtures';

const createEntries = (animals) => createAnimalEntries(animals.map(buildAnimal), TEST_TODAY);
const createTagEntries = (tags) => createEntries(tags.map((tag) => ({ tag })));
const getTags = (entries) => entries.map(({ animal }) => animal.tag);

test('tags sort naturally', () => {
  const tags = ['2', '10', '041', '41', '41-26', '100', 'A2', 'a3', 'A12'];
  expect(getTags(createTagEntries([...tags].reverse()))).toEqual(tags);
});

test('a search lists the exact tag, then prefixes, then other matches', () => {
  const entries = createTagEntries(['2B', 'B', 'B1', '7']);
  expect(getTags(searchEntries(entries, ' b '))).toEqual(['B', 'B1', '2B']);
});

test('a search matches the breed', () => {
  const entries = createEntries([{ tag: '1' }, { tag: '2', breed: 'Hereford' }]);
  expect(getTags(searchEntries(entries, 'heref'))).toEqual(['2']);
});

test.each([
  [{}, ['1', '2', '3']],
  [{ sex: 'steer' }, ['2', '3']],
  [{ isInWithdrawal: true }, ['1', '2']],
  [{ isInWithdrawal: true, sex: 'steer' }, ['2']],
  [{ isCalf: true }, ['3']],
  [{ status: 'sold' }, ['4']],
])('the filter %j selects %j', (filter, expectedTags) => {
  const entries = createEntries([
    { tag: '1', treatments: [{}] },
    { tag: '2', sex: 'steer', birthDate: '2025-03-01', treatments: [{}] },
    { tag: '3', sex: 'steer', birthDate: '2026-03-01' },
    { tag: '4', status: 'sold', statusDate: TEST_TODAY, treatments: [{}] },
  ]);
  expect(getTags(filterEntries(entries, { ...DEFAULT_FILTER, ...filter }))).toEqual(expectedTags);
});

test.each([
  ['2026-10-22', 'newborn'],
  ['2026-10-21', '1 day'],
  ['2025-03-09', '19 mo'],
  ['2024-10-22', '2 yr'],
])('an animal born on %s is "%s"', (birthDate, expectedAge) => {
  expect(formatAge(birthDate, TEST_TODAY)).toBe(expectedAge);
});

test('each product is offered once, with its latest dose, newest first', () => {
  const treatments = [
    { product: 'Ivermectin', date: '2026-05-01', dose: 10 },
    { product: 'oxytetracycline', date: '2026-09-01', dose: 54 },
    { product: 'Oxytetracycline', date: '2026-04-01', dose: 20 },
  ];
  expect(listRecentProducts(createHerd([buildAnimal({ treatments })])).map(({ dose }) => dose)).toEqual([
    54, 10,
  ]);
});

test('the herd’s own breeds are suggested first', () => {
  const herd = createHerd(['1', '2'].map((tag) => buildAnimal({ tag, breed: 'Tarentaise' })));
  expect(listBreeds(herd).slice(0, 2)).toEqual(['Tarentaise', 'Angus']);
});
