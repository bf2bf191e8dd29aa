import { isBoxInside, type Box, type Point, type RgbaImage, type Size } from '../image';

/** At this width, a phone's main camera gives a face `MIN_FACE_WIDTH_PX` at about 4 m. */
export const STILL_WIDTH_PX = 1280;
export const FACE_IMAGE_WIDTH_PX = 96;
export const THUMBNAIL_WIDTH_PX = 48;

/** In a smaller face, a cheek has too few pixels. */
const MIN_FACE_WIDTH_PX = 48;
/** A face narrower than this fraction of the largest one belongs to a bystander. */
const MIN_SUBJECT_WIDTH_FRACTION = 0.6;

/** The centre of each cheek as a fraction of the face box. Sides are as seen in the image. */
export type Cheeks = { left: Point; right: Point };

export type DetectedFace = {
  box: Box;
  cheeks?: Cheeks;
  /** Positive when the face is turned toward the right of the image. */
  yawDeg: number;
};

/** What metering needs from one upright camera still. Face boxes are in the pixels of `size`. */
export type Still = {
  size: Size;
  faces: DetectedFace[];
  /** The whole frame. */
  thumbnail: RgbaImage;
  /** The box of the face that `selectFace` returns, or null when it returns none. */
  faceImage: RgbaImage | null;
  /** The EXIF tags as the platform reports them. */
  exif: unknown;
};

export type FaceProblem = 'noFace' | 'severalFaces' | 'faceTooSmall' | 'faceCropped' | 'faceTurned';

export type FaceSelection = { status: 'found'; face: DetectedFace } | { status: FaceProblem };

/** Beyond this, the nose hides the far cheek. */
const MAX_YAW_DEG = 35;

/** Returns the one face that can be metered, or the reason why there is none. */
export function selectFace(faces: readonly DetectedFace[], stillSize: Size): FaceSelection {
  const largestWidthPx = Math.max(...faces.map(({ box }) => box.width));
  const [face, secondFace] = faces.filter(
    ({ box }) => box.width >= largestWidthPx * MIN_SUBJECT_WIDTH_FRACTION,
  );
  if (!face) return { status: 'noFace' };
  if (largestWidthPx < MIN_FACE_WIDTH_PX) return { status: 'faceTooSmall' };
  if (secondFace) return { status: 'severalFaces' };
  if (!isBoxInside(face.box, stillSize)) return { status: 'faceCropped' };
  if (Math.abs(face.yawDeg) > MAX_YAW_DEG) return { status: 'faceTurned' };
  return { status: 'found', face };
}
