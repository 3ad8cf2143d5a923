import pLimit from 'p-limit';
import { UserFacingError } from '../../domain/errors';
import { applyChange } from '../../domain/herd/changes';
import { createHerd } from '../../domain/herd/records';
import { toDateString } from '../../utils/dates';
import { createObservable } from '../observable';
import { createHerdRepository, NewerSchemaError } from './herdRepository';
import { applyChangeToShards, createEmptyShards } from './shards';

const UNLOADED_SNAPSHOT = { status: 'loading', herd: null, metadata: {}, changedAt: null, isMissing: false };
const FAILURE_MESSAGES = {
  unreadable: 'Your herd records could not be read, so nothing was changed.',
  newerVersion: 'Your herd was saved by a newer Rimrock. Update the app to open it.',
};

/**
 * The herd, in memory and in storage. Nothing is read until the first call, and all calls share one queue.
 * The snapshot changes only after a write succeeds:
 *
 * - `status`: 'loading', 'ready', 'unreadable' or 'newerVersion'.
 * - `herd`: a Map from id to Animal (see `domain/herd/records.js`), or null unless `status` is 'ready'.
 * - `metadata`: a small JSON object that is saved atomically with the herd, with one key for each feature.
 * - `changedAt`: epoch milliseconds of the last commit that changed an animal, or null.
 * - `isMissing`: true when storage has never held a herd, as after an install or after Android deleted the
 *   database. It is false for a herd that the user emptied.
 */
export function createHerdStore({ storage, clock, createId }) {
  const { getSnapshot, subscribe, setValue } = createObservable(UNLOADED_SNAPSHOT);
  const repository = createHerdRepository(storage);
  const enqueue = pLimit(1);
  let state = null;

  function publishState(nextState, herd) {
    state = nextState;
    const { metadata, changedAt } = state.manifest;
    setValue({ status: 'ready', herd, metadata, changedAt, isMissing: changedAt === null });
  }

  async function readIfUnloaded() {
    if (state) return;
    try {
      const storedState = await repository.readState();
      publishState(storedState, createHerd(storedState.shards.flat()));
    } catch (error) {
      const status = error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable';
      setValue({ ...UNLOADED_SNAPSHOT, status });
    }
  }

  /** Runs `task(snapshot)` on the loaded store while no commit can run. `task` must not await this store. */
  function runExclusive(task) {
    return enqueue(async () => {
      await readIfUnloaded();
      return task(getSnapshot());
    });
  }

  /** Resolves to the snapshot, and never rejects. It reads storage again only after a failed read. */
  function loadHerd() {
    return runExclusive((snapshot) => snapshot);
  }

  /**
   * Saves the change of `createChange(herd, context)` all or nothing, and resolves to it (see
   * `domain/herd/changes.js`). `createChange` runs in the queue on the latest herd, and may be async. The keys
   * of the change's `metadata` replace those stored. `onProgress` receives fractions from 0 to 1.
   */
  function commitChange(createChange, { onProgress } = {}) {
    return runExclusive(async ({ status, herd, metadata, changedAt }) => {
      if (status !== 'ready') throw new UserFacingError(FAILURE_MESSAGES[status]);
      const time = clock.now();
      const context = {
        today: toDateString(time),
        timestamp: new Date(time).toISOString(),
        createId,
        metadata,
      };
      const change = await createChange(herd, context);
      const nextHerd = applyChange(herd, change);
      const contents = {
        shards: applyChangeToShards(state.shards, change),
        changedAt: nextHerd === herd ? changedAt : time,
        metadata: { ...metadata, ...change.metadata },
      };
      publishState(await repository.writeState(state, contents, onProgress), nextHerd);
      return change;
    });
  }

  /** Commits only the keys of `metadata`. Set a key to null to clear it. */
  function updateMetadata(metadata) {
    return commitChange(() => ({ metadata }));
  }

  /**
   * Replaces the whole herd with the validated `animals`, and all metadata with `metadata`, all or nothing.
   * It also works on an 'unreadable' store, whose keys it keeps.
   */
  function replaceHerd(animals, { metadata = {}, onProgress } = {}) {
    return runExclusive(async ({ status }) => {
      if (status === 'newerVersion') throw new UserFacingError(FAILURE_MESSAGES[status]);
      const previous = state ?? (await repository.retainUnreadableState());
      const shards = applyChangeToShards(createEmptyShards(), { changedAnimals: animals });
      const contents = { shards, changedAt: clock.now(), metadata };
      publishState(await repository.writeState(previous, contents, onProgress), createHerd(animals));
    });
  }

  return { getSnapshot, subscribe, loadHerd, commitChange, updateMetadata, replaceHerd, runExclusive };
}
