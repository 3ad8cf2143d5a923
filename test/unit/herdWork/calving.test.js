import { addAnimals, markAnimals, updateAnimal } from '../../../src/domain/herd/animalChanges';
import { createAnimalEntries } from '../../../src/domain/herd/animalSearch';
import { listSeasonYears, summarizeSeason } from '../../../src/domain/herd/work/calvingSeason';
import {
  addFastCalving,
  findNearbyCalving,
  undoFastCalving,
} from '../../../src/domain/herd/work/fastCalving';
import { treatGroup } from '../../../src/domain/herd/work/groupTreatment';
import { buildAnimal, buildCalvingInput, TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf, createTestRecords, PRODUCTS } from '../../fixtures/herdWorkFixtures';

const HEIFER = buildAnimal({ tag: '412', sex: 'heifer', birthDate: '2024-04-20' });

function recordCalving(records, fields, damId = HEIFER.id) {
  const input = { damId, fields: buildCalvingInput({ shouldAddCalf: true, ...fields }) };
  return records.apply(addFastCalving, input).receipt;
}

describe('fast calving', () => {
  test('calves without a tag take the dam’s number and the year', () => {
    const records = createTestRecords([HEIFER]);
    const tags = [recordCalving(records), recordCalving(records)].map(({ calving }) => calving.calfTag);
    expect(tags).toEqual(['412-26', '412-26B']);
  });

  test('a typed tag is kept', () => {
    expect(recordCalving(createTestRecords([HEIFER]), { calfTag: '7' }).calving.calfTag).toBe('7');
  });

  test('a calf born dead gets no tag and no record', () => {
    const { calving } = recordCalving(createTestRecords([HEIFER]), { isBornDead: true });
    expect(calving).toMatchObject({ calfTag: '', calfId: null });
  });

  test('undo removes the calf and makes the dam a heifer again', () => {
    const records = createTestRecords([HEIFER]);
    records.apply(undoFastCalving, recordCalving(records));
    expect([...records.herd.values()]).toEqual([HEIFER]);
  });

  test('undo never deletes a calf that has been treated', () => {
    const records = createTestRecords([HEIFER]);
    const receipt = recordCalving(records);
    records.apply(treatGroup, { animalIds: [receipt.calving.calfId], products: PRODUCTS, date: TEST_TODAY });
    expect(() => records.apply(undoFastCalving, receipt)).toThrow('412-26 has records of its own');
  });

  test('undo is refused once the calving has moved to another dam', () => {
    const records = createTestRecords([HEIFER, buildAnimal({ tag: '500' })]);
    const receipt = recordCalving(records);
    records.apply(updateAnimal, { animalId: receipt.calving.calfId, fields: { damId: 'id-500' } });
    expect(() => records.apply(undoFastCalving, receipt)).toThrow('412-26 has records of its own');
  });

  test.each([
    ['2026-12-06', true],
    ['2026-12-07', false],
    ['2026-01-01', true],
  ])('a calving on March 12 is near %s: %s', (date, isNearby) => {
    const records = createTestRecords([HEIFER]);
    recordCalving(records);
    expect(Boolean(findNearbyCalving(records.herd, records.getAnimal('412'), date))).toBe(isNearby);
  });

  test('an imported calf counts as a calving of its dam', () => {
    const { herd } = createTestRecords([
      HEIFER,
      buildCalf('7', { birthDate: '2026-03-14', damId: HEIFER.id }),
    ]);
    expect(findNearbyCalving(herd, HEIFER, '2026-03-20')).toMatchObject({ date: '2026-03-14' });
  });
});

describe('the season', () => {
  const summarize = ({ herd }) =>
    summarizeSeason(herd, createAnimalEntries(herd.values(), TEST_TODAY), '2026');
  const listTags = (entries) => entries.map(({ animal }) => animal.tag);

  test('waits for active females that turn two, or whose age is unknown', () => {
    const records = createTestRecords([
      HEIFER,
      buildAnimal({ tag: 'bought' }),
      buildAnimal({ tag: 'yearling', sex: 'heifer', birthDate: '2025-01-05' }),
      buildAnimal({ tag: 'sold', status: 'sold', statusDate: TEST_TODAY }),
      buildAnimal({ tag: 'bull', sex: 'bull' }),
    ]);
    expect(listTags(summarize(records).waiting)).toEqual(['412', 'bought']);
  });

  test('lists the newest calving first', () => {
    const records = createTestRecords([HEIFER, buildAnimal({ tag: '500' })]);
    recordCalving(records);
    recordCalving(records, { date: '2026-04-01' }, 'id-500');
    expect(listTags(summarize(records).calved)).toEqual(['500', '412']);
  });

  test('counts twins as one cow and two calves', () => {
    const records = createTestRecords([HEIFER]);
    recordCalving(records);
    recordCalving(records, { isBornDead: true });
    expect(summarize(records)).toMatchObject({ calved: { length: 1 }, liveCalfCount: 1, lossCount: 1 });
  });

  test.each([
    ['2026-10-02', 1],
    ['2026-10-03', 0],
  ])('counts a calf born on March 12 and dead on %s as %i lost', (date, lossCount) => {
    const records = createTestRecords([HEIFER]);
    records.apply(markAnimals, { animalIds: [recordCalving(records).calving.calfId], status: 'dead', date });
    expect(summarize(records).lossCount).toBe(lossCount);
  });

  describe('counts once a calf that was added with its dam', () => {
    const calfInput = { tag: '7', sex: 'steer', birthDate: '2026-03-12', damId: HEIFER.id };

    test('without a calving record', () => {
      const records = createTestRecords([HEIFER]);
      records.apply(addAnimals, [calfInput]);
      expect(summarize(records)).toMatchObject({ waiting: [], liveCalfCount: 1 });
    });

    test('after its calving was recorded', () => {
      const records = createTestRecords([HEIFER]);
      recordCalving(records, { shouldAddCalf: false });
      records.apply(addAnimals, [calfInput]);
      expect(summarize(records).liveCalfCount).toBe(1);
    });
  });

  test('offers this year and each year with a calving', () => {
    const records = createTestRecords([buildAnimal({ tag: '500' })]);
    recordCalving(records, { date: '2024-04-01' }, 'id-500');
    expect(listSeasonYears(records.herd, TEST_TODAY)).toEqual(['2026', '2024']);
  });
});
