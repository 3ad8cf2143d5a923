import { getCounty } from '../../domain/range/counties';

/** "Near Billings, MT", or null when `snapshot` is null or names no town. */
export function formatNearestTown(snapshot) {
  return snapshot?.nearestTown ? `Near ${snapshot.nearestTown}` : null;
}

/** "Ranch · Custer County". Outside Montana the nearest town replaces the county. */
export function formatLocationOverline(name, snapshot) {
  const county = getCounty(snapshot?.county);
  const area = county ? `${county.name} County` : formatNearestTown(snapshot);
  return area ? `${name} · ${area}` : name;
}
