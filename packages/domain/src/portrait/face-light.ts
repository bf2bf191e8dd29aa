import type { Box, RgbaImage } from '../image';
import { measureSkinPatch, type SkinPatch } from './skin-patch';
import type { Cheeks } from './still';

/** As seen in the image, and therefore by the photographer. */
export type Side = 'left' | 'right';

/** `front` light reaches the middle of the face, and `side` light only one cheek. */
export type LightDirection = 'even' | 'front' | 'side';

export type FaceLight = {
  /** The mean of the cheeks in linear light, from 0 to 1. It depends on the skin tone. */
  luminance: number;
  brightCheekLuminance: number;
  /** The bright cheek over the dark cheek, to one decimal. */
  lightingRatio: number;
  brightSide: Side;
  direction: LightDirection;
  isLitFromAbove: boolean;
  /** The part of the bright cheek in which a channel is saturated. */
  clippedFraction: number;
};

const FRONTAL_CHEEKS: Cheeks = { left: { x: 0.25, y: 0.6 }, right: { x: 0.75, y: 0.6 } };
const FOREHEAD_Y = 0.2;

/** A difference of a third of a stop is within the asymmetry of an evenly lit face. */
const MAX_EVEN_RATIO = 1.25;
/** Under front light, the middle of the face has this share of the cheeks' difference or more. */
const MIN_FRONT_LIGHT_SHARE = 0.4;
/** Two thirds of a stop. */
const MIN_FOREHEAD_TO_CHEEK_RATIO = 1.6;
/** The byte value 1, which keeps the ratio to a black cheek finite. */
const BLACK_LEVEL = 0.0003;

function divideLight(bright: number, dark: number): number {
  return Math.max(bright, BLACK_LEVEL) / Math.max(dark, BLACK_LEVEL);
}

function computePatchRatio(bright: SkinPatch, dark: SkinPatch): number {
  if (bright.clippedFraction < 0.5) return divideLight(bright.luminance, dark.luminance);
  // Clipping lowers the ratio of a channel, so the highest ratio is the least affected.
  return Math.max(
    divideLight(bright.color.red, dark.color.red),
    divideLight(bright.color.green, dark.color.green),
    divideLight(bright.color.blue, dark.color.blue),
  );
}

function classifyDirection(lightingRatio: number, middleToDarkRatio: number): LightDirection {
  if (lightingRatio <= MAX_EVEN_RATIO) return 'even';
  const middleShare = (middleToDarkRatio - 1) / (lightingRatio - 1);
  return middleShare >= MIN_FRONT_LIGHT_SHARE ? 'front' : 'side';
}

/** Compares patches of one face with each other, so that the skin tone cancels out. */
export function measureFaceLight(
  image: RgbaImage,
  faceBox: Box,
  cheeks = FRONTAL_CHEEKS,
): FaceLight {
  const middleX = (cheeks.left.x + cheeks.right.x) / 2;
  const middleY = (cheeks.left.y + cheeks.right.y) / 2;
  const left = measureSkinPatch(image, faceBox, cheeks.left);
  const right = measureSkinPatch(image, faceBox, cheeks.right);
  const middle = measureSkinPatch(image, faceBox, { x: middleX, y: middleY });
  const forehead = measureSkinPatch(image, faceBox, { x: middleX, y: FOREHEAD_Y });

  const brightSide = left.luminance >= right.luminance ? 'left' : 'right';
  const [bright, dark] = brightSide === 'left' ? [left, right] : [right, left];
  const lightingRatio = Math.round(computePatchRatio(bright, dark) * 10) / 10;
  return {
    luminance: (left.luminance + right.luminance) / 2,
    brightCheekLuminance: bright.luminance,
    lightingRatio,
    brightSide,
    direction: classifyDirection(lightingRatio, computePatchRatio(middle, dark)),
    isLitFromAbove: computePatchRatio(forehead, bright) >= MIN_FOREHEAD_TO_CHEEK_RATIO,
    clippedFraction: bright.clippedFraction,
  };
}

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}
