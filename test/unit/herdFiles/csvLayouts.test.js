import { parseCsvTable } from '../../../src/domain/herd/csv/csvTable';
import { planCsv, previewCsv, startServices } from '../../support/herdFileActions';

const listCells = (text) => parseCsvTable(text).rows.map(({ cells }) => cells);

describe('the table', () => {
  test.each([',', ';', '\t'])('may be delimited by %j under a title with commas', (delimiter) => {
    const text = ['Lazy K, Big Timber, MT', '', `Tag${delimiter}Sex`, `007${delimiter}cow`].join('\n');
    expect(listCells(text)).toEqual([['007', 'cow']]);
  });

  test('may mix line endings', () => {
    expect(listCells('Tag,Sex\r\n1,cow\r2,cow\n3,cow')).toHaveLength(3);
  });

  test('numbers rows as a spreadsheet does', () => {
    const { rows } = parseCsvTable('Title\nTag,Notes\n1,"two\nlines"\n,\n2,');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  test('drops a header that repeats on a later page', () => {
    expect(listCells('Tag,Sex\n1,cow\nTag,Sex\n2,cow')).toHaveLength(2);
  });

  test('keeps its first row when it has no header', () => {
    expect(listCells('1;Cow\n2;Bull')).toEqual([
      ['1', 'Cow'],
      ['2', 'Bull'],
    ]);
  });

  test('keeps an earlier row whose values look like headers', () => {
    expect(listCells('Cow,Calf\n1,2\n3,Tag')).toContainEqual(['1', '2']);
  });

  test('is refused at an unclosed quotation mark', () => {
    expect(() => parseCsvTable('Tag,Notes\n1,"Gentle\n2,Wild')).toThrow('Row 2 has a stray quotation mark');
  });

  test('is refused without rows', () => {
    expect(() => parseCsvTable('Tag,Sex\n')).toThrow('no rows of animals');
  });

  test('holds 20,000 rows and no more', () => {
    const text = `Tag,Sex\n${'1,cow\n,\n'.repeat(20_000)}`;
    expect(listCells(text)).toHaveLength(20_000);
    expect(() => parseCsvTable(`${text}2,cow`)).toThrow('over 20,000 rows');
  });
});

describe('the file', () => {
  test('is refused over 10 MB without being read', async () => {
    const services = await startServices();
    const readBytes = jest.fn();
    services.files.pickFile = async () => ({ size: 10 * 2 ** 20 + 1, readBytes, release: () => {} });
    await expect(services.herdFiles.pickSpreadsheet()).rejects.toThrow('over 10 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('in UTF-16 is refused with the fix', async () => {
    const bytes = Buffer.from('Tag,Sex\n1,cow', 'utf16le');
    await expect(previewCsv(await startServices(), bytes)).rejects.toThrow('pick “CSV UTF-8”');
  });

  test('loses only the row with an unreadable character', async () => {
    const bytes = Buffer.from('Tag,Notes,Sex\n1,Angus ½,cow\n2,,cow', 'latin1');
    expect((await previewCsv(await startServices(), bytes)).plan).toMatchObject({
      animals: [{ tag: '2' }],
      rejectedRows: [{ tag: '1', reason: expect.stringContaining('“CSV UTF-8”') }],
    });
  });

  test('may have an unreadable character in a column that is not imported', async () => {
    const bytes = Buffer.from('Tag,Sex,Frame\n1,cow,5½', 'latin1');
    expect((await previewCsv(await startServices(), bytes)).plan.animals).toHaveLength(1);
  });

  test('may start with a byte order mark', async () => {
    expect((await planCsv(['\uFEFFTag,Sex', '1,cow'])).animals).toHaveLength(1);
  });
});
