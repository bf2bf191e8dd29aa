import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { encode } from 'jpeg-js';
import { nativePhotoLibrary } from './photo-library';

const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
const mockFiles = new Map();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return {
      uri,
      size: mockFiles.get(uri).length,
      bytes: async () => mockFiles.get(uri),
      base64: async () => '/9j/',
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const renderAsync = jest.fn();
const release = jest.fn();

beforeEach(() => {
  mockFiles.set('photo.heic', PHOTO_BYTES);
  mockFiles.set('thumbnail.jpg', encode({ width: 8, height: 4, data: new Uint8Array(128) }).data);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync, release }) });
  renderAsync.mockResolvedValue({ saveAsync: async () => ({ uri: 'thumbnail.jpg' }), release });
});

it('returns the original bytes with a decoded thumbnail', async () => {
  const { photo } = await nativePhotoLibrary.pickPhoto();

  expect(photo).toMatchObject({
    bytes: PHOTO_BYTES,
    thumbnail: { uri: 'data:image/jpeg;base64,/9j/', image: { width: 8, height: 4 } },
  });
});

it('deletes every file that it created', async () => {
  await nativePhotoLibrary.pickPhoto();

  expect([...mockFiles.keys()]).toEqual([]);
});

it('releases both native objects', async () => {
  await nativePhotoLibrary.pickPhoto();

  expect(release).toHaveBeenCalledTimes(2);
});

it('returns no thumbnail for a file that the device cannot decode', async () => {
  renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect((await nativePhotoLibrary.pickPhoto()).photo).toEqual({
    bytes: PHOTO_BYTES,
    thumbnail: null,
  });
});

it('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoLibrary.pickPhoto()).toEqual({ status: 'cancelled' });
});

it('refuses a file over 200 MB', async () => {
  mockFiles.set('photo.heic', { length: 200_000_001 });

  expect(await nativePhotoLibrary.pickPhoto()).toEqual({ status: 'tooLarge' });
});
