import { getThumbnailName } from '../../src/domain/herd/photoNames';

const KEY_PREFIX = 'dev-photos/';
// Smaller than on a phone, because localStorage holds about 5 MB.
const PHOTO_SIZE_PX = 800;
const THUMBNAIL_SIZE_PX = 200;

function chooseImageFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function toScaledDataUrl(bitmap, maxSizePx) {
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const size = { width: bitmap.width * scale, height: bitmap.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

async function pickPhoto(source) {
  const isDenied = new URLSearchParams(window.location.search).get(source) === 'denied';
  const file = isDenied ? null : await chooseImageFile();
  const bitmap = file && (await createImageBitmap(file));
  const pickedPhoto = bitmap && {
    uri: toScaledDataUrl(bitmap, PHOTO_SIZE_PX),
    thumbnailUri: toScaledDataUrl(bitmap, THUMBNAIL_SIZE_PX),
  };
  return { isDenied, pickedPhoto };
}

/** Keeps photos in localStorage as data URLs. Both sources open a file chooser, unless `?camera=denied`. */
export function createBrowserPhotos() {
  const getFileUri = (fileName) => localStorage.getItem(KEY_PREFIX + fileName);
  const setFileUri = (fileName, dataUrl) => localStorage.setItem(KEY_PREFIX + fileName, dataUrl);

  return {
    pickPhoto,
    recoverPickedPhoto: async () => null,
    async savePickedPhoto({ uri, thumbnailUri }, photoName) {
      setFileUri(photoName, uri);
      setFileUri(getThumbnailName(photoName), thumbnailUri);
    },
    discardPickedPhoto: async () => {},
    getFileUri,
    listFiles: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    readFile: async (fileName) =>
      Uint8Array.from(atob(getFileUri(fileName).split(',')[1]), (character) => character.charCodeAt(0)),
    async writeFile(fileName, bytes) {
      const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      setFileUri(fileName, `data:image/jpeg;base64,${btoa(binaryText)}`);
    },
    removeFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  };
}
