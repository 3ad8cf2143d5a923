import { COUNTIES } from '../../constants/counties';
import COUNTY_OUTLINES from '../../constants/countyOutlines.json';

export const COUNTY_OPTIONS = COUNTIES.map(({ fips, name }) => ({ value: fips, label: `${name} County` }));

/** Returns `{ fips, name }`, or null when `fips` is not a Montana county. */
export function getCounty(fips) {
  return COUNTIES.find((county) => county.fips === fips) ?? null;
}

/** Returns the county's simplified boundary as a closed ring of `[lon, lat]`. */
export function getCountyOutline(fips) {
  return COUNTY_OUTLINES[fips].split(' ').map((vertex) => vertex.split(',').map(Number));
}

/** Even-odd rule: a point is inside when a ray from it to the east crosses an odd number of edges. */
function isInsideRing(ring, { lat, lon }) {
  const crossedEdges = ring.slice(1).filter(([endLon, endLat], index) => {
    const [startLon, startLat] = ring[index];
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) * (endLon - startLon)) / (endLat - startLat);
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the county that contains `{ lat, lon }`, or null outside Montana or when a coordinate is null. */
export function findCountyAt(point) {
  if (!Number.isFinite(point.lat) || !Number.isFinite(point.lon)) return null;
  return COUNTIES.find((county) => isInsideRing(getCountyOutline(county.fips), point)) ?? null;
}
