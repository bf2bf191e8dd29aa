import { getBodyPosition, type CelestialBody } from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';
import { useState, type ReactElement } from 'react';
import type { OrientationReading } from '../../hooks/use-camera-direction';
import { useNowMs } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

const BODIES: CelestialBody[] = ['sun', 'moon'];

type CompassCalibrationProps = {
  location: GeoLocation;
  reading: OrientationReading;
  onClose: () => void;
};

export function CompassCalibration({
  location,
  reading,
  onClose,
}: CompassCalibrationProps): ReactElement {
  const { clock } = useServices();
  const nowMs = useNowMs();
  const [missedBody, setMissedBody] = useState<CelestialBody | null>(null);
  const visibleBodies = BODIES.filter(
    (body) => getBodyPosition(body, location, nowMs).altitudeDeg > 0,
  );

  function calibrateWithBody(body: CelestialBody): void {
    if (reading.calibrateCompass(getBodyPosition(body, location, clock.getNowMs()))) onClose();
    else setMissedBody(body);
  }

  const instruction =
    visibleBodies.length > 0
      ? `Put the crosshair on the ${visibleBodies.join(' or the ')}. Look only at the screen, never at the sun.`
      : 'Neither the sun nor the moon is up. Move the phone in a figure of eight, away from metal.';
  return (
    <>
      {missedBody ? (
        <Notice
          isError
          message={`That is too far from where the ${missedBody} is. Check that the selected place is where you stand.`}
        />
      ) : (
        <Notice message={instruction} />
      )}
      {visibleBodies.map((body) => (
        <Button key={body} label={`It is on the ${body}`} onPress={() => calibrateWithBody(body)} />
      ))}
      <Button label="Back to aiming" variant="secondary" onPress={onClose} />
    </>
  );
}
