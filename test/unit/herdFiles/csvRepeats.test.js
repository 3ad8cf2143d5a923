import { buildAnimal } from '../../fixtures/herdFixtures';
import { importCsv, planCsv, startServices } from '../../support/herdFileActions';

const SOLD = { status: 'sold', statusDate: '2025-10-15' };

describe('a reused tag without a birth date', () => {
  const REUSED_TAG_LINES = ['Tag,Sex,Date sold', '12,steer,10/15/24', '12,steer,10/15/25', '12,heifer,'];

  test('is a new animal when the sold one cannot have been of that sex', async () => {
    const plan = await planCsv(['Tag,Sex', '12,heifer'], { animals: [buildAnimal({ tag: '12', ...SOLD })] });
    expect(plan.animals).toHaveLength(1);
  });

  test('is left out when an active animal of another sex has it', async () => {
    const plan = await planCsv(['Tag,Sex', '12,steer'], { animals: [buildAnimal({ tag: '12' })] });
    expect(plan.rejectedRows[0].reason).toContain('Tag already in use in your herd');
  });

  test('is one animal for each sale within a file', async () => {
    expect((await planCsv(REUSED_TAG_LINES)).animals).toHaveLength(3);
  });

  test('adds nothing on a second import', async () => {
    const services = await startServices();
    await importCsv(services, REUSED_TAG_LINES.join('\n'));
    expect(await importCsv(services, REUSED_TAG_LINES.join('\n'))).toBe(0);
  });

  test.each([
    ['sold', 'steer', { sex: 'steer', ...SOLD }],
    ['castrated', 'bull', { sex: 'steer' }],
    ['castrated and sold', 'bull', { sex: 'steer', ...SOLD }],
    ['calved', 'heifer', { sex: 'cow', updatedAt: '2026-10-22T23:00:00.000Z' }],
    ['calved and sold', 'heifer', { sex: 'cow', updatedAt: '2026-10-22T23:00:00.000Z', ...SOLD }],
  ])('adds nothing when the animal has since been %s', async (_change, sex, fields) => {
    const plan = await planCsv(['Tag,Sex', `12,${sex}`], {
      animals: [{ ...buildAnimal({ tag: '12' }), ...fields }],
    });
    expect(plan.animals).toEqual([]);
  });

  describe('that may be a sold animal', () => {
    const planSteer = (answers) =>
      planCsv(['Tag,Sex', '12,steer'], {
        animals: [buildAnimal({ tag: '12', sex: 'steer', ...SOLD })],
        answers,
      });

    test('is asked about', async () => {
      expect((await planSteer()).questions).toMatchObject([{ key: 'reusedTag' }]);
    });

    test('is added when the user says that it is another', async () => {
      expect((await planSteer({ reusedTag: 'other' })).animals).toHaveLength(1);
    });

    test('is skipped when the user says that it is the same', async () => {
      expect(await planSteer({ reusedTag: 'same' })).toMatchObject({ animals: [], existingCount: 1 });
    });
  });
});

describe('an animal in the herd', () => {
  const CALF_LINES = ['Tag,Sex,DOB,Dam', '601,bull,3/1/26,412'];
  const calf = buildAnimal({ tag: '601', sex: 'bull', birthDate: '2026-03-01' });
  const cow = buildAnimal({ tag: '412' });

  test('gets the dam that was imported after it', async () => {
    const services = await startServices();
    for (const text of [CALF_LINES.join('\n'), 'Tag,Sex\n412,cow', CALF_LINES.join('\n')]) {
      await importCsv(services, text);
    }
    const animals = [...services.herdStore.getSnapshot().herd.values()];
    const findAnimal = (tag) => animals.find((animal) => animal.tag === tag);
    expect(findAnimal('601').damId).toBe(findAnimal('412').id);
  });

  test('keeps the dam that it has', async () => {
    const animals = [{ ...calf, damId: 'id-9' }, buildAnimal({ tag: '9' }), cow];
    expect((await planCsv(CALF_LINES, { animals })).damLinks).toEqual([]);
  });

  test('never gets its own descendant as dam', async () => {
    const animals = [cow, buildAnimal({ tag: '9', damId: cow.id })];
    expect((await planCsv(['Tag,Sex,Dam', '412,cow,9'], { animals })).damLinks).toEqual([]);
  });

  test('gets no dam when two rows match it', async () => {
    const plan = await planCsv([...CALF_LINES, '601,bull,3/1/26,'], { animals: [calf, cow] });
    expect(plan.damLinks).toEqual([]);
  });
});
