import { randomUUID } from 'node:crypto';
import { planImport } from '../../src/domain/herd/csv/importPlan';
import { createHerd } from '../../src/domain/herd/records';
import { readImportRows, readSpreadsheet } from '../../src/services/herd/csv/csvImport';
import { createBytesReader } from '../../src/services/zip/zipReader';
import { toDateString } from '../../src/utils/dates';

/** Plans an import into an empty herd. The rows that the app would ask about count as rejected. */
async function parseHerdCsv(bytes) {
  const today = toDateString(Date.now());
  const { table, mapping } = await readSpreadsheet(createBytesReader(bytes));
  if (mapping.tag === null) throw new Error('No column has a header for the tag, such as "Tag" or "Calf #"');
  const rows = await readImportRows(table, { mapping, answers: {}, today });
  const { animals, rejectedRows, questions } = planImport(createHerd([]), rows, {
    today,
    createId: randomUUID,
  });
  return {
    animals: animals.map(({ id, damId, ...fields }) => fields),
    rejectedRowCount: rejectedRows.length,
    rejectedRows: rejectedRows.map(({ tag, reason }) => ({ tag, reason })),
    questions: questions.map(({ text }) => text),
  };
}

export const HERD_PARSERS = { 'herd-csv': parseHerdCsv };
