import { groups, rollup } from 'd3-array';
import { addAnimals } from '../animalChanges';
import { reviseAnimal } from '../changes';
import { isActive } from '../records';
import { createAnimalSchema } from '../schemas';
import { DUPLICATE_TAG_MESSAGE, getTagKey, indexActiveTags } from '../tags';
import { findDams } from './damLinks';
import { getIdentityKey, matchRows } from './importMatches';
import { REUSED_TAG_QUESTION } from './importQuestions';

/** Without a birth date, the animals that have had one tag differ by sex, sale or death, or record id. */
function getRowKey({ fields, partialBirthDate, recordId }) {
  const details = fields.birthDate ? [] : [partialBirthDate, fields.sex, fields.status, fields.statusDate];
  return [getIdentityKey(fields), recordId, ...details].join('/');
}

/** Sorts the results of `readRow` into new animals, animals that `herd` already has, and rejections. */
function classifyRows(herd, rows, createId) {
  const matches = matchRows(herd, rows);
  const herdTags = indexActiveTags(herd);
  const rowNumbersByIdentity = new Map();
  const rowNumbersByActiveTag = new Map();
  const classified = { newRows: [], existingRows: [], rejectedRows: [] };

  function findConflict(row) {
    const tagKey = getTagKey(row.fields.tag);
    const repeatedRowNumber = rowNumbersByIdentity.get(getRowKey(row));
    if (repeatedRowNumber) return `The same animal as row ${repeatedRowNumber}`;
    if (!isActive(row.fields)) return null;
    if (herdTags.has(tagKey))
      return `${DUPLICATE_TAG_MESSAGE} in your herd, with another sex or date of birth`;
    const ownerRowNumber = rowNumbersByActiveTag.get(tagKey);
    return ownerRowNumber ? `${DUPLICATE_TAG_MESSAGE} in row ${ownerRowNumber}` : null;
  }

  for (const [index, row] of rows.entries()) {
    const match = matches[index];
    const reason = row.reason ?? findConflict(row);
    if (match && (match.isCertain || row.reusedTagAnswer === 'same')) {
      classified.existingRows.push({ ...row, animal: match.animal });
    } else if (match && !row.reusedTagAnswer) {
      classified.rejectedRows.push({
        ...row,
        reason: `May be the ${match.animal.status} ${match.animal.sex} with this tag in your records`,
        question: REUSED_TAG_QUESTION,
      });
    } else if (reason) {
      classified.rejectedRows.push({ ...row, reason });
    } else {
      rowNumbersByIdentity.set(getRowKey(row), row.rowNumber);
      if (isActive(row.fields)) rowNumbersByActiveTag.set(getTagKey(row.fields.tag), row.rowNumber);
      classified.newRows.push({ ...row, animal: { ...row.fields, id: createId() } });
    }
  }
  return classified;
}

function indexByRecordId(rows, getValue) {
  return new Map(rows.filter((row) => row.recordId).map((row) => [row.recordId, getValue(row)]));
}

/** A "Dam ID" column in which no value names a record of the file holds tags. */
function reinterpretDamIds(rows) {
  const recordIds = new Set(rows.map((row) => row.recordId));
  if (rows.some((row) => row.damRecordId && recordIds.has(row.damRecordId))) return rows;
  return rows.map((row) => ({ ...row, damTag: row.damTag || row.damRecordId }));
}

/** Returns the rows of animals without a dam. Where several rows match one animal, its own row is unknown. */
function listLinkableRows(existingRows) {
  return groups(existingRows, (row) => row.animal)
    .filter(([animal, rows]) => !animal.damId && rows.length === 1)
    .map(([, [row]]) => row);
}

/** Returns each distinct question with the number of rows that wait for its answer. */
function listQuestions(rejectedRows) {
  const questions = rejectedRows.map((row) => row.question).filter(Boolean);
  const countRows = (repeats) => ({ ...repeats[0], rowCount: repeats.length });
  return [...rollup(questions, countRows, ({ key }) => key).values()];
}

/**
 * Decides what importing `rows`, the results of `readRow`, adds to `herd`. The `animals` of the result are
 * inputs of `addAnimals`, each with the `damTag` of its linked dam. `damLinks` give a dam to animals of `herd`.
 */
export function planImport(herd, rows, { today, createId }) {
  const { newRows, existingRows, rejectedRows } = classifyRows(herd, reinterpretDamIds(rows), createId);
  const linkableRows = listLinkableRows(existingRows);
  const dams = findDams(
    herd,
    [...newRows, ...linkableRows],
    indexByRecordId([...existingRows, ...newRows], (row) => row.animal),
  );
  const tagsByRecordId = indexByRecordId(rows, (row) => row.tag);
  const notesSchema = createAnimalSchema(today).fields.notes;

  function getUnlinkedDamTag({ animal, damTag, damRecordId }) {
    return dams.has(animal.id) ? '' : damTag || tagsByRecordId.get(damRecordId);
  }

  /** Keeps what no field can hold in the notes, where they have room. */
  function buildNotes(row) {
    const damTag = getUnlinkedDamTag(row);
    const lines = [
      row.animal.notes,
      row.partialBirthDate && `Born ${row.partialBirthDate}`,
      damTag && `Dam ${damTag}`,
    ];
    const notes = lines.filter(Boolean).join('\n');
    return notes === row.animal.notes || notesSchema.isValidSync(notes) ? notes : row.animal.notes;
  }

  return {
    animals: newRows.map((row) => {
      const dam = dams.get(row.animal.id);
      return { ...row.animal, notes: buildNotes(row), damId: dam?.id ?? null, damTag: dam?.tag ?? null };
    }),
    damLinks: linkableRows
      .filter(({ animal }) => dams.has(animal.id))
      .map(({ animal }) => ({ animal, dam: dams.get(animal.id) })),
    existingCount: existingRows.length,
    unlinkedDamCount: newRows.filter(getUnlinkedDamTag).length,
    partialBirthDateCount: newRows.filter((row) => row.partialBirthDate).length,
    rejectedRows: rejectedRows.map(({ rowNumber, tag, reason }) => ({ rowNumber, tag, reason })),
    questions: listQuestions(rejectedRows),
  };
}

/** Returns the change that carries out a result of `planImport` on the same `herd`. */
export function applyImportPlan(herd, { animals, damLinks }, context) {
  const linkedAnimals = damLinks.map(({ animal, dam }) => reviseAnimal(animal, { damId: dam.id }, context));
  return { changedAnimals: [...addAnimals(herd, animals, context).changedAnimals, ...linkedAnimals] };
}
