import {
  getAzimuthDifferenceDeg,
  RADIANS_PER_DEGREE,
  type Direction,
} from '@golden-hour/domain/geo';
import type { LinearColor, Point } from '@golden-hour/domain/image';

const SKIN_REFLECTANCES = {
  light: { red: 0.62, green: 0.42, blue: 0.33 },
  medium: { red: 0.38, green: 0.21, blue: 0.12 },
  dark: { red: 0.12, green: 0.06, blue: 0.04 },
};

/** A matte head that faces the camera, under the sun and a uniform sky. */
export type Lighting = {
  sun: Direction;
  /** The azimuth of the camera. */
  headingDeg: number;
  /** The light of the sun as a multiple of the sky's. It is 0 under cloud or in shade. */
  sunToSkyRatio: number;
  skin: keyof typeof SKIN_REFLECTANCES;
};

/** As a fraction of the frame's height. */
export const HORIZON_Y = 0.68;
const FIELD_OF_VIEW = { widthDeg: 53, heightDeg: 67 };
const GLARE_RADIUS_DEG = 10;

const ZENITH_COLOR = { red: 0.35, green: 0.5, blue: 1.3 };
const HORIZON_COLOR = { red: 4.4, green: 2.2, blue: 0.8 };
const CLOUD_COLOR = { red: 0.9, green: 1, blue: 1.15 };
const GLARE_COLOR = { red: 3.6, green: 2.8, blue: 1.6 };
const GROUND_COLOR = { red: 0.3, green: 0.3, blue: 0.34 };

export function scaleColor({ red, green, blue }: LinearColor, gain: number): LinearColor {
  return { red: red * gain, green: green * gain, blue: blue * gain };
}

function addColors(first: LinearColor, second: LinearColor): LinearColor {
  return {
    red: first.red + second.red,
    green: first.green + second.green,
    blue: first.blue + second.blue,
  };
}

/** Shades an ellipsoid by Lambert's law, at a point that is a fraction of the face box. */
export function shadeFace(lighting: Lighting, { x, y }: Point): LinearColor {
  const { sun, headingDeg, sunToSkyRatio, skin } = lighting;
  const right = 2 * x - 1;
  const up = 1 - 2 * y;
  const towardCamera = Math.sqrt(Math.max(0, 1 - right ** 2 - up ** 2));

  const azimuthRad = (sun.azimuthDeg - headingDeg) * RADIANS_PER_DEGREE;
  const altitudeRad = sun.altitudeDeg * RADIANS_PER_DEGREE;
  const horizontal = right * Math.sin(azimuthRad) - towardCamera * Math.cos(azimuthRad);
  const incidence = horizontal * Math.cos(altitudeRad) + up * Math.sin(altitudeRad);
  return scaleColor(SKIN_REFLECTANCES[skin], 1 + sunToSkyRatio * Math.max(0, incidence));
}

/** Returns the sky without the sun's glare, at a fraction of the frame's height. */
export function shadeSky({ sunToSkyRatio }: Lighting, y: number): LinearColor {
  if (sunToSkyRatio === 0) return CLOUD_COLOR;
  const horizonWeight = Math.min(1, y / HORIZON_Y) ** 2;
  return addColors(
    scaleColor(ZENITH_COLOR, 1 - horizonWeight),
    scaleColor(HORIZON_COLOR, horizonWeight),
  );
}

/** Returns the sun as a fraction of the frame. It is outside 0 to 1 when out of view. */
export function projectSun({ sun, headingDeg }: Lighting): Point {
  return {
    x: 0.5 + getAzimuthDifferenceDeg(headingDeg, sun.azimuthDeg) / FIELD_OF_VIEW.widthDeg,
    y: HORIZON_Y - sun.altitudeDeg / FIELD_OF_VIEW.heightDeg,
  };
}

/** Shades the sky or the ground, at a point that is a fraction of the frame. */
export function shadeBackground(lighting: Lighting, { x, y }: Point): LinearColor {
  if (y > HORIZON_Y) return GROUND_COLOR;
  const sunPoint = projectSun(lighting);
  const sunDistanceDeg = Math.hypot(
    (x - sunPoint.x) * FIELD_OF_VIEW.widthDeg,
    (y - sunPoint.y) * FIELD_OF_VIEW.heightDeg,
  );
  const glare = lighting.sunToSkyRatio / (1 + (sunDistanceDeg / GLARE_RADIUS_DEG) ** 2);
  return addColors(shadeSky(lighting, y), scaleColor(GLARE_COLOR, glare));
}
