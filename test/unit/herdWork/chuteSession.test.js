import { markAnimals, updateAnimal } from '../../../src/domain/herd/animalChanges';
import {
  addAndTreatInChute,
  countChuteAnimals,
  finishChuteSession,
  setChuteDate,
  startChuteSession,
  treatInChute,
  undoInChute,
} from '../../../src/domain/herd/work/chuteSession';
import { buildAnimal, generateAnimals, TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf, CHUTE_OPTIONS, createTestRecords } from '../../fixtures/herdWorkFixtures';

const CALF = buildCalf('1');
const NEXT_DAY = '2026-10-23';
const countAnimals = (records) => countChuteAnimals(records.context.metadata.chuteSession);

function startSession(animals = [CALF, buildCalf('2')]) {
  const records = createTestRecords(animals);
  records.apply(startChuteSession, CHUTE_OPTIONS);
  return records;
}

function startWithTreatedCalf() {
  const records = startSession();
  records.apply(treatInChute, { animalId: CALF.id, shouldCastrate: true });
  return records;
}

test('a confirmed animal is treated and counted', () => {
  const records = startWithTreatedCalf();
  expect(records.getAnimal('1').treatments).toHaveLength(3);
  expect(countAnimals(records)).toBe(1);
});

test('a finished session takes no more animals', () => {
  const records = startSession();
  records.apply(finishChuteSession);
  expect(() => records.apply(treatInChute, { animalId: CALF.id })).toThrow('has been finished');
});

test('the undo history is bounded, and the count is not', () => {
  const animals = generateAnimals(30, { eventsPerAnimal: 0 });
  const records = startSession(animals);
  animals.forEach(({ id }) => records.apply(treatInChute, { animalId: id }));
  expect(records.context.metadata.chuteSession.receipts).toHaveLength(20);
  expect(countAnimals(records)).toBe(30);
});

describe('a repeat', () => {
  test('is refused unless confirmed', () => {
    const records = startWithTreatedCalf();
    expect(() => records.apply(treatInChute, { animalId: CALF.id })).toThrow('Already through the chute');
  });

  test('includes an animal given every product that day outside the session', () => {
    const records = startSession([buildCalf('1', { treatments: CHUTE_OPTIONS.products })]);
    expect(() => records.apply(treatInChute, { animalId: CALF.id })).toThrow('Already had 7-way');
  });

  test('of one product does not hold back the others', () => {
    const records = startSession([buildCalf('1', { treatments: [{ product: '7-Way' }] })]);
    records.apply(treatInChute, { animalId: CALF.id });
    const products = records.getAnimal('1').treatments.map(({ product }) => product);
    expect(products).toEqual(['7-Way', '5-way', 'Implant']);
  });

  test('is recorded when confirmed, and the animal counts once', () => {
    const records = startWithTreatedCalf();
    records.apply(treatInChute, { animalId: CALF.id, isRepeatConfirmed: true });
    expect(records.getAnimal('1').treatments).toHaveLength(6);
    expect(countAnimals(records)).toBe(1);
  });

  test('is undone without the first pass', () => {
    const records = startWithTreatedCalf();
    const treatedCalf = records.getAnimal('1');
    records.apply(treatInChute, { animalId: CALF.id, isRepeatConfirmed: true });
    records.apply(undoInChute, CALF.id);
    expect(records.getAnimal('1')).toEqual(treatedCalf);
    expect(countAnimals(records)).toBe(1);
  });
});

describe('undo', () => {
  test('removes the treatments and makes the steer a bull again', () => {
    const records = startWithTreatedCalf();
    expect(records.getAnimal('1').sex).toBe('steer');
    records.apply(undoInChute, CALF.id);
    expect(records.getAnimal('1')).toEqual(CALF);
  });

  test('reaches an earlier animal without touching a later one', () => {
    const records = startWithTreatedCalf();
    records.apply(treatInChute, { animalId: 'id-2' });
    records.apply(undoInChute, CALF.id);
    expect(records.context.metadata.chuteSession.animalIds).toEqual(['id-2']);
  });

  test('is refused for an animal that has been sold', () => {
    const records = startWithTreatedCalf();
    const animalIds = [CALF.id];
    records.apply(markAnimals, { animalIds, status: 'sold', date: TEST_TODAY, confirmedIds: animalIds });
    expect(() => records.apply(undoInChute, CALF.id)).toThrow('1 is marked sold');
  });

  test('deletes an animal that was added at the chute', () => {
    const records = startSession();
    records.apply(addAndTreatInChute, { tag: '777', sex: 'heifer' });
    records.apply(undoInChute, records.getAnimal('777').id);
    expect(records.getAnimal('777')).toBeUndefined();
  });

  test('deletes a calf that was added with its dam', () => {
    const records = startSession([buildAnimal({ tag: '412' })]);
    records.apply(addAndTreatInChute, { tag: '412-26', sex: 'heifer', damId: 'id-412' });
    records.apply(undoInChute, records.getAnimal('412-26').id);
    expect(records.getAnimal('412-26')).toBeUndefined();
  });

  test('keeps an added animal that has since been edited', () => {
    const records = startSession();
    records.apply(addAndTreatInChute, { tag: '777', sex: 'heifer' });
    const animalId = records.getAnimal('777').id;
    records.apply(updateAnimal, { animalId, fields: { notes: 'Bought' } });
    records.apply(undoInChute, animalId);
    expect(records.getAnimal('777')).toMatchObject({ notes: 'Bought', treatments: [] });
  });
});

describe('on a later day', () => {
  function resumeNextDay() {
    const records = startWithTreatedCalf();
    records.context.today = NEXT_DAY;
    return records;
  }

  test('nothing is recorded until the date is chosen', () => {
    expect(() => resumeNextDay().apply(treatInChute, { animalId: 'id-2' })).toThrow('The day has changed');
  });

  test.each([NEXT_DAY, TEST_TODAY])('further animals take the chosen date %s', (date) => {
    const records = resumeNextDay();
    records.apply(setChuteDate, date);
    records.apply(treatInChute, { animalId: 'id-2' });
    expect([...records.herd.values()].map(({ treatments }) => treatments[0].date)).toEqual([
      TEST_TODAY,
      date,
    ]);
  });

  test('an animal from the first day is still a repeat', () => {
    const records = resumeNextDay();
    records.apply(setChuteDate, NEXT_DAY);
    expect(() => records.apply(treatInChute, { animalId: CALF.id })).toThrow('Already through the chute');
  });
});
