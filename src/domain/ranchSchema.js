import { object, string } from 'yup';
import { createNumberSchema } from './numberSchema';

const MAX_RANCH_NAME_LENGTH = 40;
// The contiguous United States and Alaska lie within these degrees west of Greenwich.
const US_LONGITUDE_WEST = { min: 66, max: 170 };

function createCoordinateSchema(name, maxDegrees, example) {
  const rangeMessage = `${name} runs from −${maxDegrees} to ${maxDegrees}`;
  return createNumberSchema()
    .typeError(`Enter decimal degrees, like ${example}`)
    .min(-maxDegrees, rangeMessage)
    .max(maxDegrees, rangeMessage);
}

function requireWhenPresent(otherName, message) {
  return {
    name: 'pair',
    message,
    test: (value, { parent }) => value !== undefined || parent[otherName] === undefined,
  };
}

const westLongitudeTest = {
  name: 'west',
  message: ({ value }) => `Longitude here is negative. Did you mean −${value}?`,
  test: (value) => !(value >= US_LONGITUDE_WEST.min && value <= US_LONGITUDE_WEST.max),
};

export const ranchSchema = object({
  ranchName: string().trim().max(MAX_RANCH_NAME_LENGTH, `Use ${MAX_RANCH_NAME_LENGTH} characters or fewer`),
  ranchLat: createCoordinateSchema('Latitude', 90, '45.7812').test(
    requireWhenPresent('ranchLon', 'Enter the latitude too'),
  ),
  ranchLon: createCoordinateSchema('Longitude', 180, '−110.4863')
    .test(westLongitudeTest)
    .test(requireWhenPresent('ranchLat', 'Enter the longitude too')),
  county: string(),
});

/** Splits "45.78, -110.48", as map apps copy it, into `[latitudeText, longitudeText]`, or returns null. */
export function splitCoordinatePair(text) {
  return /^\s*\(?(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\)?\s*$/.exec(text)?.slice(1) ?? null;
}
