import { format } from 'd3-format';
import { ValidationError } from 'yup';
import { formatNumber } from '../../utils/formatNumbers';
import { roundTo } from '../../utils/numbers';

/** Formats a number for an input with at least `fractionDigits`, without rounding: "4.50" and "4.3125". */
export function formatInputNumber(value, fractionDigits = 0) {
  return roundTo(value, fractionDigits) === value ? formatNumber(value, fractionDigits) : format(',')(value);
}

/** Casts `values` by the fields of `schema` without validating them, and drops blank and non-numeric text. */
export function castInputValues(schema, values) {
  const entries = Object.entries(values)
    .map(([name, value]) => [name, schema.fields[name].cast(value, { assert: false })])
    .filter(([, value]) => value !== undefined && !Number.isNaN(value));
  return Object.fromEntries(entries);
}

function findInputErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

/** Returns `errors` by input name, the `validValues` as numbers, and `inputs`, which is null on any error. */
export function validateInputValues(schema, values) {
  const errors = findInputErrors(schema, values);
  const validEntries = Object.entries(values).filter(([name]) => !errors[name]);
  const validValues = castInputValues(schema, Object.fromEntries(validEntries));
  return { errors, validValues, inputs: Object.keys(errors).length === 0 ? validValues : null };
}

/** Returns what the control of each of `fields` shows for `getValue(name)`, and omits undefined values. */
export function buildFieldValues(fields, getValue) {
  const entries = Object.entries(fields).flatMap(([name, { fractionDigits }]) => {
    const value = getValue(name);
    if (value === undefined) return [];
    return [[name, typeof value === 'number' ? formatInputNumber(value, fractionDigits) : value]];
  });
  return Object.fromEntries(entries);
}
