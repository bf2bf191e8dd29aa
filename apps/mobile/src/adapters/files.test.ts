import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const GPX_FILE = { name: 'Pier.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };
const writeFile = jest.fn();

File.mockImplementation((...segments) => ({
  uri: segments.join('/'),
  size: 2,
  bytes: async () => Uint8Array.of(1, 2),
  write: writeFile,
}));

describe('pickFile', () => {
  it.each([
    [{ canceled: false, assets: [{ uri: 'content://files/1' }] }, 'content://files/1'],
    [{ canceled: true, assets: null }, null],
  ])('maps %j to %p', async (result, expected) => {
    getDocumentAsync.mockResolvedValue(result);

    expect(await nativeFiles.pickFile()).toBe(expected);
  });

  it('sets no MIME filter', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await nativeFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });
});

it('returns the size of a file', async () => {
  expect(await nativeFiles.getByteCount('content://files/1')).toBe(2);
});

it('returns the bytes of a file', async () => {
  expect(await nativeFiles.readBytes('content://files/1')).toEqual(Uint8Array.of(1, 2));
});

describe('shareTextFile', () => {
  it('writes the text', async () => {
    await nativeFiles.shareTextFile(GPX_FILE);

    expect(writeFile).toHaveBeenCalledWith('<gpx/>');
  });

  it('shares a file in the cache directory', async () => {
    await nativeFiles.shareTextFile(GPX_FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/Pier.gpx',
      type: 'application/gpx+xml',
      failOnCancel: false,
    });
  });

  it('rejects when the file cannot be written', async () => {
    writeFile.mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(nativeFiles.shareTextFile(GPX_FILE)).rejects.toThrow('ENOSPC');
  });
});
