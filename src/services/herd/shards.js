import { strToU8 } from 'fflate';
import { UserFacingError } from '../../domain/errors';

export const SHARD_COUNT = 64;
// Android saves a value over 2 MB, and then cannot read it.
const MAX_VALUE_BYTES = 1_900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Hashes the whole id, because ids from a backup file need not be random. */
function getShardIndex(animalId) {
  let hash = 0;
  for (let index = 0; index < animalId.length; index += 1) {
    hash = Math.imul(hash ^ animalId.charCodeAt(index), 16777619);
  }
  return (hash >>> 16) % SHARD_COUNT;
}

export function createEmptyShards() {
  return Array.from({ length: SHARD_COUNT }, () => []);
}

/** Returns `shards` with `change` applied. A shard that the change does not touch keeps its identity. */
export function applyChangeToShards(shards, { changedAnimals = [], removedIds = [] }) {
  const editedShards = new Map();

  function getEditedShard(animalId) {
    const index = getShardIndex(animalId);
    if (!editedShards.has(index)) {
      editedShards.set(index, new Map(shards[index].map((animal) => [animal.id, animal])));
    }
    return editedShards.get(index);
  }

  for (const animal of changedAnimals) getEditedShard(animal.id).set(animal.id, animal);
  for (const animalId of removedIds) getEditedShard(animalId).delete(animalId);
  return shards.map((shard, index) =>
    editedShards.has(index) ? [...editedShards.get(index).values()] : shard,
  );
}

/** Returns `value` as JSON, and refuses one that could not be read back. */
export function serializeValue(value) {
  const json = JSON.stringify(value);
  const mayExceedLimit = json.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && strToU8(json).length > MAX_VALUE_BYTES) {
    throw new UserFacingError('Not saved. That is more records than Rimrock can keep on this phone.');
  }
  return json;
}

function isAnimalRecord(record) {
  return (
    typeof record?.id === 'string' &&
    typeof record.tag === 'string' &&
    Array.isArray(record.treatments) &&
    Array.isArray(record.calvings)
  );
}

/** Throws unless `json`, the value of `key`, is a list of animals. */
export function parseShard(key, json) {
  const animals = JSON.parse(json);
  if (!Array.isArray(animals) || !animals.every(isAnimalRecord)) {
    throw new Error(`Shard "${key}" is missing or is not a list of animals`);
  }
  return animals;
}
