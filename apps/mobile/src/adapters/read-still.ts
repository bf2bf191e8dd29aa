import { decodeJpeg, type Box, type RgbaImage } from '@golden-hour/domain/image';
import {
  FACE_IMAGE_WIDTH_PX,
  selectFace,
  STILL_WIDTH_PX,
  THUMBNAIL_WIDTH_PX,
  type Still,
} from '@golden-hour/domain/portrait';
import type { CameraCapturedPicture } from 'expo-camera';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import { detectFaces } from './face-detector';
import { consumeFile, saveJpeg } from './image-files';

async function readPixels(context: ImageManipulatorContext, widthPx: number): Promise<RgbaImage> {
  const { uri } = await saveJpeg(context.resize({ width: widthPx }));
  return decodeJpeg(await consumeFile(uri, (file) => file.bytes()));
}

function readFaceImage(uri: string, { x, y, width, height }: Box): Promise<RgbaImage> {
  const context = ImageManipulator.manipulate(uri).crop({ originX: x, originY: y, width, height });
  return readPixels(context, FACE_IMAGE_WIDTH_PX);
}

async function readUprightImage({ uri, width, height }: ImageResult): Promise<Omit<Still, 'exif'>> {
  const size = { width, height };
  const faces = await detectFaces(uri);
  const selection = selectFace(faces, size);
  return {
    size,
    faces,
    thumbnail: await readPixels(ImageManipulator.manipulate(uri), THUMBNAIL_WIDTH_PX),
    faceImage: selection.status === 'found' ? await readFaceImage(uri, selection.face.box) : null,
  };
}

/** Reads `picture` for metering, and deletes its file with every intermediate one. */
export async function readStill(picture: CameraCapturedPicture): Promise<Still> {
  // Resizing also applies the orientation tag to the pixels.
  const uprightImage = await consumeFile(picture.uri, () =>
    saveJpeg(ImageManipulator.manipulate(picture.uri).resize({ width: STILL_WIDTH_PX })),
  );
  const content = await consumeFile(uprightImage.uri, () => readUprightImage(uprightImage));
  return { ...content, exif: picture.exif };
}
