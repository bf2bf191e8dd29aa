import type { GeoLocation } from '@golden-hour/domain/geo';

/** One of possibly thousands of small, tappable points. */
export type MapMarker = GeoLocation & { id: string; name: string };

/** One of a few prominent points, drawn above the markers. */
export type MapPin = GeoLocation & { color: string; label?: string };

export type MapLine = {
  points: GeoLocation[];
  color: string;
  /** In points on the screen. */
  width: number;
  /** Written along the line. */
  label?: string;
};

/** The map fills its parent, and north is always up. */
export type MapViewProps = {
  /** The map moves here whenever the coordinates change, and keeps the user's zoom. */
  center: GeoLocation;
  /** At zoom 0 the world is 512 points wide, and each level doubles that. */
  initialZoom: number;
  /** Pass the same array until its content changes, because a new one is sent to the map again. */
  markers: readonly MapMarker[];
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  onPress: (location: GeoLocation) => void;
  onPressMarker: (markerId: string) => void;
  onLoadFailure: () => void;
};
