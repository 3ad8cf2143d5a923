import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { createTimeSlicer } from '../../../utils/scheduling';
import { ParseError } from '../../sourceErrors';

// fflate's Unzip verifies no checksum and accepts an archive that ends early, so the directory is read here.
// The offsets are those of the ZIP format (PKWARE APPNOTE, section 4.3).
const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const DIRECTORY_ENTRY = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER_SIZE = 30;
const INPUT_CHUNK_SIZE = 4096;

function findEndRecord(view) {
  const lastOffset = view.byteLength - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - END_RECORD.maxCommentSize); offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new Error('no end record');
}

function readDirectory(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readUint16 = (offset) => view.getUint16(offset, true);
  const readUint32 = (offset) => view.getUint32(offset, true);
  const endOffset = findEndRecord(view);
  const members = [];

  for (let offset = readUint32(endOffset + 16); offset !== endOffset;) {
    if (readUint32(offset) !== DIRECTORY_ENTRY.signature) throw new Error(`no entry at offset ${offset}`);
    const nameStart = offset + DIRECTORY_ENTRY.size;
    const nameEnd = nameStart + readUint16(offset + 28);
    const headerOffset = readUint32(offset + 42);
    const dataStart =
      headerOffset + LOCAL_HEADER_SIZE + readUint16(headerOffset + 26) + readUint16(headerOffset + 28);
    members.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd), true),
      crc: readUint32(offset + 16),
      size: readUint32(offset + 24),
      deflatedBytes: bytes.subarray(dataStart, dataStart + readUint32(offset + 20)),
    });
    offset = nameEnd + readUint16(offset + 30) + readUint16(offset + 32);
  }
  return members;
}

/** Lists the members of a ZIP archive as `{ name, crc, size, deflatedBytes }`, without inflating them. */
export function listZipMembers(bytes) {
  try {
    return readDirectory(bytes);
  } catch (error) {
    throw new ParseError(`ZIP archive is truncated or invalid: ${error.message}`, { cause: error });
  }
}

/**
 * Inflates `member` in time slices and passes each chunk to `handleChunk`, until `isDone()` or the end.
 * The content is not verified.
 */
export async function inflateZipMember({ name, size, deflatedBytes }, handleChunk, isDone = () => false) {
  const yieldIfDue = createTimeSlicer();
  let inflatedSize = 0;
  const inflate = new Inflate((chunk, isFinal) => {
    inflatedSize += chunk.length;
    if (inflatedSize > size) throw new Error(`content exceeds its size of ${size} bytes`);
    handleChunk(chunk, isFinal);
  });

  try {
    for (let start = 0; start < deflatedBytes.length && !isDone(); start += INPUT_CHUNK_SIZE) {
      const end = start + INPUT_CHUNK_SIZE;
      inflate.push(deflatedBytes.subarray(start, end), end >= deflatedBytes.length);
      await yieldIfDue();
    }
  } catch (error) {
    throw new ParseError(`Cannot read ${name}: ${error.message}`, { cause: error });
  }
}

/** Rejects unless the whole content of `member` matches its CRC-32, which costs as much as inflating it. */
export async function verifyZipMember(member) {
  // A pass-through entry is fflate's public way to compute the checksum.
  const entry = new ZipPassThrough(member.name);
  entry.ondata = () => {};
  await inflateZipMember(member, (chunk, isFinal) => entry.push(chunk, isFinal));
  if (entry.crc >>> 0 !== member.crc) throw new ParseError(`${member.name} does not match its checksum`);
}
