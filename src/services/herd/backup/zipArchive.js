// Uncompressed ZIP archives, written and read one entry at a time. The reader follows the central directory,
// because fflate's streaming Unzip truncates an entry that contains a ZIP signature, and checks no CRC.
import { strFromU8, Zip, ZipPassThrough } from 'fflate';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_NAME_BYTES = 128;
// The largest values that the format holds without its ZIP64 extension, less room for the directory.
const MAX_ENTRY_COUNT = 0xfffe;
const MAX_CONTENT_BYTES = 2 ** 32 - 2 ** 25;

export class ZipFormatError extends Error {}
export class ZipCapacityError extends Error {}

function assertFormat(isValid, message) {
  if (!isValid) throw new ZipFormatError(message);
}

/** fflate exposes its CRC-32 only as a property of a ZIP entry. */
function computeCrc32(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Passes an archive to `appendBytes` in chunks. Call `finishArchive` after the last `addEntry`. */
export function createZipWriter(appendBytes) {
  let entryCount = 0;
  let contentBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendBytes(chunk);
  });

  function addEntry(name, bytes) {
    entryCount += 1;
    contentBytes += bytes.length;
    if (entryCount > MAX_ENTRY_COUNT || contentBytes > MAX_CONTENT_BYTES) {
      throw new ZipCapacityError(`${entryCount} entries of ${contentBytes} bytes exceed the ZIP format`);
    }
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
  }

  return { addEntry, finishArchive: () => zip.end() };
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

async function readRecord(reader, offset, record) {
  return viewRecord(await readRange(reader, offset, record.size), 0, record);
}

/** Resolves to whether the file starts with an entry called `name`, even if the rest of it is missing. */
export async function startsWithZipEntry(reader, name) {
  if (reader.size < LOCAL_HEADER.size + name.length) return false;
  return strFromU8(await reader.readBytes(LOCAL_HEADER.size, name.length), true) === name;
}

/** Resolves to a Map from each entry's name to `{ crc, size, headerOffset }`. */
export async function readZipDirectory(reader) {
  const endRecord = await readRecord(reader, reader.size - END_RECORD.size, END_RECORD);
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

/** Resolves to the bytes of an `entry` from `readZipDirectory`, after verifying their checksum. */
export async function readZipEntry(reader, { crc, size, headerOffset }) {
  const header = await readRecord(reader, headerOffset, LOCAL_HEADER);
  const contentOffset = headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
  const bytes = await readRange(reader, contentOffset, size);
  assertFormat(computeCrc32(bytes) === crc, `The entry at offset ${headerOffset} fails its CRC-32`);
  return bytes;
}
