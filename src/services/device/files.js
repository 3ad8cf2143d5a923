import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const TEMPORARY_DIRECTORY_NAME = 'transfers';

function listFiles(directory) {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function deleteFile(file) {
  if (file.exists) file.delete();
}

function createReader(file) {
  return {
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Awaits `writeContent(appendBytes)`, and deletes the incomplete `file` if that fails. */
async function writeFile(file, writeContent) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    try {
      await writeContent((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
  } catch (error) {
    deleteFile(file);
    throw error;
  }
}

/**
 * Private files under Documents/`dataDirectoryName`, the document picker and the share sheet.
 * A reader is `{ size, readBytes(offset, length) }`; `writeContent` receives `appendBytes(bytes)`.
 */
export function createFileService({ dataDirectoryName }) {
  // Paths are resolved on use, because expo-file-system has none in the browser preview.
  const getDataFile = (path) => new File(Paths.document, dataDirectoryName, path);
  const getTemporaryDirectory = () => new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  const getTemporaryFile = (fileName) => new File(getTemporaryDirectory(), fileName);
  let temporaryFileCount = 0;

  function allocateTemporaryFile() {
    temporaryFileCount += 1;
    getTemporaryDirectory().create({ intermediates: true, idempotent: true });
    return getTemporaryFile(`${temporaryFileCount}.tmp`);
  }

  /** The file appears at `path` only when it is complete. */
  async function writeDataFile(path, writeContent) {
    const temporaryFile = allocateTemporaryFile();
    const file = getDataFile(path);
    await writeFile(temporaryFile, writeContent);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  }

  /** Resolves to a reader with `name` and `release()`, which deletes the app's copy, or to null on cancel. */
  async function pickFile() {
    // Android's picker would copy on the UI thread, and a backup can be hundreds of megabytes.
    // No type filter is set, because Android providers report CSV under many MIME types.
    const isCopiedByPicker = Platform.OS === 'ios';
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: isCopiedByPicker });
    if (canceled) return null;

    const source = new File(assets[0].uri);
    const file = allocateTemporaryFile();
    if (isCopiedByPicker) await source.move(file, { overwrite: true });
    else await source.copy(file, { overwrite: true });
    return { ...createReader(file), name: assets[0].name, release: () => deleteFile(file) };
  }

  /** The file outlives the call, because an Android app may read it after the share sheet closes. */
  async function shareFile({ fileName, mimeType, writeContent }) {
    const file = getTemporaryFile(fileName);
    await writeFile(file, writeContent);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  }

  return {
    writeDataFile,
    openDataFile: async (path) => createReader(getDataFile(path)),
    listDataFiles: async (directoryPath) =>
      listFiles(new Directory(Paths.document, dataDirectoryName, directoryPath)).map((file) => file.name),
    deleteDataFile: async (path) => deleteFile(getDataFile(path)),
    pickFile,
    shareFile,
    shareText: ({ text, ...options }) =>
      shareFile({ ...options, writeContent: (appendBytes) => appendBytes(new TextEncoder().encode(text)) }),
    /** Deletes shared files, and any left by an interrupted operation, last modified before `cutoffTime`. */
    async deleteTemporaryFiles(cutoffTime) {
      listFiles(getTemporaryDirectory())
        .filter((file) => file.lastModified < cutoffTime)
        .forEach(deleteFile);
    },
  };
}
