// Keeps a "state", `{ manifest, shards }`, in AsyncStorage. See docs/storage.md for the format.
import { createTimeSlicer } from '../../utils/scheduling';
import { createEmptyShards, parseShard, serializeValue, SHARD_COUNT } from './shards';

const SCHEMA_VERSION = 1;
const MANIFEST_KEY = 'herd/manifest';
const SHARD_KEY_PATTERN = /^herd\/shard\/(\d+)\//;

export class NewerSchemaError extends Error {}

/** Returns the generation in a shard's key, or null for any other `key`. */
function getGeneration(key) {
  const match = SHARD_KEY_PATTERN.exec(key);
  return match && Number(match[1]);
}

function createEmptyState(generation) {
  const manifest = {
    schemaVersion: SCHEMA_VERSION,
    generation,
    revision: 0,
    shardKeys: Array(SHARD_COUNT).fill(null),
    changedAt: null,
    metadata: {},
  };
  return { manifest, shards: createEmptyShards() };
}

function parseManifest(json) {
  const manifest = JSON.parse(json);
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion ${manifest.schemaVersion} is above ${SCHEMA_VERSION}`);
  }
  const isValid =
    manifest.schemaVersion === SCHEMA_VERSION &&
    Number.isInteger(manifest.generation) &&
    Number.isInteger(manifest.revision) &&
    manifest.shardKeys?.length === SHARD_COUNT &&
    Boolean(manifest.metadata);
  if (!isValid) throw new Error(`"${MANIFEST_KEY}" is not a manifest of schemaVersion ${SCHEMA_VERSION}`);
  return manifest;
}

/** The caller runs one operation at a time. */
export function createHerdRepository(storage) {
  // Counts failed attempts too: a manifest write that reported failure may have reached the disk, so the
  // keys that it names are never written again.
  let lastRevision = 0;
  let needsInitialManifest = false;

  async function listGenerations() {
    return (await storage.getAllKeys()).map(getGeneration).filter((generation) => generation !== null);
  }

  /** Rejects unless every record was read. */
  async function readState() {
    const manifestJson = await storage.getItem(MANIFEST_KEY);
    if (manifestJson === null) {
      if ((await listGenerations()).length > 0) throw new Error(`Shards exist without "${MANIFEST_KEY}"`);
      needsInitialManifest = true;
      return createEmptyState(1);
    }
    const manifest = parseManifest(manifestJson);
    const yieldIfDue = createTimeSlicer();
    const shards = [];
    for (const key of manifest.shardKeys) {
      shards.push(key === null ? [] : parseShard(key, await storage.getItem(key)));
      await yieldIfDue();
    }
    return { manifest, shards };
  }

  /** Returns an empty state in a new generation, so that commits on it leave the unreadable keys alone. */
  async function retainUnreadableState() {
    const generation = Math.max(0, ...(await listGenerations())) + 1;
    const manifestJson = await storage.getItem(MANIFEST_KEY).catch(() => null);
    if (manifestJson !== null) await storage.setItem(`herd/retained-manifest/${generation}`, manifestJson);
    return createEmptyState(generation);
  }

  /** Writes each shard that differs from `previous` under a new key, and returns the keys of all shards. */
  async function writeShards(previous, shards, onProgress) {
    const shardKeys = [...previous.manifest.shardKeys];
    const changedIndexes = [...shards.keys()].filter((index) => shards[index] !== previous.shards[index]);
    const writtenKeys = [];
    const yieldIfDue = createTimeSlicer();
    try {
      for (const [position, index] of changedIndexes.entries()) {
        const key = `herd/shard/${previous.manifest.generation}/${lastRevision}/${index}`;
        shardKeys[index] = shards[index].length > 0 ? key : null;
        if (shardKeys[index]) {
          await storage.setItem(key, serializeValue(shards[index]));
          writtenKeys.push(key);
        }
        onProgress?.((position + 1) / changedIndexes.length);
        await yieldIfDue();
      }
    } catch (error) {
      // Frees the space on a full phone. If this fails too, the next commit removes the keys.
      if (writtenKeys.length > 0) await storage.multiRemove(writtenKeys).catch(() => {});
      throw error;
    }
    return shardKeys;
  }

  async function removeSupersededShards({ generation, shardKeys }) {
    const currentKeys = new Set(shardKeys);
    const keys = await storage.getAllKeys();
    const supersededKeys = keys.filter((key) => getGeneration(key) === generation && !currentKeys.has(key));
    if (supersededKeys.length > 0) await storage.multiRemove(supersededKeys);
  }

  /** Replaces the `previous` state atomically, and resolves to the new one. */
  async function writeState(previous, { shards, changedAt, metadata }, onProgress) {
    if (needsInitialManifest) {
      // With a manifest before the first shard, shards without one always mean damage.
      await storage.setItem(MANIFEST_KEY, serializeValue(previous.manifest));
      needsInitialManifest = false;
    }
    lastRevision = Math.max(lastRevision, previous.manifest.revision) + 1;
    const shardKeys = await writeShards(previous, shards, onProgress);
    const manifest = { ...previous.manifest, revision: lastRevision, shardKeys, changedAt, metadata };
    await storage.setItem(MANIFEST_KEY, serializeValue(manifest));
    // The commit is complete. The next one removes whatever a failure leaves here.
    await removeSupersededShards(manifest).catch(() => {});
    return { manifest, shards };
  }

  return { readState, retainUnreadableState, writeState };
}
