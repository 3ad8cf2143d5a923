import { strFromU8, Unzlib } from 'fflate';
import { ParseError } from '../sourceErrors';
import { parsePdfValue } from './pdfSyntax';

// The longest weekly summary decodes to less than 1 MB.
const MAX_DECODED_BYTES = 8 * 1024 * 1024;
// Deflate expands about 1,000 times at most, which bounds how far one chunk can run past the limit.
// Each chunk has a fixed cost, so small ones serve only a read that stops early.
const STREAM_CHUNK_BYTES = 8192;
const PREFIX_CHUNK_BYTES = 512;
const INITIAL_WINDOW_BYTES = 512;
const OBJECT_HEADER_PATTERN = /^\s*(\d+) \d+ obj/;
const OBJECT_END_PATTERN = /endobj|stream\r?\n/;

/** Reads parts of the file `bytes`. All reads share one limit, which bounds the time and memory of a file. */
export function createByteReader(bytes) {
  let decodedByteCount = 0;

  function countDecodedBytes(byteCount) {
    decodedByteCount += byteCount;
    if (decodedByteCount > MAX_DECODED_BYTES) {
      throw new ParseError(`PDF decodes to more than ${MAX_DECODED_BYTES} bytes`);
    }
  }

  function readText(offset, length) {
    const slice = bytes.subarray(offset, offset + length);
    countDecodedBytes(slice.length);
    return strFromU8(slice, true);
  }

  /** Returns the text from `offset` through the first match of `endPattern`. */
  function readTextThrough(offset, endPattern) {
    for (let length = INITIAL_WINDOW_BYTES; ; length *= 4) {
      const text = readText(offset, length);
      const match = endPattern.exec(text);
      if (match) return text.slice(0, match.index + match[0].length);
      if (text.length < length) throw new ParseError(`PDF section at offset ${offset} has no end`);
    }
  }

  /** Returns `{ objectNumber, value, streamOffset }` for the indirect object at `offset`. */
  function readObject(offset) {
    const text = readTextThrough(offset, OBJECT_END_PATTERN);
    const header = OBJECT_HEADER_PATTERN.exec(text);
    if (!header) throw new ParseError(`No PDF object at offset ${offset}`);
    const { value } = parsePdfValue(text, header[0].length);
    return { objectNumber: Number(header[1]), value, streamOffset: offset + text.length };
  }

  /**
   * Opens the stream of an object from `readObject`. The returned `readPrefix(minLength)` decodes at least that
   * many bytes, or the whole stream, and returns them as one character each.
   */
  function openStream({ value: dictionary, streamOffset }, length) {
    const endOffset = streamOffset + length;
    if (!Number.isInteger(length) || length < 0 || !/^\s*endstream/.test(readText(endOffset, 16))) {
      throw new ParseError(`PDF stream at offset ${streamOffset} does not end after Length ${length}`);
    }
    if (!dictionary.Filter) {
      const plainText = readText(streamOffset, length);
      return () => plainText;
    }
    if (String(dictionary.Filter) !== 'FlateDecode' || dictionary.DecodeParms) {
      throw new ParseError(`Unsupported PDF stream filter ${dictionary.Filter}`);
    }

    countDecodedBytes(length);
    let text = '';
    const inflater = new Unzlib((chunk) => {
      countDecodedBytes(chunk.length);
      text += strFromU8(chunk, true);
    });
    let offset = streamOffset;
    return function readPrefix(minLength = Infinity) {
      const chunkBytes = minLength === Infinity ? STREAM_CHUNK_BYTES : PREFIX_CHUNK_BYTES;
      while (offset < endOffset && text.length < minLength) {
        const chunk = bytes.subarray(offset, Math.min(offset + chunkBytes, endOffset));
        offset += chunk.length;
        inflater.push(chunk, offset === endOffset);
      }
      return text;
    };
  }

  return { readText, readTextThrough, readObject, openStream };
}
