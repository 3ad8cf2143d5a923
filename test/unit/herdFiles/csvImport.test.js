import { sort } from 'd3-array';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createHerd } from '../../../src/domain/herd/records';
import { animalsArbitrary } from '../../fixtures/herdArbitraries';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import { importCsv, planCsv, saveAnimals, startServices } from '../../support/herdFileActions';

async function exportTable(animals, tableName) {
  const services = await startServices();
  await saveAnimals(services, animals);
  await services.herdFiles.exportTable({ tableName, herd: services.herdStore.getSnapshot().herd });
  return services.files.sharedFiles[0];
}

async function exportRecords(animals, tableName) {
  return Papa.parse((await exportTable(animals, tableName)).text, { header: true, skipEmptyLines: true })
    .data;
}

describe('a repeated animal', () => {
  const HERD = [buildAnimal({ tag: 'A12', birthDate: '2025-03-22' })];

  test('matches the herd on tag and birth date, without regard to case', async () => {
    const plan = await planCsv(['Tag,Sex,DOB', 'a12,cow,3/22/25'], { animals: HERD });
    expect(plan).toMatchObject({ animals: [], existingCount: 1, rejectedRows: [] });
  });

  test('with another birth date cannot take an active tag', async () => {
    const { rejectedRows } = await planCsv(['Tag,Sex,DOB', 'A12,cow,3/23/25'], { animals: HERD });
    expect(rejectedRows[0].reason).toContain('Tag already in use in your herd');
  });

  test('may reuse an active tag when it is sold', async () => {
    const plan = await planCsv(['Tag,Sex,DOB,Status', 'A12,cow,3/1/12,Sold'], { animals: HERD });
    expect(plan.animals).toHaveLength(1);
  });

  test('within the file names the first row', async () => {
    const { rejectedRows } = await planCsv(['Tag,Sex,DOB', '1,cow,', '1,cow,', '1,cow,3/1/20']);
    expect(rejectedRows.map(({ reason }) => reason)).toEqual([
      'The same animal as row 2',
      'Tag already in use in row 2',
    ]);
  });
});

describe('a dam', () => {
  test('is found later in the file', async () => {
    const [calf, cow] = (await planCsv(['Tag,Sex,Dam', '1,bull,041', '041,cow,'])).animals;
    expect(calf.damId).toBe(cow.id);
  });

  test('is found in the herd', async () => {
    const plan = await planCsv(['Tag,Sex,Dam', '1,bull,a12'], { animals: [buildAnimal()] });
    expect(plan.animals[0].damId).toBe('id-A12');
  });

  test('is found by the record id of the file', async () => {
    const plan = await planCsv(['id,ear_tag,sex,dam_animal_id', '9,1,bull,1', '1,77,cow,']);
    expect(plan.animals[0].damTag).toBe('77');
  });

  test('is found by tag in a "Dam ID" column that names no record', async () => {
    const plan = await planCsv(['ID,Tag,Sex,Dam ID', '1,5,bull,77', '2,77,cow,']);
    expect(plan.animals[0].damTag).toBe('77');
  });

  test('with a reused tag is the cow that was in the herd at the birth', async () => {
    const animals = [
      buildAnimal({
        id: 'first',
        tag: '9',
        birthDate: '2008-03-01',
        status: 'sold',
        statusDate: '2019-10-01',
      }),
      buildAnimal({ id: 'second', tag: '9', birthDate: '2020-03-01' }),
    ];
    const plan = await planCsv(['Tag,Sex,DOB,Dam', '1,cow,3/1/18,9', '2,bull,3/1/26,9'], { animals });
    expect(plan.animals.map(({ damId }) => damId)).toEqual(['first', 'second']);
  });

  test('that is not a female on record goes to the notes', async () => {
    const plan = await planCsv(['Tag,Sex,Dam,Notes', '1,heifer,2,Polled', '2,bull,,']);
    expect(plan).toMatchObject({
      unlinkedDamCount: 1,
      animals: [{ damId: null, notes: 'Polled\nDam 2' }, {}],
    });
  });

  test('never descends from her calf', async () => {
    const { animals } = await planCsv(['Tag,Sex,Dam', '1,cow,2', '2,cow,1', '3,cow,3']);
    expect(animals.map(({ damTag }) => damTag)).toEqual(['2', null, null]);
  });
});

describe('the export', () => {
  test('of animals imports back equal, and a second import adds nothing', async () => {
    function describeAnimals(herd) {
      const describeFields = ({ tag, sex, breed, birthDate, status, statusDate, notes }) => [
        tag,
        sex,
        breed,
        birthDate,
        status,
        statusDate,
        notes,
      ];
      return sort(
        [...herd.values()].map((animal) =>
          JSON.stringify([describeFields(animal), animal.damId && describeFields(herd.get(animal.damId))]),
        ),
      );
    }
    async function expectRoundTrip(animals) {
      const { bytes } = await exportTable(animals, 'animals');
      const target = await startServices();
      await importCsv(target, bytes);
      expect(describeAnimals(target.herdStore.getSnapshot().herd)).toEqual(
        describeAnimals(createHerd(animals)),
      );
      expect(await importCsv(target, bytes)).toBe(0);
    }
    await fc.assert(fc.asyncProperty(animalsArbitrary, expectRoundTrip), { seed: 1, numRuns: 60 });
  });

  test('lists sold and dead animals, in tag order', async () => {
    const animals = [buildAnimal({ tag: '10', status: 'dead' }), buildAnimal({ tag: '2', status: 'sold' })];
    expect(await exportRecords(animals, 'animals')).toMatchObject([
      { Tag: '2', Status: 'Sold' },
      { Tag: '10', Status: 'Dead' },
    ]);
  });

  test('of treatments has the clear dates, and keeps a formula as text', async () => {
    const animals = [buildAnimal({ treatments: [{ notes: '=HYPERLINK("x")' }] })];
    expect(await exportRecords(animals, 'treatments')).toMatchObject([
      {
        Tag: 'A12',
        Dose: '54',
        'Meat clear date': '2026-11-19',
        'Milk withdrawal days': '',
        Notes: `'=HYPERLINK("x")`,
      },
    ]);
  });

  test('of calvings has one row for each, across batches', async () => {
    const records = await exportRecords(generateAnimals(60), 'calvings');
    expect(records).toHaveLength(30);
    expect(records.at(-1)).toMatchObject({
      'Dam tag': '59',
      'Calf tag': '60',
      Ease: 'No help',
      'Birth weight (lb)': '78',
    });
  });
});
