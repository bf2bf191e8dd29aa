import type { Box } from '@golden-hour/domain/image';
import type { Cheeks, DetectedFace } from '@golden-hour/domain/portrait';
import FaceDetection, { type Face } from '@react-native-ml-kit/face-detection';

/** As a fraction of the image width. The default of 0.1 misses a face beyond 1.6 m. */
const MIN_FACE_SIZE = 0.03;

function convertCheeks(landmarks: Partial<Face['landmarks']>, box: Box): Cheeks | undefined {
  // The detector names the subject's own sides, so the order in the image comes from x.
  const [left, right] = [landmarks?.leftCheek, landmarks?.rightCheek]
    .filter((landmark) => landmark !== undefined)
    .map(({ position }) => ({
      x: (position.x - box.x) / box.width,
      y: (position.y - box.y) / box.height,
    }))
    .filter(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1)
    .sort((first, second) => first.x - second.x);
  return left && right && { left, right };
}

/** Despite the library's types, iOS can omit `rotationY`, and both platforms omit landmarks. */
function convertFace({ frame, landmarks, rotationY = 0 }: Face): DetectedFace {
  const box = { x: frame.left, y: frame.top, width: frame.width, height: frame.height };
  return { box, cheeks: convertCheeks(landmarks, box), yawDeg: rotationY };
}

/** The image must be upright: the iOS detector ignores the orientation tag. */
export async function detectFaces(fileUri: string): Promise<DetectedFace[]> {
  const faces = await FaceDetection.detect(fileUri, {
    performanceMode: 'accurate',
    landmarkMode: 'all',
    minFaceSize: MIN_FACE_SIZE,
  });
  return faces.map(convertFace);
}
