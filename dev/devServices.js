import { createServices } from '../src/services/createServices';
import { seedSampleHerd } from './sampleData/sampleHerd';
import { seedSampleSaleHistory } from './sampleData/sampleSaleHistory';
import { SAMPLE_SETTINGS } from './sampleData/sampleSettings';

const SEED_KEY = 'seed';

/** Creates the services. The first start fills storage with the sample ranch, unless `seed` is 'empty'. */
export async function startDevServices(platform, seed) {
  const services = createServices(platform);
  if (await platform.storage.getItem(SEED_KEY)) return services;

  if (seed !== 'empty') {
    await services.settingsStore.updateSettings(SAMPLE_SETTINGS);
    await seedSampleHerd(services);
    await seedSampleSaleHistory(platform);
  }
  await platform.storage.setItem(SEED_KEY, seed ?? 'ranch');
  return services;
}

export async function clearDevStorage({ storage }) {
  storage.setFull(false);
  await storage.multiRemove(await storage.getAllKeys());
}
