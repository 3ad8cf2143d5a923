import { useState } from 'react';
import { assignColumn } from '../../domain/herd/csv/importColumns';
import { mergeQuestions } from '../../domain/herd/csv/importQuestions';
import { useServices } from '../useServices';
import { useFileTask } from './useFileTask';

/**
 * The steps of an import into `herd`. Once a file is read, `preview` is `{ fileNumber, fileName, table, mapping,
 * answers, questions, rows, plan }`. `result` is `{ addedCount, linkedCount }` once it is saved.
 */
export function useAnimalImport(herd) {
  const { herdFiles, haptics } = useServices();
  const task = useFileTask();
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);

  /** `getInput` resolves to the file and the choices that the next preview is made from, or to null. */
  function updatePreview(getInput) {
    return task.runTask('Reading the rows', async (onProgress) => {
      const input = await getInput();
      if (!input) return;
      const { rows, plan } = await herdFiles.previewImport({ ...input, herd }, onProgress);
      setPreview({
        ...input,
        rows,
        plan,
        questions: mergeQuestions(input.questions, plan.questions, input.answers),
      });
      setResult(null);
    });
  }

  function pickFile() {
    return updatePreview(async () => {
      const spreadsheet = await herdFiles.pickSpreadsheet();
      const fileNumber = (preview?.fileNumber ?? 0) + 1;
      return spreadsheet && { ...spreadsheet, fileNumber, answers: {}, questions: [] };
    });
  }

  function setColumn(fieldName, columnIndex) {
    const mapping = assignColumn(preview.mapping, fieldName, columnIndex);
    return updatePreview(() => ({ ...preview, mapping, answers: {} }));
  }

  function answerQuestion(key, value) {
    return updatePreview(() => ({ ...preview, answers: { ...preview.answers, [key]: value } }));
  }

  function importAnimals() {
    return task.runTask('Adding the animals', async (onProgress) => {
      setResult(await herdFiles.importAnimals(preview.rows, onProgress));
      haptics.playSuccess();
    });
  }

  return { task, preview, result, pickFile, setColumn, answerQuestion, importAnimals };
}
