import type { Direction } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';
import { getRidgeAltitudeDeg } from './sample-ridge';

const FIELD_OF_VIEW_DEG = 60;

/** Draws the sample ridge as a camera that points in this direction sees it. */
export function RidgePreview({ azimuthDeg, altitudeDeg }: Direction): ReactElement {
  const halfFieldDeg = FIELD_OF_VIEW_DEG / 2;
  const ridgePoints = Array.from(
    { length: FIELD_OF_VIEW_DEG + 1 },
    (_, x) =>
      `${x},${halfFieldDeg + altitudeDeg - getRidgeAltitudeDeg(azimuthDeg + x - halfFieldDeg)}`,
  );
  return (
    <Svg width="100%" height="100%" viewBox="0 0 60 60" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id="sky" x2="0" y2="1">
          <Stop offset="0" stopColor="#3E4C7A" />
          <Stop offset="0.7" stopColor="#EFAF68" />
        </LinearGradient>
      </Defs>
      <Rect width={60} height={60} fill="url(#sky)" />
      <Polygon points={`${ridgePoints.join(' ')} 60,200 0,200`} fill="#2B2B33" />
    </Svg>
  );
}
