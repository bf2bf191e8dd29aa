import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemePreferenceContext } from '../../ui/theme';
import { NativeMapView } from './map-view';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const PIER = { id: 'pier', name: 'Pier', lat: 51.5, lon: -0.12 };
const handlers = { onPress: jest.fn(), onPressMarker: jest.fn(), onLoadFailure: jest.fn() };

function renderMap({ themeName = 'dark', ...props } = {}) {
  const defaults = { center: PIER, initialZoom: 13, markers: [], pins: [], lines: [] };
  render(
    <ThemePreferenceContext value={themeName}>
      <NativeMapView {...defaults} {...handlers} {...props} />
    </ThemePreferenceContext>,
  );
}

const getSource = (id) => screen.root.findByProps({ id });
const getFeatures = (sourceId) => JSON.parse(getSource(sourceId).props.data).features;

function pressFirstMarker() {
  const event = { nativeEvent: { features: getFeatures('markers') }, stopPropagation: jest.fn() };
  fireEvent.press(getSource('markers'), event);
  return event;
}

it('centres the camera with the longitude first', () => {
  renderMap();

  expect(screen.root.findByType('Camera').props.center).toEqual([-0.12, 51.5]);
});

it('sets dragPan, which keeps drags from an enclosing scroll view', () => {
  renderMap();

  expect(screen.root.props.dragPan).toBe(true);
});

it('draws 10,000 markers from one source', () => {
  renderMap({ markers: Array(10_000).fill(PIER) });

  expect(getFeatures('markers')).toHaveLength(10_000);
});

it('continues a line across the antimeridian', () => {
  const points = [
    { lat: -17, lon: 179.5 },
    { lat: -17, lon: -179.5 },
  ];

  renderMap({ lines: [{ points, color: 'red', width: 2 }] });

  expect(getFeatures('lines')[0].geometry.coordinates[1]).toEqual([180.5, -17]);
});

it('omits a line with one point', () => {
  renderMap({ lines: [{ points: [PIER], color: 'red', width: 2 }] });

  expect(getFeatures('lines')).toEqual([]);
});

it.each([
  [7.75, 7.75],
  [190, -170],
])('reports a tap at longitude %d as %d', (tappedLon, expectedLon) => {
  renderMap();

  fireEvent.press(screen.root, { nativeEvent: { lngLat: [tappedLon, 46] } });

  expect(handlers.onPress).toHaveBeenCalledWith({ lat: 46, lon: expectedLon });
});

it('reports a tap on a marker', () => {
  renderMap({ markers: [PIER] });

  pressFirstMarker();

  expect(handlers.onPressMarker).toHaveBeenCalledWith('pier');
});

it('keeps a tap on a marker from reaching the map', () => {
  renderMap({ markers: [PIER] });

  const event = pressFirstMarker();

  expect(event.stopPropagation).toHaveBeenCalled();
});

it('reports a style that fails to load', () => {
  renderMap();

  fireEvent(screen.root, 'didFailLoadingMap');

  expect(handlers.onLoadFailure).toHaveBeenCalled();
});

it('draws red land in the red theme', () => {
  renderMap({ themeName: 'red' });

  expect(screen.root.props.mapStyle.layers[0].paint).toEqual({ 'background-color': '#160000' });
});
