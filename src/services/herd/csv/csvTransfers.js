import { applyImportPlan, planImport } from '../../../domain/herd/csv/importPlan';
import { CSV_MIME_TYPE } from '../../../utils/csv';
import { toDateString } from '../../../utils/dates';
import { scaleProgress } from '../progress';
import { writeCsvExport } from './csvExport';
import { readImportRows, readSpreadsheet } from './csvImport';

export function createCsvTransfers({ files, clock, herdStore, snapshots, runOperation }) {
  const getToday = () => toDateString(clock.now());

  /** Resolves to `{ fileName, table, mapping }`, or to null when the user cancels. */
  async function pickSpreadsheet() {
    const file = await files.pickFile();
    if (!file) return null;
    try {
      return { fileName: file.name, ...(await readSpreadsheet(file)) };
    } finally {
      file.release();
    }
  }

  /** Resolves to `{ rows, plan }`: the rows for `importAnimals`, and the result of `planImport` for `herd`. */
  async function previewImport({ table, mapping, answers, herd }, onProgress) {
    const today = getToday();
    const rows = await readImportRows(table, { mapping, answers, today }, onProgress);
    let idCount = 0;
    return { rows, plan: planImport(herd, rows, { today, createId: () => `preview-${(idCount += 1)}` }) };
  }

  /** Plans again on the herd at the moment of the commit, and resolves to `{ addedCount, linkedCount }`. */
  function importAnimals(rows, onProgress) {
    return runOperation(async () => {
      await snapshots.takeSnapshot(await herdStore.loadHerd(), 'import', scaleProgress(onProgress, 0, 0.5));
      let plan;
      await herdStore.commitChange(
        (herd, context) => {
          plan = planImport(herd, rows, context);
          return applyImportPlan(herd, plan, context);
        },
        { onProgress: scaleProgress(onProgress, 0.5, 1) },
      );
      return { addedCount: plan.animals.length, linkedCount: plan.damLinks.length };
    });
  }

  function exportTable({ tableName, herd }, onProgress) {
    return files.shareFile({
      fileName: `rimrock-${tableName}-${getToday()}.csv`,
      mimeType: CSV_MIME_TYPE,
      writeContent: (appendBytes) => writeCsvExport(appendBytes, { tableName, herd, onProgress }),
    });
  }

  return { pickSpreadsheet, previewImport, importAnimals, exportTable };
}
