import { ParseError } from '../sourceErrors';
import { decodeHexString } from './pdfSyntax';

// WinAnsi equals Latin-1 except for these 32 codes. An unassigned code is a bullet.
const WIN_ANSI_FIRST_CODE = 0x80;
const WIN_ANSI_CHARACTERS = '€•‚ƒ„…†‡ˆ‰Š‹Œ•Ž••‘’“”•–—˜™š›œ•žŸ';
const MAX_MAPPING_COUNT = 4096;
// Groups: the first code, the last code and the target. A single character has an empty last code.
const CHARACTER_PATTERN = /<(\w{4})>()\s*<(\w{4,32})>/g;
const RANGE_PATTERN = /<(\w{4})>\s*<(\w{4})>\s*<(\w{4,32})>/g;

function decodeWinAnsi(codes) {
  return codes.replace(
    /[\x80-\x9f]/g,
    (code) => WIN_ANSI_CHARACTERS[code.charCodeAt(0) - WIN_ANSI_FIRST_CODE],
  );
}

/** Returns the ranges `{ firstCode, lastCode, target }` of a ToUnicode map. */
function parseUnicodeMap(mapText) {
  const ranges = mapText
    .split('beginbf')
    .slice(1)
    .flatMap((section) => {
      if (section.includes('[')) throw new ParseError('ToUnicode ranges with arrays are not supported');
      const pattern = section.startsWith('char') ? CHARACTER_PATTERN : RANGE_PATTERN;
      return [...section.matchAll(pattern)].map(([, first, last, target]) => ({
        firstCode: parseInt(first, 16),
        lastCode: parseInt(last || first, 16),
        target: decodeHexString(target, 4),
      }));
    });
  if (ranges.length > MAX_MAPPING_COUNT) {
    throw new ParseError(`ToUnicode map has more than ${MAX_MAPPING_COUNT} mappings`);
  }
  return ranges;
}

function createIdentityDecoder(mapText) {
  const ranges = parseUnicodeMap(mapText);
  const textsByCode = new Map();

  function lookUpText(code) {
    const range = ranges.find(({ firstCode, lastCode }) => code >= firstCode && code <= lastCode);
    if (!range) throw new ParseError(`ToUnicode map has no entry for code ${code}`);
    const lastUnit = range.target.charCodeAt(range.target.length - 1) + code - range.firstCode;
    return range.target.slice(0, -1) + String.fromCharCode(lastUnit);
  }

  return function decodeIdentity(codes) {
    let text = '';
    for (let index = 0; index < codes.length; index += 2) {
      const code = codes.charCodeAt(index) * 256 + codes.charCodeAt(index + 1);
      if (!textsByCode.has(code)) textsByCode.set(code, lookUpText(code));
      text += textsByCode.get(code);
    }
    return text;
  };
}

/** Returns `getDecoder(fontReference)`. A decoder converts the bytes of a string in that font to text. */
export function createFontDecoders(document) {
  const decodersByObjectNumber = new Map();

  function createDecoder({ Encoding, ToUnicode }) {
    if (Encoding === 'WinAnsiEncoding') return decodeWinAnsi;
    if (Encoding === 'Identity-H' && ToUnicode)
      return createIdentityDecoder(document.readStreamText(ToUnicode));
    throw new ParseError('PDF font is neither WinAnsi nor Identity-H with a ToUnicode map');
  }

  return function getDecoder(fontReference) {
    const objectNumber = fontReference?.objectNumber;
    if (!objectNumber) throw new ParseError('PDF text uses a font that is not an indirect page resource');
    if (!decodersByObjectNumber.has(objectNumber)) {
      decodersByObjectNumber.set(objectNumber, createDecoder(document.resolveValue(fontReference)));
    }
    return decodersByObjectNumber.get(objectNumber);
  };
}
