import { renderApp } from './renderApp';
import { enterText, pressButton, pressControl } from './userActions';

/** Starts the app on the Herd tab with `animals` stored. Other options go to `renderApp`. */
export function renderHerd(animals, { prepare, ...options } = {}) {
  async function storeAnimals(services) {
    await services.herdStore.replaceHerd(animals);
    await prepare?.(services);
  }
  return renderApp({ tab: 'Herd', prepare: storeAnimals, ...options });
}

export function openAnimal(tag) {
  return pressButton(new RegExp(`^${tag}, `));
}

/** Opens the animal form from the list, and fills in its two required fields. */
export async function startAnimal(tag, sexLabel = 'Heifer') {
  await pressButton('Add animal');
  await enterText('Tag', tag);
  await pressControl('radio', sexLabel);
}

/** Opens the treatment form from an animal's page, and fills in its required fields. */
export async function startTreatment(meatWithdrawalDays) {
  await pressButton('Add treatment');
  await enterText('Product', 'Oxytetracycline');
  await enterText('Dose', '54');
  await pressControl('radio', 'SC');
  await enterText('Meat withdrawal', meatWithdrawalDays);
}

export function listStoredAnimals({ herdStore }) {
  return [...herdStore.getSnapshot().herd.values()];
}
