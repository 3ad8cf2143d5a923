import {
  addAndTreatInChute,
  startChuteSession,
  treatInChute,
  undoInChute,
} from '../../../src/domain/herd/work/chuteSession';
import { addFastCalving } from '../../../src/domain/herd/work/fastCalving';
import { treatGroup, undoGroupTreatment } from '../../../src/domain/herd/work/groupTreatment';
import { returnLoad, shipLoad } from '../../../src/domain/herd/work/loads';
import { buildCalvingInput, generateAnimals, TEST_TODAY } from '../../fixtures/herdFixtures';
import { CHUTE_OPTIONS, commitInput, PRODUCTS } from '../../fixtures/herdWorkFixtures';
import { expectAtomicCommit } from '../../support/interruptedCommits';

const ANIMALS = generateAnimals(24, { eventsPerAnimal: 2 });
const [COW, BULL_CALF] = ANIMALS;
const animalIds = ANIMALS.map(({ id }) => id);

// A step is a change function, and a function from the previous step's change to its input.
const TREAT_GROUP = [
  treatGroup,
  () => ({ animalIds, products: PRODUCTS, date: TEST_TODAY, castratedIds: animalIds }),
];
const START_CHUTE = [startChuteSession, () => CHUTE_OPTIONS];
const TREAT_IN_CHUTE = [treatInChute, () => ({ animalId: BULL_CALF.id, shouldCastrate: true })];
const SHIP_LOAD = [
  shipLoad,
  () => ({ animalIds, date: TEST_TODAY, buyer: 'Feedlot', confirmedIds: animalIds }),
];
const CALVING_INPUT = { damId: COW.id, fields: buildCalvingInput({ shouldAddCalf: true }) };

const commitStep = (services, [createChange, buildInput], previousChange) =>
  commitInput(services, createChange, buildInput(previousChange));

describe('a commit interrupted at any write leaves the state before or the state after', () => {
  test.each([
    ['treating a group', [], TREAT_GROUP],
    ['undoing a group treatment', [TREAT_GROUP], [undoGroupTreatment, ({ receipts }) => receipts]],
    ['confirming an animal in the chute', [START_CHUTE], TREAT_IN_CHUTE],
    [
      'adding an animal in the chute',
      [START_CHUTE],
      [addAndTreatInChute, () => ({ tag: 'N1', sex: 'heifer' })],
    ],
    ['undoing in the chute', [START_CHUTE, TREAT_IN_CHUTE], [undoInChute, () => BULL_CALF.id]],
    ['a fast calving', [], [addFastCalving, () => CALVING_INPUT]],
    ['shipping a load', [TREAT_GROUP], SHIP_LOAD],
    ['returning a load', [SHIP_LOAD], [returnLoad, ({ loadId }) => loadId]],
  ])('%s', (_name, earlierSteps, interruptedStep) =>
    expectAtomicCommit({
      async prepare(services) {
        await services.herdStore.replaceHerd(ANIMALS);
        let change;
        for (const step of earlierSteps) change = await commitStep(services, step, change);
        return change;
      },
      commit: (services, previousChange) => commitStep(services, interruptedStep, previousChange),
    }),
  );
});
