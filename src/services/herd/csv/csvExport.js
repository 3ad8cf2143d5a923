import { strToU8 } from 'fflate';
import { createExportTable } from '../../../domain/herd/csv/exportTables';
import { buildCsv, buildCsvLines } from '../../../utils/csv';
import { mapWithProgress, splitIntoBatches } from '../progress';

const ANIMALS_PER_BATCH = 25;

/** Writes the table 'animals', 'calvings' or 'treatments' of `herd` through `appendBytes`. */
export async function writeCsvExport(appendBytes, { tableName, herd, onProgress }) {
  const { headers, animals, buildRows } = createExportTable(tableName, herd);
  function appendBatch(batch) {
    const rows = batch.flatMap(buildRows);
    if (rows.length > 0) appendBytes(strToU8(buildCsvLines(rows)));
  }
  appendBytes(strToU8(buildCsv([headers])));
  await mapWithProgress(splitIntoBatches(animals, ANIMALS_PER_BATCH), appendBatch, onProgress);
}
