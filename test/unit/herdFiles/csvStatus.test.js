import { parseCsvTable } from '../../../src/domain/herd/csv/csvTable';
import { planCsv, readCsvAnimal, readCsvReason } from '../../support/herdFileActions';

describe('a status', () => {
  test('of Reference leaves the row out', async () => {
    expect(await readCsvReason('Tag,Sex,Status', 'AI-5,bull,Reference')).toContain('pedigree entry');
  });

  test('follows from a sale date', async () => {
    const animal = await readCsvAnimal('Tag,Sex,Date sold', '1,cow,10/15/2025');
    expect(animal).toMatchObject({ status: 'sold', statusDate: '2025-10-15' });
  });

  test('that is unknown is asked about', async () => {
    expect((await planCsv(['Tag,Sex,Status', '1,cow,Cull'])).questions).toMatchObject([
      { key: 'status:cull' },
    ]);
  });

  test('dated before the birth rejects the row', async () => {
    expect(await readCsvReason('Tag,Sex,DOB,Date died', '1,cow,2020-01-01,2019-01-01')).toContain(
      'before it was born',
    );
  });

  test.each([
    ['Sold', 'sold'],
    ['Died', 'dead'],
  ])('follows from a date under %s', async (header, status) => {
    const animal = await readCsvAnimal(`Tag,Sex,${header}`, '1,cow,10/15/2025');
    expect(animal).toMatchObject({ status, statusDate: '2025-10-15' });
  });

  test.each([
    ['Sold', 'X', 'sold'],
    ['Sold', 'No', 'active'],
    ['Active', 'Yes', 'active'],
    ['Active', 'Dead', 'dead'],
  ])('under %s with the mark %s is %s', async (header, mark, status) => {
    expect(await readCsvAnimal(`Tag,Sex,${header}`, `1,cow,${mark}`)).toMatchObject({
      status,
      statusDate: null,
    });
  });

  test('of Open gives way to a sale date', async () => {
    const animal = await readCsvAnimal('Tag,Sex,Status,Status date,Date Sold', '1,cow,Open,9/1/25,10/15/25');
    expect(animal).toMatchObject({ status: 'sold', statusDate: '2025-10-15' });
  });

  test.each([
    ['Disposal Date', '10/15/2025'],
    ['Active', 'No'],
  ])('is asked about when %s is %s', async (header, text) => {
    const plan = await planCsv([`Tag,Sex,${header}`, `1,cow,${text}`]);
    expect(plan).toMatchObject({ animals: [], questions: [{ key: 'departure' }] });
  });

  test('takes the disposal date with the answer', async () => {
    const animal = await readCsvAnimal('Tag,Sex,Disposal Date', '1,cow,10/15/2025', { departure: 'dead' });
    expect(animal).toMatchObject({ status: 'dead', statusDate: '2025-10-15' });
  });

  test('is not read from Disposition, which is temperament', async () => {
    expect(await readCsvAnimal('Tag,Sex,Disposition', '1,cow,Calm')).toMatchObject({ status: 'active' });
  });

  test('is not taken for a header', () => {
    expect(parseCsvTable('1,Cow,Sold\n2,Cow,Active').rows).toHaveLength(2);
  });
});
