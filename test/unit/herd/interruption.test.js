import * as fc from 'fast-check';
import {
  addAnimals,
  deleteAnimal,
  markAnimals,
  returnToHerd,
  updateAnimal,
} from '../../../src/domain/herd/animalChanges';
import { addCalving, deleteCalving, updateCalving } from '../../../src/domain/herd/calvingChanges';
import { addTreatments, deleteTreatments, updateTreatment } from '../../../src/domain/herd/treatmentChanges';
import { createHerdStore } from '../../../src/services/herd/herdStore';
import {
  buildAnimal,
  buildCalvingInput,
  buildTreatmentInput,
  generateAnimals,
  TEST_TODAY,
} from '../../fixtures/herdFixtures';
import { expectAtomicCommit } from '../../support/interruptedCommits';

const ANIMALS = generateAnimals(16, { eventsPerAnimal: 2 });
const COWS = ANIMALS.filter(({ sex }) => sex === 'cow');
const SOLD_ANIMAL = buildAnimal({ status: 'sold', statusDate: TEST_TODAY });
const getIds = (records) => records.map(({ id }) => id);

/** Each entry is a change function, and its input for a non-empty list of cows. */
const CHANGE_KINDS = [
  [addAnimals, (cows) => cows.map(({ id, tag }) => ({ tag: `N${tag}`, sex: 'bull', damId: id }))],
  [updateAnimal, ([cow]) => ({ animalId: cow.calvings[0].calfId, fields: { tag: 'R1' } })],
  [deleteAnimal, ([cow]) => ({ animalId: cow.id })],
  [markAnimals, (cows) => ({ animalIds: getIds(cows), status: 'sold', date: TEST_TODAY })],
  [returnToHerd, () => ({ animalId: SOLD_ANIMAL.id })],
  [addTreatments, (cows) => ({ animalIds: getIds(cows), treatments: [buildTreatmentInput()] })],
  [
    updateTreatment,
    ([cow]) => ({ animalId: cow.id, treatmentId: cow.treatments[0].id, fields: buildTreatmentInput() }),
  ],
  [deleteTreatments, ([cow]) => ({ animalId: cow.id, treatmentIds: getIds(cow.treatments) })],
  [
    addCalving,
    ([cow]) => ({ damId: cow.id, fields: buildCalvingInput({ calfTag: 'C1', shouldAddCalf: true }) }),
  ],
  [
    updateCalving,
    ([cow]) => ({
      damId: cow.id,
      calvingId: cow.calvings[0].id,
      fields: buildCalvingInput({ calfTag: 'C1' }),
    }),
  ],
  [deleteCalving, ([cow]) => ({ damId: cow.id, calvingId: cow.calvings[0].id })],
];

const storeAnimals = ({ herdStore }) => herdStore.replaceHerd([...ANIMALS, SOLD_ANIMAL]);

describe('a commit interrupted at any write leaves the state before or the state after', () => {
  test.each(CHANGE_KINDS)('%p', async (createChange, buildInput) => {
    const property = fc.asyncProperty(fc.shuffledSubarray(COWS, { minLength: 1 }), (cows) =>
      expectAtomicCommit({
        prepare: storeAnimals,
        commit: ({ herdStore }) =>
          herdStore.commitChange((herd, context) => ({
            ...createChange(herd, buildInput(cows), context),
            metadata: { cowCount: cows.length },
          })),
      }),
    );
    await fc.assert(property, { seed: 406, numRuns: 3 });
  });

  test('the first commit of an install', () =>
    expectAtomicCommit({
      commit: ({ herdStore }) => herdStore.commitChange(() => ({ changedAnimals: ANIMALS })),
    }));

  test('replacing the herd', () =>
    expectAtomicCommit({
      prepare: storeAnimals,
      commit: ({ herdStore }) => herdStore.replaceHerd(COWS, { metadata: { isRestored: true } }),
    }));

  test('replacing an unreadable herd', () =>
    expectAtomicCommit({
      async prepare(services, platform) {
        await storeAnimals(services);
        platform.storage.entries.set('herd/manifest', '{"schemaVer');
        return createHerdStore(platform);
      },
      commit: (_services, unreadableStore) => unreadableStore.replaceHerd(COWS),
    }));
});
