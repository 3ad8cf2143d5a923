import { createServices } from '../../src/services/createServices';
import { createHerdStore } from '../../src/services/herd/herdStore';
import { createFakePlatform } from '../fakes/fakePlatform';

/** Resolves to what a newly started app reads from the storage of `platform`. */
export async function readStoredHerd(platform) {
  const { status, herd, metadata } = await createHerdStore(platform).loadHerd();
  return { status, herd, metadata };
}

/**
 * Runs `commit(services, prepared)` once for each storage write that it makes, with that write and all later
 * ones failing. Expects the reopened store to hold exactly the state before or the state after, and the state
 * after whenever `commit` resolved. `prepare(services, platform)` sets up each run and returns `prepared`.
 */
export async function expectAtomicCommit({ prepare, commit }) {
  async function runCommit(writeCount) {
    const platform = createFakePlatform();
    const services = createServices(platform);
    const prepared = await prepare?.(services, platform);
    const before = await readStoredHerd(platform);
    platform.storage.failWritesAfter(writeCount);
    const [{ status, reason }] = await Promise.allSettled([commit(services, prepared)]);
    // A write that still succeeds shows that `commit` finished before the failure.
    const [probe] = await Promise.allSettled([platform.storage.removeItem('probe')]);
    const stored = await readStoredHerd(platform);
    return {
      before,
      stored,
      reason,
      isResolved: status === 'fulfilled',
      isComplete: probe.status === 'fulfilled',
    };
  }

  const { before, stored: after, reason } = await runCommit(Infinity);
  expect(reason).toBeUndefined();
  expect(after).not.toEqual(before);

  for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
    const run = await runCommit(writeCount);
    expect(run.isResolved ? [after] : [before, after]).toContainEqual(run.stored);
    isComplete = run.isComplete;
  }
}
