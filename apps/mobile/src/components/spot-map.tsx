import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useSWR from 'swr';
import { useIsScreenActive } from '../hooks/use-foreground';
import type { MapViewProps } from '../services/map-view';
import { useServices } from '../services/services';
import { spotsTable, type Spot } from '../store/schema';
import { useTable } from '../store/store-hooks';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';

/** Shows about 3 km across a phone. */
const DEFAULT_ZOOM = 13;
const MIN_MAP_HEIGHT = 240;
const ATTRIBUTION = '© OpenMapTiles © OpenStreetMap';

type SpotMapProps = Pick<MapViewProps, 'center' | 'pins' | 'onPress'> &
  Partial<Pick<MapViewProps, 'initialZoom' | 'lines'>> & {
    /** Without it, a tap on a saved spot goes to `onPress`. */
    onPressSpot?: (spot: Spot) => void;
  };

type MapLoad = { attemptIndex: number; hasFailed: boolean };

function retryFailedLoad(load: MapLoad): MapLoad {
  return load.hasFailed ? { attemptIndex: load.attemptIndex + 1, hasFailed: false } : load;
}

/** The map with the saved spots, its credit and its offline state. It grows to fill its parent. */
export function SpotMap({
  initialZoom = DEFAULT_ZOOM,
  lines = [],
  onPress,
  onPressSpot = ({ lat, lon }) => onPress({ lat, lon }),
  ...mapProps
}: SpotMapProps): ReactElement {
  const { MapView, connectivity } = useServices();
  const colors = useColors();
  const { rows: spots } = useTable(spotsTable);
  const [load, setLoad] = useState<MapLoad>({ attemptIndex: 0, hasFailed: false });
  // The map reports a style that fails to load, but not the tiles of a cached style.
  const { data: isOnline, mutate: refreshIsOnline } = useSWR(
    useIsScreenActive() ? 'isOnline' : null,
    connectivity.isOnline,
  );
  useEffect(
    () => connectivity.subscribeToReconnect(() => setLoad(retryFailedLoad)),
    [connectivity],
  );

  function retryLoad(): void {
    setLoad(retryFailedLoad);
    void refreshIsOnline();
  }

  function handleMarkerPress(spotId: string): void {
    const spot = spots.find(({ id }) => id === spotId);
    if (spot) onPressSpot(spot);
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      <MapView
        key={load.attemptIndex}
        {...mapProps}
        initialZoom={initialZoom}
        markers={spots}
        lines={lines}
        onPress={onPress}
        onPressMarker={handleMarkerPress}
        onLoadFailure={() => setLoad({ ...load, hasFailed: true })}
      />
      <View style={[styles.attribution, { backgroundColor: colors.surface }]}>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1}>
          {ATTRIBUTION}
        </Text>
      </View>
      {(load.hasFailed || isOnline === false) && (
        <View style={[styles.notice, { borderColor: colors.border }]}>
          <Notice
            glyph={WifiOff}
            title="The map needs a connection"
            message="Your spots and their times still work."
            action={{ label: 'Try again', onPress: retryLoad }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, borderRadius: radius.card, overflow: 'hidden' },
  attribution: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: spacing.sm,
  },
  notice: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
