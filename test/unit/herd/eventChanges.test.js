import { addCalving, deleteCalving, updateCalving } from '../../../src/domain/herd/calvingChanges';
import { createHerd } from '../../../src/domain/herd/records';
import { suggestCalfTag } from '../../../src/domain/herd/tags';
import { addTreatments, updateTreatment } from '../../../src/domain/herd/treatmentChanges';
import {
  findActiveAnimal,
  buildAnimal,
  buildCalvingInput,
  buildTreatmentInput,
  runChange,
} from '../../fixtures/herdFixtures';

const HEIFER = buildAnimal({ tag: '412', sex: 'heifer', birthDate: '2024-03-09', treatments: [{}] });
const STEER = buildAnimal({ tag: 'S1', sex: 'steer' });
const HERD = createHerd([HEIFER, STEER]);

describe('calvings', () => {
  const recordCalving = (fields, { herd = HERD, damId = HEIFER.id } = {}) =>
    runChange(herd, addCalving, {
      damId,
      fields: buildCalvingInput({ calfTag: '412-26', shouldAddCalf: true, ...fields }),
    });
  const calvedHerd = recordCalving({ calfSex: 'bull' });
  const calf = findActiveAnimal(calvedHerd, '412-26');
  const [calving] = calvedHerd.get(HEIFER.id).calvings;
  const editCalving = (herd, fields) =>
    runChange(herd, updateCalving, {
      damId: HEIFER.id,
      calvingId: calving.id,
      fields: { ...calving, ...fields },
    });

  test('a heifer that calves becomes a cow', () => {
    expect(calvedHerd.get(HEIFER.id).sex).toBe('cow');
  });

  test('the added calf is linked, and takes the date and the dam’s breed', () => {
    expect(calf).toMatchObject({
      id: calving.calfId,
      damId: HEIFER.id,
      birthDate: '2026-03-12',
      breed: 'Angus',
    });
  });

  test('a calf born dead is recorded but not added', () => {
    const herd = recordCalving({ isBornDead: true });
    expect(herd.size).toBe(HERD.size);
    expect(herd.get(HEIFER.id).calvings).toMatchObject([{ isBornDead: true, calfId: null }]);
  });

  test.each([
    ['the dam’s own birth date', { date: '2024-03-09' }, 'date'],
    ['a calf to add without a tag', { calfTag: '' }, 'calfTag'],
    ['a calf with its dam’s tag', { calfTag: '412' }, 'calfTag'],
  ])('refuses %s', (_name, fields, field) => {
    expect(() => recordCalving(fields)).toThrow(expect.objectContaining({ field }));
  });

  test('a steer cannot calve', () => {
    expect(() => recordCalving({}, { damId: STEER.id })).toThrow('cannot calve');
  });

  test('suggests the dam’s tag with the year, then a suffix for a twin', () => {
    expect(suggestCalfTag(HERD, HEIFER, '2026-03-12')).toBe('412-26');
    expect(suggestCalfTag(calvedHerd, HEIFER, '2026-03-12')).toBe('412-26B');
  });

  test('an edit reaches the calf', () => {
    const herd = editCalving(calvedHerd, { date: '2026-03-13', calfTag: 'C1', calfSex: 'heifer' });
    expect(herd.get(calf.id)).toMatchObject({ birthDate: '2026-03-13', tag: 'C1', sex: 'heifer' });
  });

  test('an edit does not turn a steer back into a bull', () => {
    const herd = new Map(calvedHerd).set(calf.id, { ...calf, sex: 'steer' });
    expect(editCalving(herd, { ease: 2 }).get(calf.id).sex).toBe('steer');
  });

  test('deleting a calving keeps the calf', () => {
    const herd = runChange(calvedHerd, deleteCalving, { damId: HEIFER.id, calvingId: calving.id });
    expect(herd.get(HEIFER.id).calvings).toEqual([]);
    expect(herd.get(calf.id)).toBe(calf);
  });
});

describe('treatments', () => {
  const treatAll = (...treatments) =>
    runChange(HERD, addTreatments, {
      animalIds: [...HERD.keys()],
      treatments: treatments.map(buildTreatmentInput),
    });

  test('each animal gets its own record of each product', () => {
    const treatments = [...treatAll({}, { product: 'Ivermectin' }).values()].flatMap((animal) =>
      animal.treatments.slice(-2),
    );
    expect(new Set(treatments.map(({ id }) => id)).size).toBe(4);
    expect(treatments.map(({ animalId }) => animalId)).toEqual([HEIFER.id, HEIFER.id, STEER.id, STEER.id]);
  });

  test('refuses a date before birth', () => {
    expect(() => treatAll({ date: '2024-03-08' })).toThrow('before 412 was born');
  });

  test('an edit recomputes the clear dates', () => {
    const fields = buildTreatmentInput({ date: '2026-10-01', meatWithdrawalDays: 10, milkWithdrawalDays: 2 });
    const herd = runChange(HERD, updateTreatment, {
      animalId: HEIFER.id,
      treatmentId: HEIFER.treatments[0].id,
      fields,
    });
    expect(herd.get(HEIFER.id).treatments).toMatchObject([
      { meatClearDate: '2026-10-11', milkClearDate: '2026-10-03' },
    ]);
  });
});
