import { createFakeFiles } from '../../test/fakes/fakeFiles';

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

/** Picks with the browser's file chooser and shares as a download. Data files last until the page reloads. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  const downloadSharedFile = () => downloadFile(files.sharedFiles.pop());

  return {
    ...files,
    async pickFile() {
      const file = await chooseFile();
      if (file) files.setPickedFile(file.name, new Uint8Array(await file.arrayBuffer()));
      return files.pickFile();
    },
    shareFile: (options) => files.shareFile(options).then(downloadSharedFile),
    shareText: (options) => files.shareText(options).then(downloadSharedFile),
  };
}
