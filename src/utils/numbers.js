const NUMBER_PATTERN = /^-?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)$/;

/**
 * Parses a US-formatted number such as "1,400", "$190", "7.5%" or ".25".
 * Returns NaN for anything else, including blank text and the ambiguous "4,5".
 */
export function parseNumber(text) {
  const digits = text
    .trim()
    .replace(/^\$\s*|\s*%$/g, '')
    .replace('−', '-');
  return NUMBER_PATTERN.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
}

/** Rounds half away from zero in decimal, so that 1.005 gives 1.01 despite its binary representation. */
export function roundTo(value, fractionDigits) {
  const factor = 10 ** fractionDigits;
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(15))) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
