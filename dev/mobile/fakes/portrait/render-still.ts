import {
  computeLuminance,
  type Box,
  type LinearColor,
  type Point,
  type RgbaImage,
  type Size,
} from '@golden-hour/domain/image';
import {
  estimateExposureValue,
  FACE_IMAGE_WIDTH_PX,
  selectFace,
  STILL_WIDTH_PX,
  THUMBNAIL_WIDTH_PX,
  type Still,
} from '@golden-hour/domain/portrait';
import { scaleColor, shadeBackground, shadeFace, type Lighting } from './lighting-model';

export const STILL_SIZE = { width: STILL_WIDTH_PX, height: 1707 };

export const FACE_BOXES = {
  one: [{ x: 480, y: 600, width: 320, height: 410 }],
  /** At 3 m. */
  distant: [{ x: 606, y: 860, width: 68, height: 88 }],
  tiny: [{ x: 620, y: 1000, width: 40, height: 52 }],
  two: [
    { x: 260, y: 700, width: 230, height: 295 },
    { x: 790, y: 730, width: 220, height: 282 },
  ],
  none: [],
} satisfies Record<string, Box[]>;

export type SyntheticScene = Lighting & { faceBoxes: Box[] };

const MIDDLE_GREY = 0.18;
const METERING_GRID_SIZE = 8;
const PHONE_F_NUMBER = 1.8;
/** In less light, the phone's still is underexposed. */
const MIN_PHONE_EXPOSURE_VALUE = 1;

/** Simulates the phone's automatic exposure, which renders the geometric mean as middle grey. */
export function meterScene(lighting: Lighting): { gain: number; exposureValue: number } {
  const logLuminances = Array.from({ length: METERING_GRID_SIZE ** 2 }, (_, index) => {
    const x = ((index % METERING_GRID_SIZE) + 0.5) / METERING_GRID_SIZE;
    const y = (Math.floor(index / METERING_GRID_SIZE) + 0.5) / METERING_GRID_SIZE;
    return Math.log2(computeLuminance(shadeBackground(lighting, { x, y })));
  });
  const meanStops = logLuminances.reduce((sum, stops) => sum + stops) / logLuminances.length;
  const sceneValue = estimateExposureValue(lighting.sun.altitudeDeg, false) + meanStops;
  const exposureValue = Math.max(MIN_PHONE_EXPOSURE_VALUE, sceneValue);
  return { gain: MIDDLE_GREY * 2 ** (sceneValue - exposureValue - meanStops), exposureValue };
}

function encodeChannel(linear: number): number {
  const encoded = linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(255 * Math.min(1, encoded));
}

/** Returns the sRGB bytes of `color` after an exposure with `gain`. */
export function exposeColor(color: LinearColor, gain: number): number[] {
  const { red, green, blue } = scaleColor(color, gain);
  return [encodeChannel(red), encodeChannel(green), encodeChannel(blue)];
}

function renderImage(
  sourceSize: Size,
  width: number,
  getPixel: (point: Point) => number[],
): RgbaImage {
  const height = Math.round((width * sourceSize.height) / sourceSize.width);
  const data = new Uint8Array(4 * width * height).fill(255);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1)
      data.set(getPixel({ x: (x + 0.5) / width, y: (y + 0.5) / height }), 4 * (y * width + x));
  }
  return { width, height, data };
}

/** Renders what the camera adapter would return, with its images resized by `imageScale`. */
export function renderStill(scene: SyntheticScene, imageScale = 1): Still {
  const { gain, exposureValue } = meterScene(scene);
  const faces = scene.faceBoxes.map((box) => ({ box, yawDeg: 0 }));
  const selection = selectFace(faces, STILL_SIZE);
  const getFacePixel = (point: Point): number[] => exposeColor(shadeFace(scene, point), gain);
  const getBackgroundPixel = (point: Point): number[] =>
    exposeColor(shadeBackground(scene, point), gain);
  return {
    size: STILL_SIZE,
    faces,
    thumbnail: renderImage(
      STILL_SIZE,
      Math.round(THUMBNAIL_WIDTH_PX * imageScale),
      getBackgroundPixel,
    ),
    faceImage:
      selection.status === 'found'
        ? renderImage(
            selection.face.box,
            Math.round(FACE_IMAGE_WIDTH_PX * imageScale),
            getFacePixel,
          )
        : null,
    exif: {
      ISOSpeedRatings: 100,
      FNumber: PHONE_F_NUMBER,
      ExposureTime: PHONE_F_NUMBER ** 2 / 2 ** exposureValue,
    },
  };
}
