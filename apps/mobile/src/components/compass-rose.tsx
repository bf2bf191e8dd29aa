import { RADIANS_PER_DEGREE } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';

const SIZE = 116;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - 9;
const LETTER_SIZE = 16;
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];

type CompassRoseProps = {
  sunAzimuthDeg: number;
  /** Draws an arrow in this direction. */
  facingAzimuthDeg?: number;
  /** The azimuth at the top of the rose: north, or the live heading of the phone. */
  topAzimuthDeg?: number;
};

/** A picture of a bearing. The text beside it states the same for screen readers. */
export function CompassRose({
  sunAzimuthDeg,
  facingAzimuthDeg,
  topAzimuthDeg = 0,
}: CompassRoseProps): ReactElement {
  const colors = useColors();

  function getPoint(azimuthDeg: number, radius: number): { x: number; y: number } {
    const angleRad = (azimuthDeg - topAzimuthDeg) * RADIANS_PER_DEGREE;
    return { x: CENTER + radius * Math.sin(angleRad), y: CENTER - radius * Math.cos(angleRad) };
  }

  function buildArrowPoints(azimuthDeg: number): string {
    const corners = [
      getPoint(azimuthDeg, 24),
      getPoint(azimuthDeg + 140, 18),
      getPoint(azimuthDeg + 180, 6),
      getPoint(azimuthDeg - 140, 18),
    ];
    return corners.map(({ x, y }) => `${x},${y}`).join(' ');
  }

  const sun = getPoint(sunAzimuthDeg, RING_RADIUS);
  const rayEnd = getPoint(sunAzimuthDeg, 22);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill={colors.background}
          stroke={colors.border}
          strokeWidth={2}
        />
        {facingAzimuthDeg === undefined ? (
          <Line
            x1={CENTER}
            y1={CENTER}
            x2={rayEnd.x}
            y2={rayEnd.y}
            stroke={colors.sun}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ) : (
          <Polygon points={buildArrowPoints(facingAzimuthDeg)} fill={colors.text} />
        )}
        <Circle cx={CENTER} cy={CENTER} r={4} fill={colors.text} />
        <Circle cx={sun.x} cy={sun.y} r={8} fill={colors.sun} />
      </Svg>
      {CARDINAL_LETTERS.map((letter, index) => {
        const { x, y } = getPoint(index * 90, RING_RADIUS - LETTER_SIZE);
        return (
          <Text
            key={letter}
            variant="caption"
            color="secondaryText"
            isCentered
            allowFontScaling={false}
            style={[styles.letter, { left: x - LETTER_SIZE / 2, top: y - LETTER_SIZE / 2 }]}
          >
            {letter}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { position: 'absolute', width: LETTER_SIZE },
});
