import {
  addAnimals,
  deleteAnimal,
  markAnimals,
  returnToHerd,
  setAnimalStatus,
  updateAnimal,
} from '../../../src/domain/herd/animalChanges';
import { addCalving } from '../../../src/domain/herd/calvingChanges';
import { createHerd } from '../../../src/domain/herd/records';
import {
  findActiveAnimal,
  buildAnimal,
  buildCalvingInput,
  runChange,
  TEST_TODAY,
} from '../../fixtures/herdFixtures';

const COW = buildAnimal({ tag: 'A12', birthDate: '2022-03-09', treatments: [{ date: '2026-10-01' }] });
const SOLD_COW = buildAnimal({ tag: 'a12', status: 'sold', statusDate: '2025-10-01' });
const BULL = buildAnimal({ tag: '041', sex: 'bull' });
const HERD = runChange(createHerd([COW, SOLD_COW, BULL]), addCalving, {
  damId: COW.id,
  fields: buildCalvingInput({ calfTag: 'C8', shouldAddCalf: true }),
});
const CALF = findActiveAnimal(HERD, 'C8');
const addSteers = (...tags) =>
  runChange(
    HERD,
    addAnimals,
    tags.map((tag) => ({ tag, sex: 'steer' })),
  );
const editAnimal = ({ id }, fields) => runChange(HERD, updateAnimal, { animalId: id, fields });

describe('tags', () => {
  test('an active tag is taken in any case', () => {
    expect(() => addSteers('c8')).toThrow('Tag already in use');
  });

  test('a tag cannot repeat within one batch', () => {
    expect(() => addSteers('S1', 's1')).toThrow('Tag already in use');
  });

  test('leading zeros make a different tag', () => {
    expect(findActiveAnimal(addSteers('41'), '41').sex).toBe('steer');
  });

  test('a sold animal can be edited while another has its tag', () => {
    expect(editAnimal(SOLD_COW, { notes: 'Open' }).get(SOLD_COW.id).notes).toBe('Open');
  });

  test('returning to the herd checks the tag again', () => {
    expect(() => runChange(HERD, returnToHerd, { animalId: SOLD_COW.id })).toThrow('Tag already in use');
  });
});

describe('editing', () => {
  test.each([
    ['a male dam', CALF, { damId: BULL.id }, 'must be a cow or a heifer'],
    ['a dam younger than her calf', CALF, { birthDate: '2022-03-09' }, 'born before her calf'],
    ['an animal as its own dam', SOLD_COW, { damId: SOLD_COW.id }, 'descend from itself'],
    ['a descendant as dam', COW, { damId: CALF.id, birthDate: null }, 'descend from itself'],
    ['a dam sold before the calving', CALF, { damId: SOLD_COW.id }, 'a12 was not in the herd'],
    ['a male sex with calves', COW, { sex: 'steer' }, 'with calves'],
    ['a birth after a calving', COW, { birthDate: '2026-03-12' }, 'before her first calving'],
    ['a birth after a sale', SOLD_COW, { birthDate: '2025-10-02' }, 'after a treatment, sale or death'],
  ])('refuses %s', (_name, animal, fields, message) => {
    expect(() => editAnimal(animal, fields)).toThrow(message);
  });

  test('a calf’s new tag and birth date reach its calving', () => {
    const herd = editAnimal(CALF, { tag: 'C9', birthDate: '2026-03-14' });
    expect(herd.get(COW.id).calvings[0]).toMatchObject({ calfTag: 'C9', date: '2026-03-14' });
  });

  test('a calf’s corrected sex reaches its calving', () => {
    expect(editAnimal(CALF, { sex: 'bull' }).get(COW.id).calvings[0].calfSex).toBe('bull');
  });

  test('a steer stays a bull calf in its calving', () => {
    expect(editAnimal(CALF, { sex: 'steer' }).get(COW.id).calvings[0].calfSex).toBe('bull');
  });

  test('a calf given another dam takes its calving to her', () => {
    const heifer = buildAnimal({ tag: 'H1', sex: 'heifer' });
    const input = { animalId: CALF.id, fields: { damId: heifer.id } };
    const herd = runChange(createHerd([...HERD.values(), heifer]), updateAnimal, input);
    expect([herd.get(COW.id), herd.get(heifer.id)]).toMatchObject([
      { calvings: [] },
      { sex: 'cow', calvings: [{ damId: heifer.id, calfId: CALF.id }] },
    ]);
  });

  test('a calf left without a dam is unlinked from its calving', () => {
    expect(editAnimal(CALF, { damId: null }).get(COW.id).calvings[0].calfId).toBeNull();
  });
});

describe('deleting', () => {
  test('a dam leaves her calf, with no dam', () => {
    const herd = runChange(HERD, deleteAnimal, { animalId: COW.id });
    expect(herd.has(COW.id)).toBe(false);
    expect(herd.get(CALF.id).damId).toBeNull();
  });

  test('a calf leaves its calving, with its tag', () => {
    const herd = runChange(HERD, deleteAnimal, { animalId: CALF.id });
    expect(herd.get(COW.id).calvings[0]).toMatchObject({ calfId: null, calfTag: 'C8' });
  });
});

describe('status', () => {
  const sale = { animalIds: [BULL.id, COW.id], status: 'sold', date: TEST_TODAY };
  const soldHerd = runChange(HERD, markAnimals, { ...sale, confirmedIds: [COW.id] });

  test('an unconfirmed sale in withdrawal is refused', () => {
    expect(() => runChange(HERD, markAnimals, sale)).toThrow('A12 is in withdrawal');
  });

  test('a confirmed sale stores an override on that animal only', () => {
    expect(soldHerd.get(COW.id).withdrawalOverrides).toMatchObject([
      { saleDate: TEST_TODAY, meatClearDate: '2026-10-29' },
    ]);
    expect(soldHerd.get(BULL.id)).toMatchObject({
      status: 'sold',
      statusDate: TEST_TODAY,
      withdrawalOverrides: [],
    });
  });

  test('a death in withdrawal needs no confirmation', () => {
    expect(runChange(HERD, markAnimals, { ...sale, status: 'dead' }).get(COW.id).status).toBe('dead');
  });

  test('a sale before the latest treatment is refused', () => {
    const input = { ...sale, date: '2026-03-01', confirmedIds: [COW.id] };
    expect(() => runChange(HERD, markAnimals, input)).toThrow('A12 was given Oxytetracycline on Oct 1, 2026');
  });

  test('a death before the birth of her calf is refused', () => {
    const dam = buildAnimal({ tag: 'D1' });
    const herd = createHerd([dam, { ...CALF, damId: dam.id }]);
    const input = { animalId: dam.id, status: 'dead', date: '2026-03-11' };
    expect(() => runChange(herd, setAnimalStatus, input)).toThrow('D1 calved on Mar 12, 2026');
  });

  test('a sold animal cannot be sold again', () => {
    expect(() => runChange(soldHerd, markAnimals, sale)).toThrow('already marked sold');
  });

  test('the date of a sale can be corrected while another animal has the tag', () => {
    const input = { animalId: SOLD_COW.id, status: 'sold', date: '2025-10-05' };
    expect(runChange(HERD, setAnimalStatus, input).get(SOLD_COW.id).statusDate).toBe('2025-10-05');
  });

  test('correcting the date of a sale drops the override of the old date', () => {
    const input = { animalId: COW.id, status: 'sold', date: '2026-10-30' };
    expect(runChange(soldHerd, setAnimalStatus, input).get(COW.id).withdrawalOverrides).toEqual([]);
  });

  test('returning clears the date and keeps the override', () => {
    const cow = runChange(soldHerd, returnToHerd, { animalId: COW.id }).get(COW.id);
    expect(cow).toMatchObject({
      status: 'active',
      statusDate: null,
      withdrawalOverrides: [expect.anything()],
    });
  });
});
