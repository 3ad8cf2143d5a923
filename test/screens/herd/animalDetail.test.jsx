import { act, screen } from '@testing-library/react-native';
import { buildAnimal } from '../../fixtures/herdFixtures';
import { listStoredAnimals, openAnimal, renderHerd } from '../../support/herdActions';
import { enterText, pressButton, pressControl, pressDialogButton } from '../../support/userActions';

async function openTreatedAnimal() {
  const app = await renderHerd([buildAnimal({ treatments: [{ date: '2026-10-20' }] })]);
  await openAnimal('A12');
  return app;
}

test('a sale in withdrawal is not recorded unless confirmed', async () => {
  const { services } = await openTreatedAnimal();
  await pressButton('Mark sold');
  await pressButton('Save');
  await pressDialogButton('Don’t sell');
  expect(await screen.findByText('The sale was not recorded.')).toBeVisible();
  expect(listStoredAnimals(services)[0].status).toBe('active');
});

test('a confirmed sale in withdrawal shows in the history', async () => {
  await openTreatedAnimal();
  await pressButton('Mark sold');
  await pressButton('Save');
  await pressDialogButton('Sell anyway');
  expect(await screen.findByText('Sale confirmed in withdrawal')).toBeVisible();
});

test('returning an animal whose tag was reused says what to do', async () => {
  await renderHerd([buildAnimal(), buildAnimal({ id: 'sold', status: 'sold', statusDate: '2026-01-05' })]);
  await pressControl('checkbox', 'Sold 1');
  await openAnimal('A12');
  await pressButton('Return to herd');
  await pressDialogButton('Return');
  expect(await screen.findByText('Tag already in use')).toBeVisible();
});

test('a product used before fills the form in one tap', async () => {
  const { services } = await openTreatedAnimal();
  await pressButton('Add treatment');
  await pressButton('Oxytetracycline');
  await pressButton('Save');
  await screen.findByText('Do not sell through Nov 19');
  expect(listStoredAnimals(services)[0].treatments[1]).toMatchObject({
    dose: 54,
    route: 'SC',
    date: '2026-10-22',
  });
});

test('editing a treatment from the history moves the banner’s date', async () => {
  await openTreatedAnimal();
  await pressButton(/^Oxytetracycline/);
  await enterText('Meat withdrawal', '10');
  await pressButton('Save');
  expect(await screen.findByText('Do not sell through Oct 30')).toBeVisible();
});

test('deleting a treatment removes the banner', async () => {
  await openTreatedAnimal();
  await pressButton(/^Oxytetracycline/);
  await pressButton('Delete treatment');
  await pressDialogButton('Delete');
  await screen.findByText('Nothing recorded yet');
  expect(screen.queryByText(/^Do not sell/)).toBeNull();
});

test('a calving adds a calf that links back to its dam', async () => {
  await renderHerd([buildAnimal({ tag: '412', sex: 'heifer' })]);
  await openAnimal('412');
  await pressButton('Add calving');
  await pressControl('radio', 'Bull');
  await pressButton('Use 412-26');
  await pressButton('Save');
  await screen.findByText('Bull calf 412-26');
  await openAnimal('412-26');
  expect(await screen.findByRole('button', { name: '412, Dam · Angus cow' })).toBeVisible();
});

test.each(['Mark sold', 'Add treatment', 'Add calving', 'Edit'])(
  'the form behind %s says so when a restore removes its animal',
  async (buttonName) => {
    const { services } = await openTreatedAnimal();
    await pressButton(buttonName);
    await act(() => services.herdStore.replaceHerd([]));
    expect(await screen.findByText('This animal is no longer in your records')).toBeVisible();
  },
);
