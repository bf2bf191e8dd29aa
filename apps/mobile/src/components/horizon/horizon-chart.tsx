import { sampleBodyPositions } from '@golden-hour/domain/astronomy';
import { normalizeAzimuthDeg, type Direction, type GeoLocation } from '@golden-hour/domain/geo';
import { createHorizonLookup } from '@golden-hour/domain/horizon';
import { MINUTE_MS, type Interval } from '@golden-hour/domain/time';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useLayoutWidth } from '../../ui/use-layout-width';

const HEIGHT = 130;
const SUN_STEP_MS = 5 * MINUTE_MS;
const MARGIN_DEG = 4;
const MIN_TOP_ALTITUDE_DEG = 20;
const OFFSETS_DEG = Array.from({ length: 361 }, (_, offsetDeg) => offsetDeg);

type HorizonChartProps = {
  location: GeoLocation;
  day: Interval;
  horizonPoints: readonly Direction[];
  /** Drawn as dots. */
  markedPoints?: readonly Direction[];
};

/** The skyline all around, centred on the direction of the equator, with the sun's path on `day`. */
export function HorizonChart({
  location,
  day,
  horizonPoints,
  markedPoints = [],
}: HorizonChartProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const leftAzimuthDeg = location.lat >= 0 ? 0 : 180;
  const letters = location.lat >= 0 ? ['N', 'E', 'S', 'W', 'N'] : ['S', 'W', 'N', 'E', 'S'];

  const sunPositions = sampleBodyPositions('sun', location, day, SUN_STEP_MS);
  const listAltitudes = (directions: readonly Direction[]): number[] =>
    directions.map(({ altitudeDeg }) => altitudeDeg);
  const topDeg =
    Math.max(MIN_TOP_ALTITUDE_DEG, ...listAltitudes([...horizonPoints, ...sunPositions])) +
    MARGIN_DEG;
  const bottomDeg = Math.min(0, ...listAltitudes(horizonPoints)) - MARGIN_DEG;
  const getX = ({ azimuthDeg }: Direction): number =>
    (normalizeAzimuthDeg(azimuthDeg - leftAzimuthDeg) / 360) * width;
  const getY = (altitudeDeg: number): number =>
    ((topDeg - altitudeDeg) / (topDeg - bottomDeg)) * HEIGHT;

  const getRidgeAltitudeDeg = createHorizonLookup(horizonPoints);
  const ridgeArea = area<number>(
    (offsetDeg) => (offsetDeg / 360) * width,
    HEIGHT,
    (offsetDeg) => getY(getRidgeAltitudeDeg(leftAzimuthDeg + offsetDeg) ?? 0),
  );
  // The path breaks where it leaves one edge of the chart and enters the other.
  const sunLine = line<Direction>(getX, ({ altitudeDeg }) => getY(altitudeDeg)).defined(
    (position, index, positions) =>
      Math.abs(getX(position) - getX(positions[index - 1] ?? position)) < width / 2,
  );

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label="The skyline with the path of the sun"
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={sunLine(sunPositions) ?? ''} fill="none" stroke={colors.sun} strokeWidth={2} />
        <Path d={ridgeArea(OFFSETS_DEG) ?? ''} fill={colors.border} fillOpacity={0.9} />
        <Path d={ridgeArea.lineY1()(OFFSETS_DEG) ?? ''} fill="none" stroke={colors.secondaryText} />
        {markedPoints.map((point) => (
          <Circle
            key={point.azimuthDeg}
            cx={getX(point)}
            cy={getY(point.altitudeDeg)}
            r={3}
            fill={colors.text}
          />
        ))}
      </Svg>
      <Row isSpread>
        {letters.map((letter, index) => (
          <Text key={index} variant="caption" color="secondaryText">
            {letter}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
