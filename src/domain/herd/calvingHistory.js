import { group } from 'd3-array';
import { createHerd, getBirthSex, listCalves } from './records';

/**
 * Returns a Map from dam id to her calvings. A calf that names its dam and has no calving record, as after an
 * import, counts as one on its date of birth.
 */
export function groupCalvingsByDam(herd) {
  const animals = [...herd.values()];
  const recordedCalvings = animals.flatMap(({ calvings }) => calvings);
  const recordedCalfIds = new Set(recordedCalvings.map(({ calfId }) => calfId));
  const impliedCalvings = animals
    .filter(({ id, damId, birthDate }) => damId && birthDate && !recordedCalfIds.has(id))
    .map((calf) => ({
      damId: calf.damId,
      date: calf.birthDate,
      calfId: calf.id,
      calfTag: calf.tag,
      calfSex: getBirthSex(calf),
    }));
  // A calving saved without "Add calf" has no link to a calf that was added later.
  const getBirthKey = ({ damId, date }) => `${damId} ${date}`;
  const unlinkedKeys = new Set(
    recordedCalvings.filter((calving) => !calving.calfId && !calving.isBornDead).map(getBirthKey),
  );
  const unrecordedCalvings = impliedCalvings.filter((calving) => !unlinkedKeys.has(getBirthKey(calving)));
  return group([...recordedCalvings, ...unrecordedCalvings], ({ damId }) => damId);
}

/** Returns the calvings that `groupCalvingsByDam` finds for one `dam`. */
export function listCalvings(herd, dam) {
  return groupCalvingsByDam(createHerd([dam, ...listCalves(herd, dam.id)])).get(dam.id) ?? [];
}
