import type { RgbaImage } from '@golden-hour/domain/image';

export const MAX_PHOTO_SIZE_MB = 200;

export type PickedPhoto = {
  /** The original file, with its metadata. */
  bytes: Uint8Array;
  /** Null when the device cannot decode the file. */
  thumbnail: { uri: string; image: RgbaImage } | null;
};

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'tooLarge' };

export type PhotoLibrary = {
  /** Opens the system photo picker. Rejects when the chosen file cannot be read. */
  pickPhoto: () => Promise<PhotoPickResult>;
};
