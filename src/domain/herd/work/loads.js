// `metadata.loads` holds the newest shipments, newest first, as `{ id, date, buyer, animalIds }`. It keeps two
// loads of one day apart. The sales themselves are stored on the animals.
import { descending, group, rollup, sort } from 'd3-array';
import { formatCount } from '../../../utils/formatNumbers';
import { UserFacingError } from '../../errors';
import { markAnimals, returnToHerd } from '../animalChanges';
import { chainChanges } from '../changes';
import { SEX_LABELS } from '../records';
import { getTagSortKey } from '../tags';
import { getSaleWithdrawal } from '../withdrawal';

export const MAX_BUYER_LENGTH = 80;
// The manifest is rewritten at every commit, so the list is bounded.
const MAX_STORED_LOAD_COUNT = 30;

/** Returns `{ animal, withdrawal }` for a sale of each of the `animals` on `date`, those in withdrawal first. */
export function checkLoad(animals, date) {
  const entries = animals.map((animal) => ({ animal, withdrawal: getSaleWithdrawal(animal, date) }));
  return [
    ...entries.filter(({ withdrawal }) => withdrawal),
    ...entries.filter(({ withdrawal }) => !withdrawal),
  ];
}

/** Marks all of `animalIds` sold, or none if one in withdrawal is not in `confirmedIds`. Carries the `loadId`. */
export function shipLoad(herd, { animalIds, date, buyer, confirmedIds }, context) {
  const change = markAnimals(herd, { animalIds, status: 'sold', date, confirmedIds }, context);
  const load = { id: context.createId(), date, buyer, animalIds };
  const loads = [load, ...(context.metadata.loads ?? [])].slice(0, MAX_STORED_LOAD_COUNT);
  return { ...change, metadata: { loads }, loadId: load.id };
}

/**
 * Returns the sold animals of `herd` as `{ id, date, buyer, animals }`, newest first. Those that are in none
 * of the `storedLoads` form one load for each sale date.
 */
export function listLoads(herd, storedLoads = []) {
  const loadsByAnimalId = new Map();
  for (const load of [...storedLoads].reverse())
    load.animalIds.forEach((id) => loadsByAnimalId.set(id, load));

  function findStoredLoad({ id, statusDate }) {
    const load = loadsByAnimalId.get(id);
    return load?.date === statusDate ? load : null;
  }

  const soldAnimals = [...herd.values()].filter(({ status, statusDate }) => status === 'sold' && statusDate);
  const groups = group(soldAnimals, (animal) => findStoredLoad(animal)?.id ?? animal.statusDate);
  return Array.from(groups, ([id, animals]) => ({
    id,
    date: animals[0].statusDate,
    buyer: findStoredLoad(animals[0])?.buyer ?? '',
    animals: sort(animals, ({ tag }) => getTagSortKey(tag)),
  })).sort((first, second) => descending(first.date, second.date));
}

/** Makes one sold or dead animal active again, and takes it out of its stored load. */
export function returnAnimal(herd, { animalId }, context) {
  const loads = (context.metadata.loads ?? []).map((load) => ({
    ...load,
    animalIds: load.animalIds.filter((id) => id !== animalId),
  }));
  return { ...returnToHerd(herd, { animalId }, context), metadata: { loads } };
}

/** Makes all animals of the load `loadId` active again, or none if one of their tags has been reused. */
export function returnLoad(herd, loadId, context) {
  const { loads = [] } = context.metadata;
  const animals = listLoads(herd, loads).find(({ id }) => id === loadId)?.animals ?? [];
  const createStep = (animal) => (currentHerd) => {
    try {
      return returnToHerd(currentHerd, { animalId: animal.id }, context);
    } catch (error) {
      throw new UserFacingError(`${animal.tag}: ${error.message}. Nothing was returned.`, { cause: error });
    }
  };
  return {
    ...chainChanges(herd, animals.map(createStep)),
    metadata: { loads: loads.filter(({ id }) => id !== loadId) },
  };
}

/** "2 heifers, 40 steers" */
export function describeSexCounts(animals) {
  const counts = rollup(
    animals,
    ({ length }) => length,
    ({ sex }) => sex,
  );
  const sexes = Object.keys(SEX_LABELS).filter((sex) => counts.has(sex));
  return sexes.map((sex) => formatCount(counts.get(sex), sex)).join(', ');
}
