import { strFromU8, strToU8 } from 'fflate';
import { createBytesReader } from '../../src/services/zip/zipReader';

/** Resolves to all bytes that `writeContent(appendBytes)` appends. */
export async function collectBytes(writeContent) {
  const chunks = [];
  await writeContent((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * An in-memory counterpart of `createFileService`. `sharedFiles` records `{ fileName, mimeType, bytes, text }`,
 * `dataFiles` maps paths to bytes, and `pickedFileNames` holds the picked files that are not yet released.
 */
export function createFakeFiles() {
  const dataFiles = new Map();
  const sharedFiles = [];
  const pickedFileNames = new Set();
  let nextPickedFile = null;
  let remainingWriteCount = Infinity;

  function consumeWrite() {
    if (remainingWriteCount <= 0) throw new Error('File write failed: remainingWriteCount is 0');
    remainingWriteCount -= 1;
  }

  async function shareFile({ fileName, mimeType, writeContent }) {
    consumeWrite();
    const bytes = await collectBytes(writeContent);
    sharedFiles.push({
      fileName,
      mimeType,
      bytes,
      get text() {
        return strFromU8(bytes);
      },
    });
  }

  return {
    dataFiles,
    sharedFiles,
    pickedFileNames,
    async writeDataFile(path, writeContent) {
      consumeWrite();
      dataFiles.set(path, await collectBytes(writeContent));
    },
    openDataFile: async (path) => createBytesReader(dataFiles.get(path)),
    listDataFiles: async (directoryPath) =>
      [...dataFiles.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    async deleteDataFile(path) {
      consumeWrite();
      dataFiles.delete(path);
    },
    async pickFile() {
      if (!nextPickedFile) return null;
      const { name, bytes } = nextPickedFile;
      nextPickedFile = null;
      pickedFileNames.add(name);
      return { ...createBytesReader(bytes), name, release: () => pickedFileNames.delete(name) };
    },
    shareFile,
    shareText: ({ text, ...options }) =>
      shareFile({ ...options, writeContent: (appendBytes) => appendBytes(strToU8(text)) }),
    deleteTemporaryFiles: async () => {},
    /** The next `pickFile` returns `content`, given as text or bytes. Without this call, the user cancels. */
    setPickedFile(name, content) {
      nextPickedFile = { name, bytes: typeof content === 'string' ? strToU8(content) : content };
    },
    /** Lets `writeCount` more writes or deletions succeed, and fails all later ones. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
