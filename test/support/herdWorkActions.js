import { act } from '@testing-library/react-native';
import { readStoredHerd } from './interruptedCommits';
import { pressControl } from './userActions';

/** Presses each `[role, name]` of `controls` in order, and resolves to the number of taps. */
export async function countTaps(controls) {
  for (const [role, name] of controls) await pressControl(role, name);
  return controls.length;
}

/** Resolves to the animals that a newly started app would read from `platform`. */
export async function readAnimals(platform) {
  // Reading yields to timers, on which the effects of the last save may still run.
  const { herd } = await act(() => readStoredHerd(platform));
  return [...herd.values()];
}

export async function readAnimal(platform, tag) {
  return (await readAnimals(platform)).find((animal) => animal.tag === tag);
}
