import { getAzimuthDifferenceDeg, convertToPosition } from '@golden-hour/domain/geo';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type PressEvent,
  type PressEventWithFeatures,
  type SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { useMemo, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import type { MapViewProps } from '../../services/map-view';
import { useColors, useThemeName } from '../../ui/theme';
import { fontSize, spacing } from '../../ui/tokens';
import { serializeLines, serializeMarkers, serializePins } from './map-features';
import { LABEL_FONT, MAP_STYLES } from './map-styles';

type LabelLayout = SymbolLayerSpecification['layout'];

const CAMERA_DURATION_MS = 300;

const LABEL_LAYOUT: LabelLayout = {
  'text-field': ['get', 'label'],
  'text-font': LABEL_FONT,
  'text-size': fontSize.caption,
  'text-offset': [0, 1],
};
const POINT_LABEL_LAYOUT: LabelLayout = { ...LABEL_LAYOUT, 'text-anchor': 'top' };
const LINE_LABEL_LAYOUT: LabelLayout = { ...LABEL_LAYOUT, 'symbol-placement': 'line' };

/** Everything is a style layer, so the count of native views does not grow with the markers. */
export function NativeMapView({
  center: { lat, lon },
  initialZoom,
  markers,
  pins,
  lines,
  onPress,
  onPressMarker,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const center = useMemo(() => convertToPosition({ lat, lon }), [lat, lon]);
  const markersJson = useMemo(() => serializeMarkers(markers), [markers]);
  const outlinePaint = { 'circle-stroke-color': colors.surface, 'circle-stroke-width': 2 };
  const labelPaint = {
    'text-color': colors.text,
    'text-halo-color': colors.surface,
    'text-halo-width': 1.5,
  };

  function handleMapPress({ nativeEvent: { lngLat } }: NativeSyntheticEvent<PressEvent>): void {
    // The world repeats sideways, so a tapped longitude can lie beyond ±180°.
    onPress({ lat: lngLat[1], lon: getAzimuthDifferenceDeg(0, lngLat[0]) });
  }

  function handleMarkerPress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    const markerId: unknown = event.nativeEvent.features[0]?.properties?.id;
    if (typeof markerId !== 'string') return;
    event.stopPropagation();
    onPressMarker(markerId);
  }

  return (
    <MapLibreMap
      mapStyle={MAP_STYLES[themeName]}
      // Unlike the default surface view, a texture view is clipped by rounded corners.
      androidView="texture"
      attribution
      attributionPosition={{ bottom: spacing.sm, right: spacing.sm }}
      logo={false}
      tintColor={colors.accentText}
      // Unless this default is explicit, Android lets a scroll view take vertical drags from the map.
      dragPan
      touchRotate={false}
      touchPitch={false}
      onPress={handleMapPress}
      onDidFailLoadingMap={onLoadFailure}
    >
      <Camera
        initialViewState={{ center, zoom: initialZoom }}
        center={center}
        easing="ease"
        duration={CAMERA_DURATION_MS}
      />
      <GeoJSONSource id="lines" data={serializeLines(lines)}>
        <Layer
          type="line"
          layout={{ 'line-cap': 'round', 'line-join': 'round' }}
          paint={{ 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] }}
        />
        <Layer type="symbol" layout={LINE_LABEL_LAYOUT} paint={labelPaint} />
      </GeoJSONSource>
      <GeoJSONSource id="markers" data={markersJson} onPress={handleMarkerPress}>
        <Layer
          type="circle"
          paint={{ ...outlinePaint, 'circle-color': colors.accent, 'circle-radius': 6 }}
        />
        <Layer type="symbol" layout={POINT_LABEL_LAYOUT} paint={labelPaint} />
      </GeoJSONSource>
      <GeoJSONSource id="pins" data={serializePins(pins)}>
        <Layer
          type="circle"
          paint={{ ...outlinePaint, 'circle-color': ['get', 'color'], 'circle-radius': 8 }}
        />
        <Layer type="symbol" layout={POINT_LABEL_LAYOUT} paint={labelPaint} />
      </GeoJSONSource>
    </MapLibreMap>
  );
}
