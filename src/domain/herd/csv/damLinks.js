import { greatest, group } from 'd3-array';
import { getDamProblem } from '../animalRules';
import { isActive } from '../records';
import { getTagKey } from '../tags';

/** Tags are reused. Of the animals that have had one, the dam is the cow that carried it at the birth. */
function chooseDam(candidates, calf) {
  const wasInHerd = (dam) => !dam.statusDate || !calf.birthDate || dam.statusDate >= calf.birthDate;
  const getRank = (dam) => [wasInHerd(dam), dam.sex === 'cow', isActive(dam)].map(Number).join('');
  return greatest(candidates, (dam) => getRank(dam) + (dam.birthDate ?? ''));
}

/**
 * Returns a Map from the id of the animal of each of the `rows` to its dam. Either is in `herd` or is new.
 * `animalsByRecordId` resolves the file's own identifiers, which are exact where tags are not.
 */
export function findDams(herd, rows, animalsByRecordId) {
  const animals = new Set([...herd.values(), ...rows.map((row) => row.animal)]);
  const animalsByTagKey = group(animals, ({ tag }) => getTagKey(tag));
  const damsByCalfId = new Map();
  const getDam = ({ id, damId }) => damsByCalfId.get(id) ?? herd.get(damId);

  function canBeDam(dam, calf) {
    const lineage = new Set();
    for (let animal = dam; animal && !lineage.has(animal); animal = getDam(animal)) lineage.add(animal);
    return !lineage.has(calf) && getDamProblem(dam, calf) === null;
  }

  function listCandidates({ damTag, damRecordId }) {
    const recordedDam = animalsByRecordId.get(damRecordId);
    const taggedAnimals = animalsByTagKey.get(getTagKey(damTag)) ?? [];
    return recordedDam && (!damTag || taggedAnimals.includes(recordedDam)) ? [recordedDam] : taggedAnimals;
  }

  for (const row of rows) {
    const candidates = listCandidates(row).filter((dam) => canBeDam(dam, row.animal));
    if (candidates.length > 0) damsByCalfId.set(row.animal.id, chooseDam(candidates, row.animal));
  }
  return damsByCalfId;
}
