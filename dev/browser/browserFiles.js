import { createBytesReader } from '../../src/services/zip/zipReader';
import { collectBytes, createFakeFiles } from '../../test/fakes/fakeFiles';

const CACHE_NAME = 'dev-files';

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadFile({ fileName, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Picks with the browser's file chooser, shares as a download, and keeps data files in Cache Storage. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  const downloadSharedFile = () => downloadFile(files.sharedFiles.pop());
  const openCache = () => caches.open(CACHE_NAME);

  return {
    async writeDataFile(path, writeContent) {
      await (await openCache()).put(`/${path}`, new Response(await collectBytes(writeContent)));
    },
    async openDataFile(path) {
      const response = await (await openCache()).match(`/${path}`);
      return createBytesReader(new Uint8Array(await response.arrayBuffer()));
    },
    async listDataFiles(directoryPath) {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => url.split(`/${directoryPath}/`)[1]).filter(Boolean);
    },
    deleteDataFile: async (path) => (await openCache()).delete(`/${path}`),
    async pickFile() {
      const file = await chooseFile();
      if (file) files.setPickedFile(file.name, new Uint8Array(await file.arrayBuffer()));
      return files.pickFile();
    },
    shareFile: (options) => files.shareFile(options).then(downloadSharedFile),
    shareText: (options) => files.shareText(options).then(downloadSharedFile),
    deleteTemporaryFiles: files.deleteTemporaryFiles,
  };
}
