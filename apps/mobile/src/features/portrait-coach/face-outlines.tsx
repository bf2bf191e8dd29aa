import type { StillMeasurement } from '@golden-hour/domain/portrait';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** The outlines belong to one still, and stop matching the live image when the phone moves. */
const VISIBLE_DURATION_MS = 2500;
// Fractions of the face's width.
const MARGIN = 0.1;
const CORNER_RADIUS = 0.14;

/** Briefly marks the faces of `measurement` on the camera image. */
export function FaceOutlines({
  measurement,
}: {
  measurement: StillMeasurement;
}): ReactElement | null {
  const colors = useColors();
  const [expiredMeasurement, setExpiredMeasurement] = useState<StillMeasurement | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredMeasurement(measurement), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [measurement]);

  const { size, faceBoxes } = measurement;
  // The still of a phone that is held sideways is rotated against the upright interface.
  const isRotated = size.width > size.height;
  if (isRotated || measurement === expiredMeasurement) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {faceBoxes.map(({ x, y, width, height }) => (
          <Rect
            key={`${x},${y}`}
            x={x - MARGIN * width}
            y={y - MARGIN * width}
            width={width + 2 * MARGIN * width}
            height={height + 2 * MARGIN * width}
            rx={CORNER_RADIUS * width}
            fill="none"
            stroke={colors.accent}
            strokeWidth={size.width / 200}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
