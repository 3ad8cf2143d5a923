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
