import { screen } from '@testing-library/react-native';
import { buildAnimal, TEST_TODAY } from '../../fixtures/herdFixtures';
import { renderHerd } from '../../support/herdActions';
import { countTaps, readAnimal } from '../../support/herdWorkActions';
import { resumeApp } from '../../support/renderApp';
import { enterText, pickDate, pressButton, pressControl, pressDialogButton } from '../../support/userActions';

const COWS = [buildAnimal({ tag: '412' }), buildAnimal({ tag: '500' })];

async function openCalving() {
  const { platform } = await renderHerd(COWS);
  await pressButton('Calving');
  return platform;
}

async function fillCalving(damTag = '412') {
  await enterText('Dam’s tag', damTag);
  await pressControl('radio', 'Bull');
}

async function saveCalving(buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByText('Saved for 412');
}

test('a calving takes at most four taps plus the tag', async () => {
  const { platform } = await renderHerd(COWS);
  let tapCount = await countTaps([['button', 'Calving']]);
  expect(screen.getByLabelText('Dam’s tag')).toHaveProp('autoFocus', true);
  await enterText('Dam’s tag', '412');
  tapCount += await countTaps([
    ['radio', 'Heifer'],
    ['button', 'Save'],
  ]);
  await screen.findByText('Saved for 412');
  const calf = await readAnimal(platform, '412-26');
  expect((await readAnimal(platform, '412')).calvings).toMatchObject([
    { date: TEST_TODAY, ease: 1, calfSex: 'heifer', calfId: calf.id },
  ]);
  expect(tapCount).toBeLessThanOrEqual(4);
});

test('a twin gets its own tag', async () => {
  const platform = await openCalving();
  await fillCalving();
  await saveCalving();
  await pressButton('Add twin');
  await pressControl('radio', 'Heifer');
  await saveCalving('Save twin');
  expect(await readAnimal(platform, '412-26B')).toMatchObject({ sex: 'heifer', birthDate: TEST_TODAY });
});

test('a calf with the dam’s number is offered a tag of its own', async () => {
  await openCalving();
  await fillCalving();
  await enterText('Calf tag', '412');
  await pressButton('Use 412-26');
  expect(screen.getByLabelText('Calf tag')).toHaveDisplayValue('412-26');
});

test('an unknown dam is refused beside her tag', async () => {
  await openCalving();
  await fillCalving('999');
  await pressButton('Save');
  expect(await screen.findByText('No cow or heifer has this tag')).toBeOnTheScreen();
});

test('a cow that calved days ago is saved only after a confirmation', async () => {
  const platform = await openCalving();
  await fillCalving();
  await pickDate('Date', '2026-10-19');
  await saveCalving('Save on Oct 19');
  await fillCalving();
  await pressButton('Save');
  await pressDialogButton('Cancel');
  expect((await readAnimal(platform, '412')).calvings).toHaveLength(1);
});

test('undo removes the calving that was just saved', async () => {
  const platform = await openCalving();
  await fillCalving();
  await saveCalving();
  await pressButton('Undo');
  expect((await readAnimal(platform, '412')).calvings).toEqual([]);
});

test('a form left open past midnight takes the new date', async () => {
  const platform = await openCalving();
  platform.clock.setTime('2026-10-23T02:00:00-06:00');
  await resumeApp();
  await fillCalving();
  await saveCalving();
  expect((await readAnimal(platform, '412-26')).birthDate).toBe('2026-10-23');
});

test('the season lists a calf born dead as a loss, and the cow that has not calved', async () => {
  await openCalving();
  await fillCalving();
  await pressControl('checkbox', 'Born dead');
  await saveCalving('Save as born dead');
  await pressButton('Season');
  await pressControl('tab', 'Losses 1');
  expect(screen.getByRole('button', { name: '412, Bull calf · Oct 22 · born dead' })).toBeOnTheScreen();
  await pressControl('tab', 'Not yet 1');
  expect(screen.getByRole('button', { name: '500, Angus cow' })).toBeOnTheScreen();
});
