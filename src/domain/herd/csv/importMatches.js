import { group } from 'd3-array';
import { getTagKey } from '../tags';

export function getIdentityKey({ tag, birthDate }) {
  return `${birthDate}/${getTagKey(tag)}`;
}

/** Whether `animal` can be the one that a file lists as `sex`: a bull is castrated, and a heifer calves. */
function isSexCompatible(animal, sex) {
  if (animal.sex === 'cow' && sex === 'heifer') {
    return animal.calvings.length > 0 || animal.updatedAt !== animal.createdAt;
  }
  const isMale = (value) => value === 'bull' || value === 'steer';
  return isMale(animal.sex) === isMale(sex);
}

/**
 * Returns, for each of the `rows`, `{ animal, isCertain }` when `herd` may already have it, and otherwise null.
 * Tags are reused, so without a birth date a match is certain only when the status and its date agree too.
 */
export function matchRows(herd, rows) {
  const animalsByIdentity = group(herd.values(), getIdentityKey);

  function listCandidates({ fields }) {
    const animals = (fields && animalsByIdentity.get(getIdentityKey(fields))) ?? [];
    return animals.filter((animal) => fields.birthDate || isSexCompatible(animal, fields.sex));
  }

  function findCertainMatch(row) {
    const { fields, recordId } = row;
    const candidates = listCandidates(row);
    const hasSameStatus = ({ status, statusDate }) =>
      status === fields.status && statusDate === fields.statusDate;
    return (
      candidates.find(({ id }) => id === recordId) ??
      candidates.find((animal) => fields.birthDate || hasSameStatus(animal))
    );
  }

  const certainMatches = rows.map(findCertainMatch);
  const matchedAnimals = new Set(certainMatches);
  return rows.map((row, index) => {
    const animal =
      certainMatches[index] ?? listCandidates(row).find((candidate) => !matchedAnimals.has(candidate));
    return animal ? { animal, isCertain: Boolean(certainMatches[index]) } : null;
  });
}
