import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  RADIANS_PER_DEGREE,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import { formatTime, type TimeFormat } from '@golden-hour/domain/time';
import type { Viewpoint } from '@golden-hour/domain/viewpoints';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotMap } from '../../../components/spot-map';
import { Chip } from '../../../ui/chip';
import { useColors } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

const ZOOM_0_M_PER_POINT = 78_272;
const MAX_ZOOM = 18;
/** The greatest distance on the screen between the two locations that the map fits. */
const MAX_SPAN_POINTS = 150;

function fitLocations(
  first: GeoLocation,
  second: GeoLocation,
): { center: GeoLocation; zoom: number } {
  const spanM = getDistanceM(first, second);
  const worldScale = ZOOM_0_M_PER_POINT * Math.cos(first.lat * RADIANS_PER_DEGREE);
  const exactZoom = Math.min(MAX_ZOOM, Math.log2((worldScale * MAX_SPAN_POINTS) / spanM));
  return {
    center: getDestination(first, getBearingDeg(first, second), spanM / 2),
    zoom: Math.floor(2 * exactZoom) / 2,
  };
}

type ViewpointMapProps = {
  subject: GeoLocation;
  path: Viewpoint[];
  viewpoint: Viewpoint;
  timeFormat: TimeFormat;
  onSelectTime: (timeMs: number) => void;
};

/** The path to walk, and the line of sight from the selected minute's position. */
export function ViewpointMap({
  subject,
  path,
  viewpoint,
  timeFormat,
  onSelectTime,
}: ViewpointMapProps): ReactElement {
  const colors = useColors();
  const [showsSubject, setShowsSubject] = useState(false);
  const start = path.at(0) ?? viewpoint;
  const end = path.at(-1) ?? viewpoint;
  const { center, zoom } = fitLocations(start.location, showsSubject ? subject : end.location);
  const endPins = (showsSubject ? [] : [start, end]).map(({ location, position }) => ({
    ...location,
    color: colors.sun,
    label: formatTime(position.timeMs, timeFormat),
  }));

  function selectNearestMinute(point: GeoLocation): void {
    const getGapM = ({ location }: Viewpoint): number => getDistanceM(point, location);
    const nearest = path.reduce((first, second) =>
      getGapM(second) < getGapM(first) ? second : first,
    );
    onSelectTime(nearest.position.timeMs);
  }

  return (
    <View>
      <SpotMap
        key={zoom}
        initialZoom={zoom}
        center={center}
        pins={[
          ...endPins,
          { ...subject, color: colors.sunset, label: 'Subject' },
          { ...viewpoint.location, color: colors.text, label: 'Stand here' },
        ]}
        lines={[
          { points: [viewpoint.location, subject], color: colors.moon, width: 1 },
          { points: path.map(({ location }) => location), color: colors.sun, width: 5 },
        ]}
        onPress={selectNearestMinute}
      />
      <View style={styles.zoomButton}>
        <Chip
          label={showsSubject ? 'Show the path' : 'Show the subject'}
          onPress={() => setShowsSubject(!showsSubject)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: spacing.sm, top: spacing.xs },
});
