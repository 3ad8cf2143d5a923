import { screen } from '@testing-library/react-native';
import { buildCalf } from '../../fixtures/herdWorkFixtures';
import { renderHerd } from '../../support/herdActions';
import { readAnimal } from '../../support/herdWorkActions';
import { restartApp } from '../../support/renderApp';
import { enterText, pickDate, pressButton, pressControl, pressDialogButton } from '../../support/userActions';

// Calf 2 cleared on October 20, and calf 3 clears on November 17.
const CALVES = [
  buildCalf('1'),
  buildCalf('2', { treatments: [{ date: '2026-09-22' }] }),
  buildCalf('3', { treatments: [{ date: '2026-10-20' }] }),
];

async function reviewLoad() {
  const { platform } = await renderHerd(CALVES);
  await pressButton('Ship');
  await pressButton('Select all 3');
  await pressButton('Review 3 animals');
  return platform;
}

async function shipHead(headCount) {
  await pressButton(`Mark ${headCount} head sold`);
  await screen.findByRole('button', { name: 'Share load sheet' });
}

test('an animal in withdrawal is listed first and blocks the load', async () => {
  await reviewLoad();
  expect(screen.getAllByLabelText(/^\d, /)[0]).toHaveAccessibleName(/^3, Through Nov 17, Meat withdrawal/);
  expect(screen.getByRole('button', { name: 'Remove or confirm 1 first' })).toBeDisabled();
});

test('a removed animal stays in the herd', async () => {
  const platform = await reviewLoad();
  await pressButton('Remove 3');
  await shipHead(2);
  expect([await readAnimal(platform, '1'), await readAnimal(platform, '3')]).toMatchObject([
    { status: 'sold' },
    { status: 'active' },
  ]);
});

test('a new date checks again, and clears earlier confirmations', async () => {
  await reviewLoad();
  await pressControl('checkbox', 'Ship anyway');
  await pickDate('Shipping date', '2026-10-20');
  expect(screen.getByRole('button', { name: 'Remove or confirm 2 first' })).toBeDisabled();
});

test('confirming all stores an override for each', async () => {
  const platform = await reviewLoad();
  await pickDate('Shipping date', '2026-10-20');
  await pressButton('Confirm all 2');
  await pressDialogButton('Ship anyway');
  await shipHead(3);
  expect((await readAnimal(platform, '2')).withdrawalOverrides).toMatchObject([{ saleDate: '2026-10-20' }]);
});

test('the load sheet can be shared again after a restart', async () => {
  const platform = await reviewLoad();
  await enterText('Buyer', 'Big Sky Feeders');
  await pressButton('Remove 3');
  await shipHead(2);
  await restartApp(platform, { tab: 'Herd' });
  await pressButton('Ship');
  await pressButton('Past loads');
  await pressButton(/Big Sky Feeders/);
  await pressButton('Share load sheet');
  expect(platform.files.sharedFiles).toMatchObject([
    { fileName: 'load-sheet-2026-10-22-2-head.csv', text: expect.stringContaining('Buyer,Big Sky Feeders') },
  ]);
});

test('a shipped load can be undone', async () => {
  const platform = await reviewLoad();
  await pressButton('Remove 3');
  await shipHead(2);
  await pressButton('Undo');
  await pressDialogButton('Return to herd');
  await screen.findByText('No animals are on this load now');
  expect((await readAnimal(platform, '1')).status).toBe('active');
});
