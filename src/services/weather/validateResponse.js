import { string } from 'yup';
import { isTimestamp } from '../../domain/weather/timestamps';
import { ParseError } from '../sourceErrors';

export const TIMESTAMP_SCHEMA = string().test({
  name: 'timestamp',
  message: ({ path }) => `${path} must be an ISO 8601 time with an offset`,
  skipAbsent: true,
  test: isTimestamp,
});

/** Returns `response` when it matches the Yup `schema` without casting, and throws ParseError otherwise. */
export function validateResponse(schema, response) {
  try {
    return schema.required().validateSync(response, { strict: true });
  } catch (error) {
    throw new ParseError(`Unexpected NWS response at ${error.path || 'the root'}`, { cause: error });
  }
}
