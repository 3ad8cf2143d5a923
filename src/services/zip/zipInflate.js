import { Inflate } from 'fflate';
import { createTimeSlicer } from '../../utils/scheduling';
import { createCrc32, readStoredBytes, ZipFormatError } from './zipReader';

const INPUT_CHUNK_BYTES = 4096;

/**
 * Inflates an `entry` from `readZipDirectory` in time slices, and passes each chunk to `handleChunk`, until
 * `isDone()` or the end. The content is not verified.
 */
export async function inflateZipEntry(reader, entry, handleChunk, isDone = () => false) {
  const deflatedBytes = await readStoredBytes(reader, entry);
  const yieldIfDue = createTimeSlicer();
  let inflatedSize = 0;
  const inflate = new Inflate((chunk, isFinal) => {
    inflatedSize += chunk.length;
    if (inflatedSize > entry.inflatedSize) {
      throw new ZipFormatError(`Content exceeds its inflatedSize of ${entry.inflatedSize} bytes`);
    }
    handleChunk(chunk, isFinal);
  });

  for (let start = 0; start < deflatedBytes.length && !isDone(); start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    inflate.push(deflatedBytes.subarray(start, end), end >= deflatedBytes.length);
    await yieldIfDue();
  }
}

/** Rejects unless the inflated `entry` matches its CRC-32, which costs as much as inflating it. */
export async function verifyDeflatedEntry(reader, entry) {
  const crc32 = createCrc32();
  await inflateZipEntry(reader, entry, crc32.addBytes);
  crc32.assertMatches(entry);
}
