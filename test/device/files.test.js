import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileService } from '../../src/services/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFileService({ dataDirectoryName: 'herd' });
const writeTwoChunks = (appendBytes) => [Uint8Array.of(1, 2), Uint8Array.of(3, 4)].forEach(appendBytes);
const listTemporaryFiles = () => new Directory(Paths.cache, 'transfers').list();

function failAfterOneChunk(appendBytes) {
  appendBytes(Uint8Array.of(1));
  throw new Error('No space left on device');
}

function stubPickedFile(text) {
  const source = new File(Paths.cache, 'picked.csv');
  source.create({ overwrite: true });
  source.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: source.uri, name: 'Cows.csv' }] });
  return source;
}

afterEach(() => {
  jest.resetAllMocks();
  [new Directory(Paths.cache, 'transfers'), new Directory(Paths.document, 'herd')]
    .filter((directory) => directory.exists)
    .forEach((directory) => directory.delete());
});

describe('data files', () => {
  test('are stored in the data directory under Documents', async () => {
    await files.writeDataFile('snapshots/1.zip', writeTwoChunks);
    expect([...(await new File(Paths.document, 'herd/snapshots/1.zip').bytes())]).toEqual([1, 2, 3, 4]);
  });

  test('can be read by range', async () => {
    await files.writeDataFile('snapshots/1.zip', writeTwoChunks);
    const reader = await files.openDataFile('snapshots/1.zip');
    expect([reader.size, ...(await reader.readBytes(1, 2))]).toEqual([4, 2, 3]);
  });

  test('do not appear when the write fails', async () => {
    await expect(files.writeDataFile('snapshots/1.zip', failAfterOneChunk)).rejects.toThrow('No space');
    expect([await files.listDataFiles('snapshots'), listTemporaryFiles()]).toEqual([[], []]);
  });

  test('are listed until they are deleted', async () => {
    await files.writeDataFile('snapshots/1.zip', writeTwoChunks);
    await files.writeDataFile('snapshots/2.zip', writeTwoChunks);
    await files.deleteDataFile('snapshots/1.zip');
    expect(await files.listDataFiles('snapshots')).toEqual(['2.zip']);
  });
});

describe('picking', () => {
  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  test('reads the picked file under its own name', async () => {
    stubPickedFile('AB');
    const { name, size, readBytes } = await files.pickFile();
    expect([name, ...(await readBytes(0, size))]).toEqual(['Cows.csv', 65, 66]);
  });

  test('moves the copy that iOS makes, and leaves the original that Android returns', async () => {
    const source = stubPickedFile('AB');
    await files.pickFile();
    expect(source.exists).toBe(Platform.OS === 'android');
  });

  test('deletes the copy on release', async () => {
    stubPickedFile('AB');
    (await files.pickFile()).release();
    expect(listTemporaryFiles()).toEqual([]);
  });
});

describe('sharing', () => {
  const TEXT_FILE = { fileName: 'load.csv', mimeType: 'text/csv', text: 'Tag\r\nÑ1' };

  test('hands a UTF-8 file and its type to the share sheet', async () => {
    await files.shareText(TEXT_FILE);
    const [uri, { mimeType }] = shareAsync.mock.calls[0];
    const file = new File(uri);
    expect({ fileName: file.name, mimeType, text: await file.text() }).toEqual(TEXT_FILE);
  });

  test('shares nothing when the write fails', async () => {
    const sharing = files.shareFile({ fileName: 'backup.zip', writeContent: failAfterOneChunk });
    await expect(sharing).rejects.toThrow('No space');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('keeps a shared file until it is older than the cutoff', async () => {
    await files.shareText(TEXT_FILE);
    const [{ lastModified }] = listTemporaryFiles();
    await files.deleteTemporaryFiles(lastModified);
    expect(listTemporaryFiles()).toHaveLength(1);
    await files.deleteTemporaryFiles(lastModified + 1);
    expect(listTemporaryFiles()).toHaveLength(0);
  });
});
