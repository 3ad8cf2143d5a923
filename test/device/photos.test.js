import * as ImagePicker from 'expo-image-picker';
import { createPhotoService } from '../../src/services/device/photos';

// Maps the URI of each file to its content. An image's content is its `{ width, height }`.
const mockFiles = new Map();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const directories = new Set();
  const joinParts = (parts) => parts.map((part) => part.uri ?? part).join('/');

  class File {
    constructor(...parts) {
      this.uri = joinParts(parts);
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFiles.has(this.uri);
    }
    write(content) {
      if (!directories.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error(`No directory for ${this.uri}`);
      mockFiles.set(this.uri, content);
    }
    bytes = async () => mockFiles.get(this.uri);
    copy = async (destination) => destination.write(mockFiles.get(this.uri));
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = joinParts(parts);
      this.exists = directories.has(this.uri);
    }
    create = () => directories.add(this.uri);
    list = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }

  return { File, Directory, Paths: { document: 'file:///documents' } };
});

jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    let { width, height } = mockFiles.get(source) ?? source;
    async function saveAsync() {
      const uri = `file:///cache/${width}x${height}.jpg`;
      mockFiles.set(uri, { width, height });
      return { uri };
    }
    return {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width * scale, height * scale];
      },
      renderAsync: async () => ({ width, height, saveAsync, release() {} }),
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const photos = createPhotoService({ dataDirectoryName: 'herd' });

function createPickerResult(width, height) {
  const uri = 'file:///cache/original.jpg';
  mockFiles.set(uri, { width, height });
  return { canceled: false, assets: [{ uri }] };
}

async function takePhoto(width, height) {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(width, height));
  return (await photos.pickPhoto('camera')).pickedPhoto;
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('a %i by %i photo is kept at %j', async (width, height, expectedSize) => {
  const { uri } = await takePhoto(width, height);
  expect(mockFiles.get(uri)).toEqual(expectedSize);
});

test('after a save, only the photo and its thumbnail remain', async () => {
  const pickedPhoto = await takePhoto(4000, 3000);
  await photos.savePickedPhoto(pickedPhoto, 'a.jpg');
  await photos.discardPickedPhoto(pickedPhoto);
  expect(Object.fromEntries(mockFiles)).toEqual({
    'file:///documents/herd/photos/a.jpg': { width: 1600, height: 1200 },
    'file:///documents/herd/photos/a.thumb.jpg': { width: 320, height: 240 },
  });
});

test('a denied permission does not open the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.pickPhoto('camera')).toEqual({ isDenied: true, pickedPhoto: null });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the storage permission that older Android asks for counts as denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect((await photos.pickPhoto('camera')).isDenied).toBe(true);
});

test('a cancelled library picker gives no photo', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickPhoto('library')).toEqual({ isDenied: false, pickedPhoto: null });
});

test('a photo taken while the app was closed is recovered and scaled', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult(3200, 2400));
  expect(mockFiles.get((await photos.recoverPickedPhoto()).uri).width).toBe(1600);
});

test('a written file is listed, read and removed by name', async () => {
  await photos.writeFile('b.jpg', new Uint8Array([1, 2]));
  expect(await photos.listFiles()).toEqual(['b.jpg']);
  expect(await photos.readFile('b.jpg')).toEqual(new Uint8Array([1, 2]));
  await photos.removeFile('b.jpg');
  expect(await photos.listFiles()).toEqual([]);
});

test('a file name cannot leave the photo directory', async () => {
  await expect(photos.writeFile('../a.jpg', new Uint8Array(1))).rejects.toThrow('not a photo file name');
});
