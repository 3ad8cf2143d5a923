import { AUCTIONS } from '../src/constants/auctions';
import { createServices } from '../src/services/createServices';
import { generateAnimals } from '../test/fixtures/herdFixtures';
import { seedSampleHerd } from './sampleData/sampleHerd';
import { seedMarketHistory } from './sampleData/sampleMarketHistory';
import { SAMPLE_SETTINGS } from './sampleData/sampleSettings';

const SEED_KEY = 'seed';

async function seedRanch(platform, services) {
  await services.settingsStore.updateSettings(SAMPLE_SETTINGS);
  await seedSampleHerd(services);
  await seedMarketHistory(platform, services.settingsStore.getSnapshot(), 8);
}

/** 5,000 animals with 60,000 events, every barn, and 80 sales of each. */
async function seedLargeRanch(platform, { settingsStore, herdStore }) {
  const extraAuctions = AUCTIONS.filter(({ isDefault }) => !isDefault).map(({ id }) => id);
  await settingsStore.updateSettings({ ...SAMPLE_SETTINGS, extraAuctions });
  await herdStore.replaceHerd(generateAnimals(5000));
  await seedMarketHistory(platform, settingsStore.getSnapshot(), 80);
}

const SEEDERS = { ranch: seedRanch, large: seedLargeRanch, empty: null };

/** Creates the services. The first start fills storage with the data that `seed`, a key of SEEDERS, names. */
export async function startDevServices(platform, seed) {
  const services = createServices(platform);
  if (!(await platform.storage.getItem(SEED_KEY))) {
    await SEEDERS[seed]?.(platform, services);
    await platform.storage.setItem(SEED_KEY, seed);
  }
  return services;
}

export async function clearDevStorage({ storage, files }) {
  storage.setFull(false);
  await storage.multiRemove(await storage.getAllKeys());
  for (const fileName of await files.listDataFiles('snapshots'))
    await files.deleteDataFile(`snapshots/${fileName}`);
}
