import { countDaysBetween } from '../../../utils/dates';
import { createAnimalSchema, createEventDateSchema } from '../schemas';
import { shortenText } from './csvTable';
import {
  isBlankValue,
  isEventRecorded,
  isStatusMark,
  parseGender,
  parseSex,
  parseStatus,
} from './importCodes';
import {
  detectDateOrder,
  isSerialColumn,
  parseDigitDates,
  parsePartialDateYear,
  parseSpreadsheetDate,
} from './importDates';
import {
  createDigitFormatQuestion,
  createSexQuestion,
  createStatusQuestion,
  DATE_ORDER_QUESTION,
  DEPARTURE_QUESTION,
  getDigitFormatKey,
  REUSED_TAG_QUESTION,
  SEX_BY_AGE,
  SEXES_BY_GENDER,
} from './importQuestions';

const DATE_FIELDS = ['birthDate', 'statusDate', 'saleDate', 'deathDate', 'disposalDate'];
const COW_AGE_DAYS = 730;
const SEX_CODE_PATTERN = /^(?:\d*|[a-z]{1,2})$/i;
const SUMMARY_LABEL_PATTERN = /^(?:(?:grand |sub-?)?totals?|average|count)\b/i;
const ROUNDED_NUMBER_PATTERN = /^\d(?:\.\d+)?E\+\d+$/;

/** Rejects one row. With a `question`, the user's answer can still admit it. */
class RowError extends Error {
  constructor(message, question = null) {
    super(message);
    this.question = question;
  }
}

function validateValue(schema, value, label) {
  try {
    return schema.validateSync(value);
  } catch (error) {
    throw new RowError(`${label ? `${label}: ` : ''}${error.message}`);
  }
}

function getAnswer({ answers }, question, reason) {
  if (!answers[question.key]) throw new RowError(reason, question);
  return answers[question.key];
}

function readTag(text, { fieldSchemas }) {
  if (!text) throw new RowError('No tag');
  if (SUMMARY_LABEL_PATTERN.test(text)) throw new RowError('A summary line, not an animal');
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    throw new RowError('The spreadsheet rounded this tag. Format the column as text and retype it');
  }
  return validateValue(fieldSchemas.tag, text.replace(/\s*\n\s*/g, ' '), 'Tag');
}

function askDateOrder(text, context) {
  if (parseSpreadsheetDate(text, 'monthFirst') === parseSpreadsheetDate(text, 'dayFirst'))
    return 'monthFirst';
  return getAnswer(context, DATE_ORDER_QUESTION, `“${shortenText(text)}” may have the day before the month`);
}

function readDigitDate(text, fieldName, context) {
  const readings = parseDigitDates(text, context.today);
  if (!readings) return null;
  const format = context.serialFields.includes(fieldName)
    ? 'serial'
    : context.answers[getDigitFormatKey(fieldName)];
  if (!format && readings.serial && readings.monthDayYear) {
    const digits = shortenText(text);
    throw new RowError(
      `“${digits}” could be two dates`,
      createDigitFormatQuestion(fieldName, digits, readings),
    );
  }
  return readings[format ?? 'serial'];
}

function readDate(cells, fieldName, context) {
  const text = cells[fieldName];
  if (isBlankValue(text)) return null;
  const date =
    readDigitDate(text, fieldName, context) ??
    parseSpreadsheetDate(text, context.dateOrder ?? askDateOrder(text, context));
  if (!date) throw new RowError(`“${shortenText(text)}” is not a date like 3/14/2026`);
  return validateValue(
    fieldName === 'birthDate' ? context.fieldSchemas.birthDate : context.eventDateSchema,
    date,
  );
}

/** Herd software keeps "Heifer" as the sex for life, and says "Cow" in the type. */
function readSex(cells, birthDate, context) {
  const sex = parseSex(cells.sex);
  const typeSex = parseSex(cells.type);
  if (sex) return sex === 'heifer' && typeSex === 'cow' ? 'cow' : sex;

  const code = isBlankValue(cells.sex) ? '' : cells.sex;
  const gender = parseGender(code);
  if (typeSex && (!code || SEXES_BY_GENDER[gender]?.includes(typeSex))) return typeSex;

  const reason = code ? `“${shortenText(code)}” is not cow, heifer, steer or bull` : 'No sex';
  if (!gender && !SEX_CODE_PATTERN.test(code)) throw new RowError(reason);
  const answer = getAnswer(context, createSexQuestion(shortenText(code), gender), reason);
  if (answer !== SEX_BY_AGE) return answer;
  return birthDate && countDaysBetween(birthDate, context.today) < COW_AGE_DAYS ? 'heifer' : 'cow';
}

/** A sale or a death outranks a status such as "Open", which is often left as it was. */
function readStatus(cells, context) {
  const code = isBlankValue(cells.status) ? '' : shortenText(cells.status);
  const statedStatus = code ? parseStatus(code) : (parseStatus(cells.activeFlag) ?? 'active');
  if (statedStatus === 'reference')
    throw new RowError('A pedigree entry (Reference), not an animal of your herd');
  if (statedStatus === 'sold' || statedStatus === 'dead') return statedStatus;
  if (isEventRecorded(cells.deathDate)) return 'dead';
  if (isEventRecorded(cells.saleDate)) return 'sold';
  if (!statedStatus)
    return getAnswer(context, createStatusQuestion(code), `“${code}” is not active, sold or dead`);

  const isInactive = !isBlankValue(cells.activeFlag) && !isStatusMark(cells.activeFlag, 'active');
  if (!isInactive && !isEventRecorded(cells.disposalDate)) return 'active';
  return getAnswer(context, DEPARTURE_QUESTION, 'Left the herd, but not marked sold or dead');
}

function readStatusDate(cells, { status, birthDate }, context) {
  if (status === 'active') return null;
  const fieldName = [status === 'sold' ? 'saleDate' : 'deathDate', 'disposalDate', 'statusDate'].find(
    (name) => isEventRecorded(cells[name]) && !isStatusMark(cells[name], status),
  );
  if (!fieldName) return null;
  const date = readDate(cells, fieldName, context);
  if (birthDate && date < birthDate) throw new RowError(`Marked ${status} before it was born`);
  return date;
}

function readAnimalFields(cells, context) {
  const { fieldSchemas } = context;
  const tag = readTag(cells.tag, context);
  const status = readStatus(cells, context);
  // A date without a day is kept in the notes, because any full date would be invented.
  const birthYear = parsePartialDateYear(cells.birthDate);
  const birthDate = birthYear ? null : readDate(cells, 'birthDate', context);
  const approximateBirthDate = birthYear ? `${birthYear}-07-01` : birthDate;
  const fields = {
    tag,
    birthDate,
    status,
    statusDate: readStatusDate(cells, { status, birthDate }, context),
    breed: cells.breed && validateValue(fieldSchemas.breed, cells.breed, 'Breed'),
    notes: cells.notes && validateValue(fieldSchemas.notes, cells.notes, 'Notes'),
    sex: readSex(cells, approximateBirthDate, context),
  };
  return {
    fields,
    partialBirthDate: birthYear && cells.birthDate,
    damTag: isBlankValue(cells.damTag) ? '' : cells.damTag,
    damRecordId: cells.damRecordId,
    reusedTagAnswer: context.answers[REUSED_TAG_QUESTION.key],
  };
}

/**
 * Returns a function that reads one row of `table`. Its result has `rowNumber`, `tag` and `recordId`, with
 * either the result of `readAnimalFields` or, for a rejected row, `{ reason, question }`.
 */
export function createRowReader(table, { mapping, answers, today }) {
  const getCell = (row, fieldName) => row.cells[mapping[fieldName]] ?? '';
  const listCells = (fieldName) => table.rows.map((row) => getCell(row, fieldName));
  const dateFields = DATE_FIELDS.filter((name) => mapping[name] !== null);
  const context = {
    answers,
    today,
    fieldSchemas: createAnimalSchema(today).fields,
    eventDateSchema: createEventDateSchema(today),
    dateOrder: detectDateOrder(dateFields.flatMap(listCells)),
    serialFields: dateFields.filter((name) => isSerialColumn(listCells(name), today)),
  };

  return function readRow(row) {
    const cells = Object.fromEntries(Object.keys(mapping).map((name) => [name, getCell(row, name)]));
    const identity = { rowNumber: row.rowNumber, tag: shortenText(cells.tag), recordId: cells.recordId };
    try {
      if (row.cells.slice(table.headers.length).some(Boolean)) {
        throw new RowError('More values than columns. Put text that has a comma in quotation marks');
      }
      // Decoding marks each byte that is not UTF-8 with U+FFFD.
      if (Object.values(cells).some((cell) => cell.includes('\uFFFD'))) {
        throw new RowError(
          'A character such as ’ or ½ is unreadable. Save the file as “CSV UTF-8” and import it again',
        );
      }
      return { ...identity, ...readAnimalFields(cells, context) };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { ...identity, reason: error.message, question: error.question };
    }
  };
}
