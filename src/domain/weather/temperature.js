import { formatNumber } from '../../utils/formatNumbers';

// A number after a temperature word in the same clause, as in "high near 69" or "Wind chill values as low as
// -21". "Gusts as high as 30 mph" has the same shape, so a number that is followed by a unit is skipped.
const TEMPERATURE_PHRASE_PATTERN =
  /\b((?:high|low|temperatures?|wind chill|heat index)\b[a-z ]*? )(-?\d+)(?:( to | and )(-?\d+))?(?![\d:%]|(?: to \d+)? ?(?:mph|km\/h|kt|[ap]m|inch|feet|ft|cm|mm)\b)/gi;

/** Converts `value` between the units 'F' and 'C'. */
export function convertTemperature(value, fromUnits, toUnits) {
  if (fromUnits === toUnits) return value;
  return toUnits === 'C' ? ((value - 32) * 5) / 9 : (value * 9) / 5 + 32;
}

/** "−2°" in `units`, or a dash for a null `tempF`. */
export function formatTemperature(tempF, units) {
  return tempF === null ? '–' : `${formatNumber(convertTemperature(tempF, 'F', units))}°`;
}

/** "−2°F", or a dash for a null `tempF`. */
export function formatTemperatureWithUnit(tempF, units) {
  return formatTemperature(tempF, units) + (tempF === null ? '' : units);
}

/** Rewrites the temperatures in NWS forecast `text` in `toUnits`, each with its unit: "high near 21°C". */
export function convertForecastText(text, fromUnits, toUnits) {
  const formatValue = (digits) =>
    formatTemperatureWithUnit(convertTemperature(Number(digits), fromUnits, 'F'), toUnits);
  return text.replace(
    TEMPERATURE_PHRASE_PATTERN,
    (_phrase, lead, first, separator, second) =>
      lead + formatValue(first) + (second ? separator + formatValue(second) : ''),
  );
}
