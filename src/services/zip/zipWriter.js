import { Zip, ZipPassThrough } from 'fflate';

// The largest values that the format holds without its ZIP64 extension, less room for the directory.
const MAX_ENTRY_COUNT = 0xfffe;
const MAX_CONTENT_BYTES = 2 ** 32 - 2 ** 25;

export class ZipCapacityError extends Error {}

/** Passes an uncompressed archive to `appendBytes` in chunks. Call `finishArchive` after the last `addEntry`. */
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
