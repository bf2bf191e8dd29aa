import { scaleBox, type Box, type Size } from '../image';
import { measureBackgroundLight, type BackgroundLight } from './background-light';
import { measureFaceLight, type FaceLight } from './face-light';
import { selectFace, type FaceProblem, type Still } from './still';
import { readStillTags } from './still-tags';

/** The width of an adult face, ears included. */
const FACE_WIDTH_M = 0.16;
/** Phones' main cameras have 24 to 28 mm. */
const DEFAULT_FOCAL_LENGTH_MM = 26;
const SENSOR_ASPECT_RATIO = 4 / 3;
/** The long side of a 4:3 frame that has the 43.3 mm diagonal of 35 mm film. */
const EQUIVALENT_SENSOR_LENGTH_MM = 34.6;

export type MeasuredSubject = {
  status: 'found';
  light: FaceLight;
  yawDeg: number;
  distanceM: number;
};

/** The figures of one still. It holds no pixels. */
export type StillMeasurement = {
  size: Size;
  faceBoxes: Box[];
  subject: MeasuredSubject | { status: FaceProblem };
  background: BackgroundLight | null;
  /** At ISO 100. Null when the still has no exposure tags. */
  exposureValue: number | null;
};

function estimateDistanceM(faceBox: Box, { width, height }: Size, focalLengthMm: number): number {
  // iOS crops a still to the preview, which leaves only one side of the sensor complete.
  const sensorLengthPx = Math.max(width, height, Math.min(width, height) * SENSOR_ASPECT_RATIO);
  const focalLengthPx = (focalLengthMm / EQUIVALENT_SENSOR_LENGTH_MM) * sensorLengthPx;
  return (FACE_WIDTH_M * focalLengthPx) / faceBox.width;
}

function measureSubject(
  { faces, size, faceImage }: Still,
  focalLengthMm: number,
): StillMeasurement['subject'] {
  const selection = selectFace(faces, size);
  if (selection.status !== 'found') return selection;
  if (!faceImage) throw new Error('faceImage is null although selectFace returned a face');

  const { box, cheeks, yawDeg } = selection.face;
  const imageBox = { x: 0, y: 0, width: faceImage.width, height: faceImage.height };
  return {
    status: 'found',
    light: measureFaceLight(faceImage, imageBox, cheeks),
    yawDeg,
    distanceM: estimateDistanceM(box, size, focalLengthMm),
  };
}

export function measureStill(still: Still): StillMeasurement {
  const { size, faces, thumbnail, exif } = still;
  const { exposureValue, equivalentFocalLengthMm } = readStillTags(exif);
  const faceBoxes = faces.map(({ box }) => box);
  const thumbnailBoxes = faceBoxes.map((box) => scaleBox(box, thumbnail.width / size.width));
  return {
    size,
    faceBoxes,
    subject: measureSubject(still, equivalentFocalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM),
    background: measureBackgroundLight(thumbnail, thumbnailBoxes),
    exposureValue,
  };
}
