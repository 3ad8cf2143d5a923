import { strToU8 } from 'fflate';
import { listPhotoFileNames } from '../../src/domain/herd/photoNames';
import { createServices } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/fakePlatform';

/** Resolves once the queued maintenance has run, because a listing waits in the same queue. */
export async function waitForMaintenance({ herdFiles }) {
  await herdFiles.listSnapshots();
}

/** Starts the services on `platform`, as a launch of the app does, and loads the herd. */
export async function startServices(platform = createFakePlatform()) {
  const services = createServices(platform);
  await services.settingsStore.loadSettings();
  await services.herdStore.loadHerd();
  await waitForMaintenance(services);
  return services;
}

/** Commits `animals`, and writes each of their photo files with its name as its content. */
export async function saveAnimals(services, animals) {
  await services.herdStore.commitChange(async () => {
    for (const fileName of animals.flatMap(listPhotoFileNames)) {
      await services.photos.writeFile(fileName, strToU8(fileName));
    }
    return { changedAnimals: animals };
  });
  await waitForMaintenance(services);
}

export async function shareBackupBytes({ herdFiles, files }) {
  await herdFiles.shareBackup();
  return files.sharedFiles.at(-1).bytes;
}

/** Resolves to the bytes of a backup that another install made of `animals` and `settings`. */
export async function createBackupBytes(animals, settings = {}) {
  const services = await startServices();
  await services.settingsStore.updateSettings(settings);
  await saveAnimals(services, animals);
  return shareBackupBytes(services);
}

export function pickBackup({ herdFiles, files }, bytes) {
  files.setPickedFile('backup.zip', bytes);
  return herdFiles.pickBackup();
}

export async function restoreBackupBytes(services, bytes) {
  await services.herdFiles.restoreBackup(await pickBackup(services, bytes));
  await waitForMaintenance(services);
}

/** Resolves to the `{ rows, plan }` of importing `content`, with the `answers` to its questions. */
export async function previewCsv({ herdFiles, herdStore, files }, content, answers = {}) {
  files.setPickedFile('animals.csv', content);
  const spreadsheet = await herdFiles.pickSpreadsheet();
  return herdFiles.previewImport({ ...spreadsheet, answers, herd: (await herdStore.loadHerd()).herd });
}

export async function importCsv(services, content) {
  const { addedCount } = await services.herdFiles.importAnimals((await previewCsv(services, content)).rows);
  await waitForMaintenance(services);
  return addedCount;
}

/** Resolves to the plan of importing the `lines` of a CSV file into a herd of `animals`. */
export async function planCsv(lines, { animals = [], answers } = {}) {
  const services = await startServices();
  await saveAnimals(services, animals);
  return (await previewCsv(services, lines.join('\n'), answers)).plan;
}

export async function readCsvAnimal(headerLine, line, answers) {
  return (await planCsv([headerLine, line], { answers })).animals[0];
}

export async function readCsvReason(headerLine, line) {
  return (await planCsv([headerLine, line])).rejectedRows[0]?.reason;
}
