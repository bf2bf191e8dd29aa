import { getDistanceM, type GeoLocation } from '@golden-hour/domain/geo';
import { formatDistance } from '@golden-hour/domain/units';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { unitsSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Notice } from '../../ui/notice';

/** Exceeds GPS error. At 2 km, it moves a subject by the width of the disc. */
const MAX_ORIGIN_DISTANCE_M = 20;

type MovedOriginNoticeProps = { origin: GeoLocation; onChangeTarget: () => void };

/** The direction of a subject holds only at the `origin` from which it was measured. */
export function MovedOriginNotice({
  origin,
  onChangeTarget,
}: MovedOriginNoticeProps): ReactElement | null {
  const [units] = useSetting(unitsSetting);
  const distanceM = getDistanceM(origin, useSelectedLocation());
  if (distanceM <= MAX_ORIGIN_DISTANCE_M) return null;

  return (
    <Notice
      glyph={MapPin}
      title={`You chose this point ${formatDistance(distanceM, units)} from here`}
      message="From this place, your subject is in another direction."
      action={{ label: 'Choose it again', onPress: onChangeTarget }}
    />
  );
}
