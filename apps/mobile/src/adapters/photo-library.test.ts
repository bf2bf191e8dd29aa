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
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const renderAsync = jest.fn();

beforeEach(() => {
  mockFiles.set('photo.heic', PHOTO_BYTES);
  mockFiles.set('thumbnail.jpg', encode({ width: 8, height: 4, data: new Uint8Array(128) }).data);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync }) });
  renderAsync.mockResolvedValue({ saveAsync: async () => ({ uri: 'thumbnail.jpg' }) });
});

it('returns the original bytes with a decoded thumbnail', async () => {
  const { photo } = await nativePhotoLibrary.pickPhoto();

  expect(photo).toMatchObject({
    bytes: PHOTO_BYTES,
    thumbnail: { image: { width: 8, height: 4 } },
  });
});

it('deletes the copy that the picker made', async () => {
  await nativePhotoLibrary.pickPhoto();

  expect(mockFiles.has('photo.heic')).toBe(false);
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
