import { ParseError } from '../sourceErrors';
import { createByteReader } from './pdfBytes';
import { readCrossReference } from './pdfCrossReference';
import { PdfReference } from './pdfSyntax';

const TAIL_BYTES = 128;
const MAX_PAGE_TREE_NODES = 200;

function findCrossReferenceOffset(reader, byteCount) {
  if (reader.readText(0, 5) !== '%PDF-') throw new ParseError('Content is not a PDF file');
  const tail = reader.readText(Math.max(0, byteCount - TAIL_BYTES), TAIL_BYTES);
  const match = /startxref\s+(\d+)\s+%%EOF/.exec(tail);
  if (!match) throw new ParseError('PDF file is truncated: it has no startxref');
  return Number(match[1]);
}

/** Opens the file `bytes`. Objects are read on demand, so embedded fonts and images are never decoded. */
export function openPdfDocument(bytes) {
  const reader = createByteReader(bytes);
  const { trailer, findOffset } = readCrossReference(reader, findCrossReferenceOffset(reader, bytes.length));
  if (trailer.Encrypt) throw new ParseError('Encrypted PDF files are not supported');
  if (trailer.Prev) throw new ParseError('PDF files with incremental updates are not supported');

  function readObject({ objectNumber }) {
    const offset = findOffset(objectNumber);
    const object = offset ? reader.readObject(offset) : null;
    if (object?.objectNumber !== objectNumber) {
      throw new ParseError(`PDF object ${objectNumber} is not a top-level object`);
    }
    return object;
  }

  function resolveValue(value) {
    return value instanceof PdfReference ? readObject(value).value : value;
  }

  function readStreamText(reference) {
    const object = readObject(reference);
    const readPrefix = reader.openStream(object, resolveValue(object.value.Length));
    return readPrefix();
  }

  /** Returns the page dictionaries in order, each with its own or its inherited `Resources`. */
  function listPages() {
    let nodeCount = 0;
    function listDescendants(reference, inheritedResources) {
      nodeCount += 1;
      if (nodeCount > MAX_PAGE_TREE_NODES) {
        throw new ParseError(`PDF page tree has more than ${MAX_PAGE_TREE_NODES} nodes`);
      }
      const node = resolveValue(reference);
      const resources = resolveValue(node.Resources) ?? inheritedResources;
      if (node.Type === 'Page') return [{ ...node, Resources: resources }];
      return resolveValue(node.Kids).flatMap((child) => listDescendants(child, resources));
    }
    return listDescendants(resolveValue(trailer.Root).Pages, {});
  }

  return { resolveValue, readStreamText, listPages };
}
