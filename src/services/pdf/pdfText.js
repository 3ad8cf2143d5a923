import { ParseError } from '../sourceErrors';
import { readPageCells } from './pdfContent';
import { openPdfDocument } from './pdfDocument';
import { createFontDecoders } from './pdfFonts';

// In points. Cells of one row differ slightly in baseline when their font sizes differ.
const BASELINE_TOLERANCE = 2.5;

function groupIntoLines(cells) {
  const lines = [];
  let line = null;
  for (const cell of cells.sort((first, second) => second.y - first.y)) {
    if (line && line[0].y - cell.y <= BASELINE_TOLERANCE) {
      line.push(cell);
    } else {
      line = [cell];
      lines.push(line);
    }
  }
  return lines
    .map((lineCells) =>
      lineCells
        .sort((first, second) => first.x - second.x)
        .map((cell) => cell.text.trim())
        .filter(Boolean),
    )
    .filter((texts) => texts.length > 0);
}

function readPageLines(document, page, getDecoder) {
  const { resolveValue, readStreamText } = document;
  const externalObjects = Object.values(resolveValue(page.Resources.XObject) ?? {});
  if (externalObjects.some((reference) => resolveValue(reference).Subtype !== 'Image')) {
    throw new ParseError('PDF form XObjects are not supported, and could contain text');
  }
  const fonts = resolveValue(page.Resources.Font) ?? {};
  const content = [page.Contents ?? []].flat().map(readStreamText).join('\n');
  return groupIntoLines(readPageCells(content, (fontName) => getDecoder(fonts[fontName])));
}

/**
 * Returns the text of a USDA Market News PDF as lines in reading order, each an array of trimmed cell
 * strings from left to right. Throws only ParseError, and never returns part of a file.
 */
export function extractPdfLines(bytes) {
  try {
    const document = openPdfDocument(bytes);
    const getDecoder = createFontDecoders(document);
    return document.listPages().flatMap((page) => readPageLines(document, page, getDecoder));
  } catch (error) {
    if (error instanceof ParseError) throw error;
    // fflate rejects a damaged stream, and a missing or mistyped dictionary entry raises a TypeError.
    throw new ParseError(`PDF file is damaged: ${error.message}`, { cause: error });
  }
}
