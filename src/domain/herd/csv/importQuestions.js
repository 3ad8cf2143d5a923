// A question is `{ key, text, options }`. Its answer, the `value` of one option, is stored under `key`.
import { formatDate } from '../../../utils/formatDates';
import { SEX_LABELS, STATUS_LABELS, toOptions } from '../records';

// More distinct codes than this mean that the wrong column was chosen.
const MAX_QUESTION_COUNT = 12;

export const SEX_BY_AGE = 'byAge';
export const SEXES_BY_GENDER = { male: ['bull', 'steer'], female: ['cow', 'heifer'] };

export const DATE_ORDER_QUESTION = {
  key: 'dateOrder',
  text: 'Which date is 3/4 in this file?',
  options: toOptions({ monthFirst: 'March 4', dayFirst: 'April 3' }),
};

export const DEPARTURE_QUESTION = {
  key: 'departure',
  text: 'What happened to the animals that left the herd?',
  options: toOptions({ sold: STATUS_LABELS.sold, dead: STATUS_LABELS.dead }),
};

export const REUSED_TAG_QUESTION = {
  key: 'reusedTag',
  text: 'Some tags are in your records with another status or sale date. Are they the same animals?',
  options: toOptions({ same: 'Same animals', other: 'Other animals' }),
};

export function getDigitFormatKey(fieldName) {
  return `digitFormat:${fieldName}`;
}

/** `readings` are the two dates that `parseDigitDates` finds in `text`. The answer holds for the column. */
export function createDigitFormatQuestion(fieldName, text, readings) {
  return {
    key: getDigitFormatKey(fieldName),
    text: `Which date is ${text} in this file?`,
    options: Object.entries(readings).map(([value, date]) => ({ value, label: formatDate(date) })),
  };
}

/** `gender` is 'male', 'female', or null when `code` could mean any sex. */
export function createSexQuestion(code, gender) {
  const sexes = SEXES_BY_GENDER[gender] ?? Object.keys(SEX_LABELS);
  const options = sexes.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }));
  const ageOptions = gender === 'female' ? [{ value: SEX_BY_AGE, label: 'Heifer if under 2, else cow' }] : [];
  return {
    key: `sex:${code.toLowerCase()}`,
    text: code ? `What does the sex “${code}” mean?` : 'What are the animals with no sex given?',
    options: [...options, ...ageOptions],
  };
}

export function createStatusQuestion(code) {
  return {
    key: `status:${code.toLowerCase()}`,
    text: `What does the status “${code}” mean?`,
    options: toOptions(STATUS_LABELS),
  };
}

/** Returns the questions to show. An answered one keeps its position, so that the answer can be changed. */
export function mergeQuestions(shownQuestions, openQuestions, answers) {
  const openKeys = new Set(openQuestions.map(({ key }) => key));
  const remainingQuestions = shownQuestions.filter(({ key }) => answers[key] || openKeys.has(key));
  const questionsByKey = new Map(
    [...remainingQuestions, ...openQuestions].map((question) => [question.key, question]),
  );
  return [...questionsByKey.values()].slice(0, MAX_QUESTION_COUNT);
}
