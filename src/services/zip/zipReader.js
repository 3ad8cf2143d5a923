// Reads ZIP archives by their central directory (PKWARE APPNOTE, section 4.3), because fflate's streaming Unzip
// truncates an entry that contains a ZIP signature, accepts a truncated archive, and checks no CRC.
// A `reader` is `{ size, readBytes(offset, length) }`.
import { strFromU8, ZipPassThrough } from 'fflate';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_NAME_BYTES = 128;
const MAX_COMMENT_BYTES = 0xffff;

export class ZipFormatError extends Error {}

function assertFormat(isValid, message) {
  if (!isValid) throw new ZipFormatError(message);
}

/** fflate exposes its CRC-32 only as a property of a ZIP entry. */
export function createCrc32() {
  const passThrough = new ZipPassThrough('');
  passThrough.ondata = () => {};
  return {
    addBytes: (bytes, isFinal) => passThrough.push(bytes, isFinal),
    assertMatches: ({ crc, headerOffset }) =>
      assertFormat(passThrough.crc >>> 0 === crc, `The entry at offset ${headerOffset} fails its CRC-32`),
  };
}

export function createBytesReader(bytes) {
  return { size: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
}

async function readRange(reader, offset, length) {
  assertFormat(
    offset >= 0 && offset + length <= reader.size,
    `Range ${offset}+${length} is outside the file`,
  );
  return reader.readBytes(offset, length);
}

/** Returns a little-endian view of the `record` that starts at `offset` in `bytes`. */
function viewRecord(bytes, offset, record) {
  assertFormat(offset + record.size <= bytes.length, `The record at offset ${offset} is incomplete`);
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset, record.size);
  assertFormat(view.getUint32(0, true) === record.signature, `The signature at offset ${offset} is wrong`);
  return {
    getUint16: (fieldOffset) => view.getUint16(fieldOffset, true),
    getUint32: (fieldOffset) => view.getUint32(fieldOffset, true),
  };
}

/** Resolves to whether the file starts with an entry called `name`, even if the rest of it is missing. */
export async function startsWithZipEntry(reader, name) {
  if (reader.size < LOCAL_HEADER.size + name.length) return false;
  return strFromU8(await reader.readBytes(LOCAL_HEADER.size, name.length), true) === name;
}

/** The end record is followed only by the archive's comment, whose length it states. */
async function readEndRecord(reader) {
  const tailLength = Math.min(reader.size, END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = await readRange(reader, reader.size - tailLength, tailLength);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let offset = tailLength - END_RECORD.size; offset >= 0; offset -= 1) {
    const isLastRecord = offset + END_RECORD.size + view.getUint16(offset + 20, true) === tailLength;
    if (isLastRecord && view.getUint32(offset, true) === END_RECORD.signature)
      return viewRecord(tail, offset, END_RECORD);
  }
  throw new ZipFormatError('The archive has no end record');
}

/** Resolves to a Map from each entry's name to `{ crc, size, inflatedSize, headerOffset }`. */
export async function readZipDirectory(reader) {
  const endRecord = await readEndRecord(reader);
  const entryCount = endRecord.getUint16(10);
  const directorySize = endRecord.getUint32(12);
  const maxDirectorySize = entryCount * (DIRECTORY_HEADER.size + MAX_NAME_BYTES);
  assertFormat(directorySize <= maxDirectorySize, `The directory size ${directorySize} is too large`);
  const directory = await readRange(reader, endRecord.getUint32(16), directorySize);

  const entries = new Map();
  let offset = 0;
  let previousEntryEnd = 0;
  while (offset < directorySize) {
    const header = viewRecord(directory, offset, DIRECTORY_HEADER);
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameOffset + header.getUint16(28);
    const name = strFromU8(directory.subarray(nameOffset, nameEnd), true);
    const entry = {
      crc: header.getUint32(16),
      size: header.getUint32(20),
      inflatedSize: header.getUint32(24),
      headerOffset: header.getUint32(42),
    };
    // Overlapping entries would let a small file fill the phone.
    assertFormat(entry.headerOffset >= previousEntryEnd, `Entry ${name} overlaps the previous entry`);
    entries.set(name, entry);
    previousEntryEnd = entry.headerOffset + LOCAL_HEADER.size + entry.size;
    offset = nameEnd + header.getUint16(30) + header.getUint16(32);
  }
  assertFormat(entries.size === entryCount, `Expected ${entryCount} distinct entries, found ${entries.size}`);
  return entries;
}

/** Resolves to the unverified bytes of an `entry` from `readZipDirectory`, as the archive stores them. */
export async function readStoredBytes(reader, { size, headerOffset }) {
  const header = viewRecord(await readRange(reader, headerOffset, LOCAL_HEADER.size), 0, LOCAL_HEADER);
  return readRange(
    reader,
    headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28),
    size,
  );
}

/** Resolves to the bytes of an uncompressed `entry`, after verifying their checksum. */
export async function readZipEntry(reader, entry) {
  const bytes = await readStoredBytes(reader, entry);
  const crc32 = createCrc32();
  crc32.addBytes(bytes, true);
  crc32.assertMatches(entry);
  return bytes;
}
