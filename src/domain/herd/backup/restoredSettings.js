import { array, number, object, string } from 'yup';
import { AUCTIONS } from '../../../constants/auctions';
import { DEFAULT_SETTINGS } from '../../../constants/defaultSettings';
import { MY_CALVES_SCHEMA } from '../../auctions/myCalves';
import { ranchSchema } from '../../ranchSchema';
import { getCounty } from '../../range/counties';
import { isTimestamp } from './recordValidation';

const isInputValue = (value) => Number.isFinite(value) || typeof value === 'boolean';
const savedInputsSchema = object().test((inputs) => Object.values(inputs ?? {}).every(isInputValue));

export const SETTING_SCHEMAS = {
  ranchName: ranchSchema.fields.ranchName,
  ranchLat: number().min(-90).max(90),
  ranchLon: number().min(-180).max(180),
  county: string().test((fips) => getCounty(fips) !== null),
  units: string().oneOf(['F', 'C']),
  lastRefresh: string().test(isTimestamp),
  extraAuctions: array(
    string()
      .oneOf(AUCTIONS.map(({ id }) => id))
      .required(),
  ).max(AUCTIONS.length),
  myCalves: MY_CALVES_SCHEMA,
  placementMonth: string().matches(/^\d{4}-(0[1-9]|1[0-2])$/),
  daysOnFeed: number().integer().min(1).max(999),
  breakEvenInputs: savedInputsSchema,
  offerInputs: savedInputsSchema,
};

/** Returns all settings from those of a backup. An invalid one gets its default, and never blocks the herd. */
export function sanitizeSettings(settings) {
  const entries = Object.entries(SETTING_SCHEMAS).filter(
    ([name, schema]) => settings[name] !== undefined && schema.isValidSync(settings[name], { strict: true }),
  );
  const validSettings = {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(entries.map(([name]) => [name, settings[name]])),
  };
  const hasLocation = validSettings.ranchLat !== null && validSettings.ranchLon !== null;
  return hasLocation ? validSettings : { ...validSettings, ranchLat: null, ranchLon: null };
}
