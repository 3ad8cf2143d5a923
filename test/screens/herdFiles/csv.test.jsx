import { screen, waitFor } from '@testing-library/react-native';
import { buildAnimal } from '../../fixtures/herdFixtures';
import { saveAnimals } from '../../support/herdFileActions';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressControl, selectOption } from '../../support/userActions';

async function openSettingsRow(name, animals = []) {
  const context = await renderApp({ prepare: (services) => saveAnimals(services, animals) });
  await pressButton('Settings');
  await pressButton(name);
  return context;
}

async function chooseCsv(lines, animals) {
  const context = await openSettingsRow(/Import a spreadsheet/, animals);
  context.platform.files.setPickedFile('calves.csv', lines.join('\n'));
  await pressButton('Choose a CSV file');
  return context;
}

describe('an import', () => {
  test('adds the previewed animals to the herd list', async () => {
    await chooseCsv(['Tag,Sex,DOB,Dam', '007,cow,,', '3-12,hfr,3/12/26,007']);
    await screen.findByLabelText('3-12, Heifer · born Mar 12, 2026 · dam 007');
    await pressButton('Add 2 animals');
    await screen.findByText('Added 2 animals');
    await openTab('Herd');
    expect(await screen.findByRole('button', { name: /^3-12,/ })).toBeOnTheScreen();
  });

  test('says that treatments are not imported', async () => {
    await chooseCsv(['Tag,Sex', '1,cow']);
    expect(await screen.findByText('Treatments and withdrawal dates are not imported.')).toBeOnTheScreen();
  });

  test('lists each rejected row with its reason', async () => {
    await chooseCsv(['Tag,Sex,DOB', '1,cow,', '2,cow,DNC']);
    await pressControl('tab', 'Left out 1');
    expect(screen.getByText('Row 3 · 2')).toBeOnTheScreen();
    expect(screen.getByText('“DNC” is not a date like 3/14/2026')).toBeOnTheScreen();
  });

  test('lets an answer be given and changed', async () => {
    await chooseCsv(['Tag,Sex', '1,M']);
    await pressControl('radio', 'Bull');
    await screen.findByLabelText('1, Bull');
    await pressControl('radio', 'Steer');
    expect(await screen.findByLabelText('1, Steer')).toBeOnTheScreen();
  });

  test('lets the columns of a file without headers be chosen', async () => {
    await chooseCsv(['cow,701', 'bull,702']);
    await selectOption('Tag', /Column 2/);
    await screen.findByRole('button', { name: 'Tag: Column 2' });
    await selectOption('Sex', /Column 1/);
    await pressButton('Use these columns');
    expect(await screen.findByLabelText('702, Bull')).toBeOnTheScreen();
  });

  test('has nothing to add for animals that are already in the herd', async () => {
    await chooseCsv(['Tag,Sex', 'A12,cow'], [buildAnimal({ tag: 'A12' })]);
    expect(await screen.findByText('1 already in your herd')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
  });

  test('links an animal that is already in the herd to its dam', async () => {
    await chooseCsv(
      ['Tag,Sex,Dam', 'A12,cow,412'],
      [buildAnimal({ tag: 'A12' }), buildAnimal({ tag: '412' })],
    );
    await screen.findByText('A12 to dam 412');
    await pressButton('Link 1 animal');
    expect(await screen.findByText('Linked 1 animal')).toBeOnTheScreen();
  });

  test('keeps its preview when the save fails', async () => {
    const { platform } = await chooseCsv(['Tag,Sex', '1,cow']);
    platform.storage.failWritesAfter(0);
    await pressButton('Add 1 animal');
    await screen.findByText(/nothing was changed/);
    expect(screen.getByRole('button', { name: 'Add 1 animal' })).toBeOnTheScreen();
  });

  test('explains a file that it cannot read', async () => {
    await chooseCsv(['PK\x03\x04\0']);
    expect(await screen.findByText(/not UTF-8 CSV text/)).toBeOnTheScreen();
  });
});

describe('an export', () => {
  test('shares the chosen table', async () => {
    const { platform } = await openSettingsRow(/Export as CSV/, [buildAnimal({ treatments: [{}] })]);
    await pressButton('Export treatments');
    await waitFor(() => expect(platform.files.sharedFiles).toHaveLength(1));
    expect(platform.files.sharedFiles[0]).toMatchObject({
      fileName: 'rimrock-treatments-2026-10-22.csv',
      mimeType: 'text/csv',
    });
  });

  test('of an empty herd leads to the import', async () => {
    await openSettingsRow(/Export as CSV/);
    await screen.findByText('Nothing to export yet');
    await pressButton('Import a spreadsheet');
    expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  });
});
