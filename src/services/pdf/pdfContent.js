import { ParseError } from '../sourceErrors';
import { decodeHexString, decodeLiteralString } from './pdfSyntax';

// Colour, line width, leading and rendering mode: operators that neither move nor change the text.
const STYLE_OPERATORS = String.raw`(?:[-\d. ]{1,60}(?:rg|RG|TL|Tr|[wgG])\s){0,8}?`;
const NUMBER = String.raw`(-?[\d.]{1,16})`;
const STRING = String.raw`(?:\(([^\\()]*(?:\\[^][^\\()]*)*)\)|<([\da-fA-F\s]*)>)`;
// Groups: font name, x, y, and the body of a literal or a hexadecimal string.
const TEXT_OBJECT_PATTERN = new RegExp(
  String.raw`BT\s+/(\S{1,64}) [\d.]+ Tf\s${STYLE_OPERATORS}${NUMBER} ${NUMBER} Td\s${STYLE_OPERATORS}` +
    String.raw`${STRING}\s*Tj\s+(?:T\*\s+)?ET`,
  'y',
);
// A transformation is supported only when it positions one image and is then discarded.
const UNSUPPORTED_TRANSFORM_PATTERN = / cm\s(?!\/\S{1,64} Do Q)/;

/**
 * Returns the cells `{ x, y, text }` of a page's `content` stream. Each text object must be one `Td` and one
 * `Tj`. USDA clips each text box and splits its prose into fragments, so the fragments that share a clip and
 * a baseline form one cell. `getDecoder(fontName)` returns the decoder of a font.
 */
export function readPageCells(content, getDecoder) {
  const cells = [];
  let isClipped = false;
  let openCell = null;
  let endIndex = 0;

  for (let index = content.indexOf('BT'); index !== -1; index = content.indexOf('BT', endIndex)) {
    const graphics = content.slice(endIndex, index);
    if (graphics.includes(' cm') && UNSUPPORTED_TRANSFORM_PATTERN.test(graphics)) {
      throw new ParseError('Transformed PDF text is not supported');
    }
    const hasNewClip = graphics.includes(' W n');
    if (hasNewClip || graphics.includes('Q')) {
      isClipped = hasNewClip;
      openCell = null;
    }

    TEXT_OBJECT_PATTERN.lastIndex = index;
    const match = TEXT_OBJECT_PATTERN.exec(content);
    if (!match) throw new ParseError(`Unsupported PDF text object at content index ${index}`);
    endIndex = TEXT_OBJECT_PATTERN.lastIndex;

    const codes = match[4] === undefined ? decodeHexString(match[5]) : decodeLiteralString(match[4]);
    const text = getDecoder(match[1])(codes);
    const y = Number(match[3]);
    if (isClipped && openCell?.y === y) {
      openCell.text += text;
    } else {
      openCell = { x: Number(match[2]), y, text };
      cells.push(openCell);
    }
  }
  return cells;
}
