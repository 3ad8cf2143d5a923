import { strFromU8 } from 'fflate';
import { UserFacingError } from '../../../domain/errors';
import { parseCsvTable } from '../../../domain/herd/csv/csvTable';
import { detectColumnMapping } from '../../../domain/herd/csv/importColumns';
import { createRowReader } from '../../../domain/herd/csv/importRows';
import { mapWithProgress, splitIntoBatches } from '../progress';

const MAX_FILE_MB = 10;
const ROWS_PER_BATCH = 20;
const UNREADABLE_TEXT_MESSAGE =
  'This file is not UTF-8 CSV text. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8”.';

/** Resolves to `{ table, mapping }` for the file of `reader`: its rows, and the columns that were recognised. */
export async function readSpreadsheet(reader) {
  if (reader.size > MAX_FILE_MB * 2 ** 20) {
    throw new UserFacingError(`This file is over ${MAX_FILE_MB} MB. Split it into smaller files.`);
  }
  const text = strFromU8(await reader.readBytes(0, reader.size));
  // NUL comes from UTF-16 and from binary files such as workbooks.
  if (text.includes('\0')) throw new UserFacingError(UNREADABLE_TEXT_MESSAGE);
  const table = parseCsvTable(text);
  return { table, mapping: detectColumnMapping(table) };
}

/** Resolves to the rows that `planImport` takes. `options` are those of `createRowReader`. */
export async function readImportRows(table, options, onProgress) {
  const readRow = createRowReader(table, options);
  const batches = splitIntoBatches(table.rows, ROWS_PER_BATCH);
  return (await mapWithProgress(batches, (rows) => rows.map(readRow), onProgress)).flat();
}
