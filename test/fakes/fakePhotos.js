import { strToU8 } from 'fflate';
import { getThumbnailName, isPhotoFileName } from '../../src/domain/herd/photoNames';

/**
 * An in-memory `createPhotoService`. `files` maps the permanent file names to bytes, and `pickedUris` holds
 * the temporary files. The picker's mode is 'picked', 'cancelled', 'denied' or 'appClosed', in which
 * `pickPhoto` never resolves and the photo waits for `recoverPickedPhoto`.
 */
export function createFakePhotos() {
  const files = new Map();
  const pickedUris = new Set();
  let pickerMode = 'picked';
  let pickCount = 0;
  let pendingPhoto = null;

  function createPickedPhoto() {
    pickCount += 1;
    const uri = `file:///cache/${pickCount}.jpg`;
    const thumbnailUri = getThumbnailName(uri);
    pickedUris.add(uri).add(thumbnailUri);
    return { uri, thumbnailUri };
  }

  async function writeFile(fileName, bytes) {
    if (!isPhotoFileName(fileName)) throw new Error(`fileName "${fileName}" is not a photo file name`);
    files.set(fileName, bytes);
  }

  return {
    files,
    pickedUris,
    setPickerMode(nextMode) {
      pickerMode = nextMode;
    },
    async pickPhoto() {
      if (pickerMode === 'appClosed') {
        pendingPhoto = createPickedPhoto();
        return new Promise(() => {});
      }
      const pickedPhoto = pickerMode === 'picked' ? createPickedPhoto() : null;
      return { isDenied: pickerMode === 'denied', pickedPhoto };
    },
    async recoverPickedPhoto() {
      const pickedPhoto = pendingPhoto;
      pendingPhoto = null;
      return pickedPhoto;
    },
    async savePickedPhoto({ uri, thumbnailUri }, photoName) {
      if (!pickedUris.has(uri)) throw new Error(`Picked photo "${uri}" does not exist`);
      await writeFile(photoName, strToU8(uri));
      await writeFile(getThumbnailName(photoName), strToU8(thumbnailUri));
    },
    async discardPickedPhoto({ uri, thumbnailUri }) {
      pickedUris.delete(uri);
      pickedUris.delete(thumbnailUri);
    },
    getFileUri: (fileName) => `file:///photos/${fileName}`,
    listFiles: async () => [...files.keys()],
    async readFile(fileName) {
      if (!files.has(fileName)) throw new Error(`Photo file "${fileName}" does not exist`);
      return files.get(fileName);
    },
    writeFile,
    async removeFile(fileName) {
      files.delete(fileName);
    },
  };
}
