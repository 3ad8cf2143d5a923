import { strToU8, unzipSync } from 'fflate';
import {
  createBytesReader,
  readZipDirectory,
  readZipEntry,
  ZipFormatError,
} from '../../src/services/zip/zipReader';
import { createZipWriter, ZipCapacityError } from '../../src/services/zip/zipWriter';
import { collectBytes } from '../fakes/fakeFiles';

const ZIP_SIGNATURES = 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06';
const ENTRIES = { 'a.json': strToU8('[1]'), 'b.jpg': strToU8(`start${ZIP_SIGNATURES}end`) };

function writeArchive(entries) {
  return collectBytes((appendBytes) => {
    const writer = createZipWriter(appendBytes);
    entries.forEach(([name, bytes]) => writer.addEntry(name, bytes));
    writer.finishArchive();
  });
}

async function readArchive(bytes) {
  const reader = createBytesReader(bytes);
  const entries = {};
  for (const [name, entry] of await readZipDirectory(reader))
    entries[name] = await readZipEntry(reader, entry);
  return entries;
}

test('reads back an entry that contains ZIP signatures', async () => {
  expect(await readArchive(await writeArchive(Object.entries(ENTRIES)))).toEqual(ENTRIES);
});

test('reads an archive that ends with a comment', async () => {
  const bytes = Buffer.concat([await writeArchive(Object.entries(ENTRIES)), Buffer.from('note')]);
  bytes.writeUInt16LE('note'.length, bytes.length - 'note'.length - 2);
  expect(await readArchive(new Uint8Array(bytes))).toEqual(ENTRIES);
});

test('writes an archive that another reader opens', async () => {
  expect(unzipSync(await writeArchive(Object.entries(ENTRIES)))).toEqual(ENTRIES);
});

test('rejects an entry with one changed byte', async () => {
  const bytes = await writeArchive(Object.entries(ENTRIES));
  bytes[bytes.indexOf('['.charCodeAt(0), 30)] ^= 1;
  await expect(readArchive(bytes)).rejects.toThrow('CRC-32');
});

test('rejects an archive truncated at any length', async () => {
  const bytes = await writeArchive(Object.entries(ENTRIES));
  for (let length = 0; length < bytes.length; length += 1) {
    await expect(readArchive(bytes.subarray(0, length))).rejects.toThrow(ZipFormatError);
  }
});

test('rejects two entries with one name', async () => {
  const entry = ['a.json', strToU8('[]')];
  await expect(readArchive(await writeArchive([entry, entry]))).rejects.toThrow('distinct entries');
});

test('rejects entries that share their bytes', async () => {
  const bytes = Buffer.from(await writeArchive(Object.entries(ENTRIES)));
  bytes.writeUInt32LE(0, bytes.lastIndexOf('b.jpg') - 4);
  await expect(readArchive(bytes)).rejects.toThrow('overlaps');
});

test('refuses to write more than the format can address', () => {
  const writer = createZipWriter(() => {});
  expect(() => writer.addEntry('large.jpg', { length: 2 ** 32 })).toThrow(ZipCapacityError);
});
