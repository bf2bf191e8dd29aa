import { decodeJpeg } from '@golden-hour/domain/image';
import type { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { MAX_PHOTO_SIZE_MB, type PhotoLibrary, type PickedPhoto } from '../services/photo-library';
import { consumeFile, saveJpeg } from './image-files';

const THUMBNAIL_WIDTH_PX = 128;

/** Returns a data URI, so that no copy of the photo stays on disk. */
async function readThumbnail(file: File): Promise<PickedPhoto['thumbnail']> {
  return {
    uri: `data:image/jpeg;base64,${await file.base64()}`,
    image: decodeJpeg(await file.bytes()),
  };
}

async function createThumbnail(photoUri: string): Promise<PickedPhoto['thumbnail']> {
  try {
    const context = ImageManipulator.manipulate(photoUri).resize({ width: THUMBNAIL_WIDTH_PX });
    const { uri } = await saveJpeg(context);
    return await consumeFile(uri, readThumbnail);
  } catch {
    // A raw file that the device cannot decode still has usable metadata.
    return null;
  }
}

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    // These options make the picker copy the file. Re-encoding would drop its metadata.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    if (!assets?.[0]) return { status: 'cancelled' };

    return consumeFile(assets[0].uri, async (copiedFile) => {
      if (copiedFile.size > MAX_PHOTO_SIZE_MB * 1e6) return { status: 'tooLarge' };
      const photo = {
        bytes: await copiedFile.bytes(),
        thumbnail: await createThumbnail(copiedFile.uri),
      };
      return { status: 'picked', photo };
    });
  },
};
