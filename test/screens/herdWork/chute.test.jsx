import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { startChuteSession } from '../../../src/domain/herd/work/chuteSession';
import { buildAnimal } from '../../fixtures/herdFixtures';
import { buildCalf, CHUTE_OPTIONS, commitInput } from '../../fixtures/herdWorkFixtures';
import { renderHerd } from '../../support/herdActions';
import { countTaps, readAnimal } from '../../support/herdWorkActions';
import { restartApp, resumeApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl, pressDialogButton } from '../../support/userActions';

const ANIMALS = [
  buildAnimal({ tag: '500' }),
  buildCalf('1'),
  buildCalf('2'),
  buildAnimal({ tag: '412' }),
  buildCalf('412-26'),
];

async function openChute(options) {
  const { platform } = await renderHerd(ANIMALS, {
    prepare: (services) => commitInput(services, startChuteSession, { ...CHUTE_OPTIONS, ...options }),
  });
  await pressButton(/Resume the chute/);
  return platform;
}

/** Types `tag`, confirms it and waits for the save. Resolves to the number of taps. */
async function confirmTag(tag) {
  await enterText('Tag', tag);
  const tapCount = await countTaps([['button', `Confirm ${tag}`]]);
  await screen.findByText(`${tag} saved`);
  return tapCount;
}

test('one more animal takes one tap plus the tag', async () => {
  const platform = await openChute();
  await confirmTag('1');
  expect(await confirmTag('2')).toBe(1);
  expect((await readAnimal(platform, '2')).treatments).toHaveLength(3);
  expect(screen.getByLabelText('2 head done')).toBeOnTheScreen();
});

test('the same input stays mounted and is cleared between animals', async () => {
  await openChute();
  const input = screen.getByLabelText('Tag');
  await confirmTag('1');
  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('');
});

test('the keyboard switches to letters and keeps the typed text', async () => {
  await openChute();
  await enterText('Tag', '41');
  await pressButton('Type letters');
  expect(screen.getByLabelText('Tag').props).toMatchObject({ keyboardType: 'default', value: '41' });
});

test('a repeat is warned about, and the main button skips it', async () => {
  const platform = await openChute();
  await confirmTag('1');
  await enterText('Tag', '1');
  expect(screen.getByText('Already through the chute')).toBeOnTheScreen();
  await pressButton('Skip');
  expect((await readAnimal(platform, '1')).treatments).toHaveLength(3);
});

test('VoiceOver, which has no live regions, is told the matched animal and its warning', async () => {
  await openChute();
  await confirmTag('1');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await enterText('Tag', '1');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['1, Already through the chute']], android: [] }),
  );
});

test('undo takes back a wrong confirmation', async () => {
  const platform = await openChute();
  await confirmTag('1');
  await pressButton('Undo 1');
  await pressDialogButton('Undo 1');
  await screen.findByText('1 undone');
  expect(await readAnimal(platform, '1')).toMatchObject({ sex: 'bull', treatments: [] });
});

test('undo changes nothing until its dialog is confirmed', async () => {
  const platform = await openChute();
  await confirmTag('1');
  await pressButton('Undo 1');
  await pressDialogButton('Keep it');
  expect((await readAnimal(platform, '1')).treatments).toHaveLength(3);
});

test('one bull calf can be kept a bull', async () => {
  const platform = await openChute();
  await enterText('Tag', '1');
  await pressControl('radio', 'Stays a bull');
  await pressButton('Confirm 1');
  await confirmTag('2');
  expect([await readAnimal(platform, '1'), await readAnimal(platform, '2')]).toMatchObject([
    { sex: 'bull' },
    { sex: 'steer' },
  ]);
});

test('an unknown tag can be added and treated', async () => {
  const platform = await openChute();
  await enterText('Tag', '777');
  await pressControl('radio', 'Heifer');
  await pressButton('Add and confirm 777');
  await screen.findByText('777 saved');
  expect(await readAnimal(platform, '777')).toMatchObject({ sex: 'heifer', treatments: { length: 3 } });
});

test('an added bull becomes a steer like the other bull calves', async () => {
  const platform = await openChute();
  await enterText('Tag', '777');
  await pressControl('radio', 'Bull');
  await pressButton('Add and confirm 777');
  await screen.findByText('777 saved');
  expect((await readAnimal(platform, '777')).sex).toBe('steer');
});

test('when working calves, the cow is one tap from her calf', async () => {
  await openChute({ isCalvesOnly: true });
  await enterText('Tag', '412');
  expect(screen.getByRole('button', { name: 'Confirm 412-26' })).toBeEnabled();
  await pressButton('412 cow');
  expect(screen.getByRole('button', { name: 'Confirm 412' })).toBeEnabled();
});

test('when working calves, an unrecorded calf is added under its dam’s number', async () => {
  const platform = await openChute({ isCalvesOnly: true });
  await enterText('Tag', '500');
  await pressControl('radio', 'Heifer');
  await pressButton('Add and confirm 500-26');
  await screen.findByText('500-26 saved');
  expect(await readAnimal(platform, '500-26')).toMatchObject({ damId: 'id-500', birthDate: null });
});

test('a failed save keeps the tag and does not count', async () => {
  const platform = await openChute();
  platform.storage.failWritesAfter(0);
  await enterText('Tag', '1');
  await pressButton('Confirm 1');
  await screen.findByText(/Could not save/);
  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('0 head done')).toBeOnTheScreen();
});

test('the session resumes after a restart', async () => {
  const platform = await openChute();
  await confirmTag('1');
  await restartApp(platform, { tab: 'Herd' });
  await pressButton(/Resume the chute/);
  expect(screen.getByLabelText('1 head done')).toBeOnTheScreen();
});

test('a new day asks for the date before the next animal', async () => {
  const platform = await openChute();
  platform.clock.setTime('2026-10-23T07:00:00-06:00');
  await resumeApp();
  expect(screen.queryByLabelText('Tag')).toBeNull();
  await pressButton('Today, Oct 23');
  await confirmTag('1');
  expect((await readAnimal(platform, '1')).treatments[0].date).toBe('2026-10-23');
});

test('a finished session is no longer offered', async () => {
  await openChute();
  await pressButton('Finish');
  await pressDialogButton('Finish session');
  await pressButton('Back to the herd');
  await screen.findByRole('button', { name: 'Treat group' });
  expect(screen.queryByText('Resume the chute')).toBeNull();
});
