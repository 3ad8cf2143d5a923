/** Returns a number from -1 to 1 that depends only on `keys`, so that sample data is the same on each request. */
export function getSampleNoise(...keys) {
  let hash = 2166136261;
  for (const character of keys.join('/')) hash = Math.imul(hash ^ character.charCodeAt(0), 16777619);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822507);
  return (hash ^ (hash >>> 13)) / 2 ** 31;
}
