import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getThumbnailName, isPhotoFileName } from '../../domain/herd/photoNames';

const PHOTO_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 320;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

/** Saves `image` to the cache as a JPEG whose longer side is at most `maxSizePx`, and resolves to its URI. */
async function saveScaledImage(image, maxSizePx) {
  const context = ImageManipulator.manipulate(image);
  if (Math.max(image.width, image.height) > maxSizePx) {
    context.resize(image.width >= image.height ? { width: maxSizePx } : { height: maxSizePx });
  }
  const scaledImage = await context.renderAsync();
  const { uri } = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  scaledImage.release();
  context.release();
  return uri;
}

/** Converts a picker `result` to a picked photo, or to null when it holds no image. */
async function createPickedPhoto(result) {
  const originalUri = result?.assets?.[0]?.uri;
  if (!originalUri) return null;
  // The decoded image has its EXIF rotation applied, so its width and height are those that the user sees.
  const context = ImageManipulator.manipulate(originalUri);
  const image = await context.renderAsync();
  try {
    return {
      uri: await saveScaledImage(image, PHOTO_SIZE_PX),
      thumbnailUri: await saveScaledImage(image, THUMBNAIL_SIZE_PX),
    };
  } finally {
    image.release();
    context.release();
    deleteIfPresent(new File(originalUri));
  }
}

/**
 * Resolves to `{ isDenied, pickedPhoto }` for the `source` 'camera' or 'library'. `pickedPhoto` is null when
 * the user cancels. The system's library picker needs no permission on either platform.
 */
async function pickPhoto(source) {
  const isCamera = source === 'camera';
  const deniedResult = { isDenied: true, pickedPhoto: null };
  if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return deniedResult;
  try {
    const launchPicker = isCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return { isDenied: false, pickedPhoto: await createPickedPhoto(await launchPicker(PICKER_OPTIONS)) };
  } catch (error) {
    // Android 9 and older also ask for the storage permission when the camera opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return deniedResult;
    throw error;
  }
}

/**
 * Animal photos. A "picked photo" is `{ uri, thumbnailUri }` in the cache directory, and enters
 * Documents/`dataDirectoryName`/photos only through `savePickedPhoto`. The `...File` functions take the name
 * of one file there, a photo or a thumbnail (see `domain/herd/photoNames.js`). All but `getFileUri` are async.
 */
export function createPhotoService({ dataDirectoryName }) {
  const getDirectory = () => new Directory(Paths.document, dataDirectoryName, 'photos');
  const createDirectory = () => getDirectory().create({ intermediates: true, idempotent: true });

  function getFile(fileName) {
    if (!isPhotoFileName(fileName)) throw new Error(`fileName "${fileName}" is not a photo file name`);
    return new File(getDirectory(), fileName);
  }

  return {
    pickPhoto,
    /** Resolves to the photo that was taken while Android had closed the app, or to null. */
    recoverPickedPhoto: async () => createPickedPhoto(await ImagePicker.getPendingResultAsync()),
    /** Copies rather than moves, so that the form still has its photo if the commit then fails. */
    async savePickedPhoto({ uri, thumbnailUri }, photoName) {
      createDirectory();
      await new File(uri).copy(getFile(photoName));
      await new File(thumbnailUri).copy(getFile(getThumbnailName(photoName)));
    },
    async discardPickedPhoto({ uri, thumbnailUri }) {
      deleteIfPresent(new File(uri));
      deleteIfPresent(new File(thumbnailUri));
    },
    getFileUri: (fileName) => getFile(fileName).uri,
    async listFiles() {
      const directory = getDirectory();
      const fileNames = directory.exists ? directory.list().map(({ name }) => name) : [];
      return fileNames.filter(isPhotoFileName);
    },
    /** Resolves to a Uint8Array, and rejects when the file does not exist. */
    readFile: async (fileName) => getFile(fileName).bytes(),
    async writeFile(fileName, bytes) {
      createDirectory();
      getFile(fileName).write(bytes);
    },
    removeFile: async (fileName) => deleteIfPresent(getFile(fileName)),
  };
}
