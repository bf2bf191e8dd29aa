import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext, type ImageResult } from 'expo-image-manipulator';

/** Each measurement averages many pixels, so a higher quality would only slow the decoder. */
const JPEG_QUALITY = 0.9;

/** Calls `readFile`, then deletes the file whatever the outcome. */
export async function consumeFile<Result>(
  uri: string,
  readFile: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File(uri);
  try {
    return await readFile(file);
  } finally {
    file.delete();
  }
}

/** Releases the native bitmaps at once, since garbage collection can keep them for long. */
export async function saveJpeg(context: ImageManipulatorContext): Promise<ImageResult> {
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
}
