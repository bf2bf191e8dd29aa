import { decodeJpeg } from '@golden-hour/domain/image';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { MAX_PHOTO_SIZE_MB, type PhotoLibrary, type PickedPhoto } from '../services/photo-library';

const THUMBNAIL_WIDTH_PX = 128;

async function createThumbnail(photoUri: string): Promise<PickedPhoto['thumbnail']> {
  try {
    const resizedImage = await ImageManipulator.manipulate(photoUri)
      .resize({ width: THUMBNAIL_WIDTH_PX })
      .renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG });
    return { uri, image: decodeJpeg(await new File(uri).bytes()) };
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

    const copiedFile = new File(assets[0].uri);
    try {
      if (copiedFile.size > MAX_PHOTO_SIZE_MB * 1e6) return { status: 'tooLarge' };
      const photo = {
        bytes: await copiedFile.bytes(),
        thumbnail: await createThumbnail(copiedFile.uri),
      };
      return { status: 'picked', photo };
    } finally {
      copiedFile.delete();
    }
  },
};
