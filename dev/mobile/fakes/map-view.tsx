import { RADIANS_PER_DEGREE } from '@golden-hour/domain/geo';
import type { MapLine, MapViewProps } from '@golden-hour/mobile/src/services/map-view';
import { useColors } from '@golden-hour/mobile/src/ui/theme';
import { fontSize, MIN_TARGET_SIZE } from '@golden-hour/mobile/src/ui/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';
import { MapBackdrop } from './map-backdrop';
import { createProjection, type Projection, type ScreenPoint } from './map-projection';

const MAX_MARKER_COUNT = 200;
const MAX_LABELLED_MARKER_COUNT = 15;
/** Labels of neighbouring lines take turns at these distances from the start. */
const LINE_LABEL_OFFSETS = [118, 118, 62, 62];

function Label({ x, y, text }: ScreenPoint & { text?: string }): ReactElement {
  const fill = useColors().text;
  return (
    <Text
      x={x}
      y={y}
      fill={fill}
      fontFamily="Helvetica"
      fontSize={fontSize.caption}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

type DotProps = ScreenPoint & { radius: number; color: string; label?: string };

function Dot({ x, y, radius, color, label }: DotProps): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={color} stroke={useColors().surface} strokeWidth={2} />
      <Label x={x} y={y + 22} text={label} />
    </G>
  );
}

type LineProps = { line: MapLine; labelOffset?: number; projection: Projection };

function Line({ line, labelOffset = 125, projection }: LineProps): ReactElement | null {
  const points = line.points.map(projection.getPoint);
  const [start, next] = points;
  if (!start || !next) return null;
  const angleDeg = Math.atan((next.y - start.y) / (next.x - start.x)) / RADIANS_PER_DEGREE || 0;
  return (
    <G>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={line.color}
        strokeWidth={line.width}
      />
      <G transform={`translate(${start.x} ${start.y}) rotate(${angleDeg})`}>
        <Label x={Math.sign(next.x - start.x) * labelOffset} y={-6} text={line.label} />
      </G>
    </G>
  );
}

/** Draws the overlays to scale on an invented landscape. It takes taps, but no drags or pinches. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState({ width: 400, height: 400 });
  const projection = createProjection(props.center, props.initialZoom, size);
  const markers = props.markers
    .map((marker) => ({ id: marker.id, name: marker.name, ...projection.getPoint(marker) }))
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height)
    .slice(0, MAX_MARKER_COUNT);
  const hasLabels = markers.length <= MAX_LABELLED_MARKER_COUNT;

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const tap = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const marker = markers.find(
      ({ x, y }) => Math.hypot(x - tap.x, y - tap.y) < MIN_TARGET_SIZE / 2,
    );
    if (marker) props.onPressMarker(marker.id);
    else props.onPress(projection.getLocation(tap));
  }

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
    >
      <MapBackdrop />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {props.lines.map((line, index) => (
          <Line
            key={index}
            line={line}
            labelOffset={LINE_LABEL_OFFSETS[index]}
            projection={projection}
          />
        ))}
        {markers.map(({ id, name, ...point }) => (
          <Dot key={id} {...point} radius={7} color={colors.accent} label={hasLabels ? name : ''} />
        ))}
        {props.pins.map((pin, index) => (
          <Dot key={index} {...pin} {...projection.getPoint(pin)} radius={9} />
        ))}
      </Svg>
    </View>
  );
}
