import { number } from 'yup';
import { parseNumber } from '../utils/numbers';

/** A Yup number that casts typed text such as "1,400" or "$190". Blank text casts to undefined, never 0. */
export function createNumberSchema() {
  return number()
    .transform((value, input) => {
      if (typeof input !== 'string') return value;
      return input.trim() === '' ? undefined : parseNumber(input);
    })
    .typeError('Enter a number, like 1,400 or 4.50');
}
