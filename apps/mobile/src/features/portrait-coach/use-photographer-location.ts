import type { GeoLocation } from '@golden-hour/domain/geo';
import { useEffect, useState } from 'react';
import { useDeviceTimeZone } from '../../hooks/use-clock';
import { useIsScreenActive } from '../../hooks/use-foreground';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { useServices } from '../../services/services';
import { lastLocationSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';

export type PhotographerLocation = {
  location: GeoLocation;
  timeZone: string;
  /** Names the location while it is not the device's position. */
  assumedName: string | null;
  setDevicePosition: (position: GeoLocation) => void;
};

/** Prefers the device's position, because the selected location can be a far-away spot. */
export function usePhotographerLocation(): PhotographerLocation {
  const { geolocation } = useServices();
  const isActive = useIsScreenActive();
  const [selection] = useSetting(lastLocationSetting);
  const selectedLocation = useSelectedLocation();
  const deviceTimeZone = useDeviceTimeZone();
  const [devicePosition, setDevicePosition] = useState<GeoLocation | null>(null);
  const [hasFixFailed, setHasFixFailed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    void geolocation.getPositionIfPermitted().then((result) => {
      if (result.status === 'found') setDevicePosition(result.location);
      else setHasFixFailed(true);
    });
  }, [geolocation, isActive]);

  function getAssumedName(): string | null {
    if (devicePosition) return null;
    if (selection?.kind !== 'device') return selectedLocation.name;
    return hasFixFailed ? 'your last known position' : null;
  }

  return {
    location: devicePosition ?? selectedLocation,
    timeZone: devicePosition ? deviceTimeZone : selectedLocation.timeZone,
    assumedName: getAssumedName(),
    setDevicePosition,
  };
}
