import { useMemo } from 'react';
import { getHorizonProfileId } from '../store/horizon-profiles';
import { resolvePlanningLocation, type PlanningLocation } from '../store/planning-location';
import {
  horizonProfilesTable,
  lastLocationSetting,
  spotsTable,
  type LocationSelection,
} from '../store/schema';
import { useRow, useSetting } from '../store/store-hooks';
import { useDeviceTimeZone } from './use-clock';

/** Returns the same object until `selection`, its spot or that spot's horizon changes. */
export function usePlanningLocation(selection: LocationSelection): PlanningLocation {
  const deviceTimeZone = useDeviceTimeZone();
  const spot = useRow(spotsTable, selection.kind === 'spot' ? selection.spotId : null);
  const measuredProfile = useRow(
    horizonProfilesTable,
    spot && getHorizonProfileId(spot.id, 'measured'),
  );
  const terrainProfile = useRow(
    horizonProfilesTable,
    spot && getHorizonProfileId(spot.id, 'terrain'),
  );
  return useMemo(
    () =>
      resolvePlanningLocation(selection, { spot, measuredProfile, terrainProfile }, deviceTimeZone),
    [selection, spot, measuredProfile, terrainProfile, deviceTimeZone],
  );
}

/** Returns the location that all planning screens share. Set `lastLocationSetting` to change it. */
export function useSelectedLocation(): PlanningLocation {
  const [selection] = useSetting(lastLocationSetting);
  if (!selection) throw new Error('useSelectedLocation was called while lastLocation is null');
  return usePlanningLocation(selection);
}
