import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { buildAnimal, TEST_TODAY } from '../../fixtures/herdFixtures';
import { buildCalf, PRODUCTS } from '../../fixtures/herdWorkFixtures';
import { renderHerd } from '../../support/herdActions';
import { countTaps, readAnimal, readAnimals } from '../../support/herdWorkActions';
import { enterText, goBack, pressButton, pressControl, pressDialogButton } from '../../support/userActions';

const COW = buildAnimal({
  tag: 'C1',
  treatments: PRODUCTS.map((product) => ({ ...product, date: '2025-05-01' })),
});
const buildCalves = (count) => range(count).map((index) => buildCalf(String(index + 1)));
const PICK_CALVES = [
  ['button', 'Pick animals'],
  ['checkbox', /^Calves/],
  ['button', /^Select all/],
  ['button', /^Review/],
];
const CHOOSE_ONE_PRODUCT = [
  ['button', 'Treat group'],
  ['checkbox', /^7-way/],
];

async function countTreatedToday(platform, treatmentCount) {
  const countTreatments = ({ treatments }) => treatments.filter(({ date }) => date === TEST_TODAY).length;
  return (await readAnimals(platform)).filter((animal) => countTreatments(animal) === treatmentCount).length;
}

async function reviewCalves(calves = buildCalves(2)) {
  const { platform } = await renderHerd([COW, ...calves]);
  await countTaps([...CHOOSE_ONE_PRODUCT, ...PICK_CALVES]);
  return platform;
}

test('300 calves get three products used before in at most 15 taps', async () => {
  const { platform } = await renderHerd([COW, ...buildCalves(300)]);
  const tapCount = await countTaps([
    ['button', 'Treat group'],
    ...PRODUCTS.map(({ product }) => ['checkbox', new RegExp(`^${product}`)]),
    ...PICK_CALVES,
    ['button', 'Treat 300 animals'],
  ]);
  await screen.findByText('300 animals treated');
  expect(await countTreatedToday(platform, 3)).toBe(300);
  expect(tapCount).toBeLessThanOrEqual(15);
});

test('300 calves get three new products in at most 15 taps besides typing', async () => {
  const { platform } = await renderHerd([buildAnimal(), ...buildCalves(300)]);
  let tapCount = await countTaps([['button', 'Treat group']]);
  for (const { product } of PRODUCTS) {
    tapCount += await countTaps([['button', 'New product']]);
    await enterText('Product', product);
    await enterText('Dose', '2');
    await enterText('Meat withdrawal', '21');
    tapCount += await countTaps([
      ['radio', 'SC'],
      ['button', 'Use this product'],
    ]);
  }
  tapCount += await countTaps([...PICK_CALVES, ['button', 'Treat 300 animals']]);
  await screen.findByText('300 animals treated');
  expect(await countTreatedToday(platform, 3)).toBe(300);
  expect(tapCount).toBeLessThanOrEqual(15);
});

test('the picker renders only the first rows of 5,000 animals', async () => {
  await renderHerd([COW, ...buildCalves(5000)]);
  await countTaps([...CHOOSE_ONE_PRODUCT, ['button', 'Pick animals']]);
  expect(screen.getAllByRole('checkbox', { name: /Angus bull/ }).length).toBeLessThan(50);
});

test('bull calves become steers in the same pass', async () => {
  const platform = await reviewCalves();
  await pressControl('checkbox', /Bull calves become steers/);
  await pressButton('Treat 2 animals');
  await screen.findByText('2 bull calves are now steers.');
  expect((await readAnimal(platform, '1')).sex).toBe('steer');
});

test('an animal that had the product that day is left out', async () => {
  await reviewCalves([buildCalf('1'), buildCalf('2', { treatments: [PRODUCTS[0]] })]);
  expect(screen.getByRole('checkbox', { name: /Skip repeats for 1 animal/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Treat 1 animal' })).toBeEnabled();
});

test('an animal that had one of two products that day stays in the group', async () => {
  await renderHerd([COW, buildCalf('1', { treatments: [PRODUCTS[0]] })]);
  await countTaps([...CHOOSE_ONE_PRODUCT, ['checkbox', /^5-way/], ...PICK_CALVES]);
  expect(screen.getByRole('button', { name: 'Treat 1 animal' })).toBeEnabled();
});

test('a saved group can be undone', async () => {
  const platform = await reviewCalves();
  await pressButton('Treat 2 animals');
  await pressButton('Undo');
  await pressDialogButton('Undo treatment');
  await screen.findByText('To treat');
  expect(await countTreatedToday(platform, 1)).toBe(0);
});

test('a failed save says so and keeps the group', async () => {
  const platform = await reviewCalves();
  platform.storage.failWritesAfter(1);
  await pressButton('Treat 2 animals');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Treat 2 animals' })).toBeEnabled();
});

test('back returns one step and keeps the selection', async () => {
  await reviewCalves();
  await goBack();
  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

test('the selection count is a live region', async () => {
  await reviewCalves();
  await goBack();
  expect(await screen.findByRole('status', { name: '2 selected' })).toHaveProp('aria-live', 'polite');
});

test('leaving with a chosen product asks first', async () => {
  await renderHerd([COW]);
  await countTaps(CHOOSE_ONE_PRODUCT);
  await goBack();
  await pressDialogButton('Keep going');
  expect(screen.getByText('1 chosen')).toBeOnTheScreen();
});
