import {
  formatAzimuth,
  formatCompassName,
  getAzimuthDifferenceDeg,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { CompassCard } from '../../components/compass-card';
import { useCameraDirection } from '../../hooks/use-camera-direction';
import { Text } from '../../ui/text';

const ON_TARGET_DEG = 5;

type FacingCompassProps = {
  location: GeoLocation;
  sunAzimuthDeg: number;
  facingOffsetDeg: number | null;
};

function formatTurn(turnDeg: number): string {
  if (Math.abs(turnDeg) <= ON_TARGET_DEG) return 'You are facing it';
  return `Turn ${Math.round(Math.abs(turnDeg))}° to your ${turnDeg > 0 ? 'right' : 'left'}`;
}

/** Turns with the phone. Without motion sensors, north is at the top. */
export function FacingCompass({
  location,
  sunAzimuthDeg,
  facingOffsetDeg,
}: FacingCompassProps): ReactElement {
  const orientation = useCameraDirection(location);
  const headingDeg = orientation.status === 'ready' ? orientation.headingDeg : undefined;
  const facingAzimuthDeg = sunAzimuthDeg + (facingOffsetDeg ?? 0);
  return (
    <CompassCard
      sunAzimuthDeg={sunAzimuthDeg}
      facingAzimuthDeg={facingAzimuthDeg}
      topAzimuthDeg={headingDeg}
    >
      <Text variant="heading">
        Face {formatCompassName(facingAzimuthDeg)}, {formatAzimuth(facingAzimuthDeg)}
      </Text>
      <Text color="secondaryText">
        {facingOffsetDeg === null ? 'Toward the sun' : 'At the same angle to the sun as your photo'}
      </Text>
      {headingDeg !== undefined && (
        <Text>{formatTurn(getAzimuthDifferenceDeg(headingDeg, facingAzimuthDeg))}</Text>
      )}
    </CompassCard>
  );
}
