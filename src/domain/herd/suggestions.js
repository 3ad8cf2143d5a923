import { descending, rollups } from 'd3-array';

const COMMON_BREEDS = [
  'Angus',
  'Red Angus',
  'Hereford',
  'Black baldy',
  'Charolais',
  'Simmental',
  'SimAngus',
  'Gelbvieh',
  'Limousin',
  'Salers',
  'Shorthorn',
  'Crossbred',
];

/** Returns the latest treatment with each product in `herd`, newest first. */
export function listRecentProducts(herd) {
  const latestByProduct = new Map();
  herd.forEach(({ treatments, updatedAt }) => {
    for (const treatment of treatments) {
      const productKey = treatment.product.toLowerCase();
      const latest = latestByProduct.get(productKey);
      const isLatest =
        !latest ||
        treatment.date > latest.treatment.date ||
        (treatment.date === latest.treatment.date && updatedAt >= latest.updatedAt);
      if (isLatest) latestByProduct.set(productKey, { treatment, updatedAt });
    }
  });
  return Array.from(latestByProduct.values(), ({ treatment }) => treatment).sort((first, second) =>
    descending(first.date, second.date),
  );
}

/** Returns the breeds in `herd`, most numerous first, followed by other common breeds. */
export function listBreeds(herd) {
  const breeds = [...Array.from(herd.values(), ({ breed }) => breed).filter(Boolean), ...COMMON_BREEDS];
  return rollups(
    breeds,
    (spellings) => spellings,
    (breed) => breed.toLowerCase(),
  )
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([, spellings]) => spellings[0]);
}
