// An `onProgress` callback is optional, and receives fractions from 0 to 1.
import { createTimeSlicer } from '../../utils/scheduling';

/** Returns a callback for one phase of a task, which spans the fractions `start` to `end` of `onProgress`. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Resolves to the results of `mapItem(item, index)`, run one at a time without blocking the screen. */
export async function mapWithProgress(items, mapItem, onProgress) {
  const yieldIfDue = createTimeSlicer();
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(await mapItem(item, index));
    onProgress?.((index + 1) / items.length);
    await yieldIfDue();
  }
  return results;
}
