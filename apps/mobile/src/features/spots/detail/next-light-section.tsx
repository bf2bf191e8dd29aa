import {
  DIRECT_SUN_LIMIT_LABELS,
  findDirectSunLimit,
  formatLightWindowName,
} from '@golden-hour/domain/astronomy';
import { formatAzimuth, formatBearing, formatCompassName } from '@golden-hour/domain/geo';
import { getLightSide } from '@golden-hour/domain/spots';
import { formatDate, formatTime, formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { CompassCard } from '../../../components/compass-card';
import { TimeZoneLabel } from '../../../components/time-zone-label';
import { useTimeFormat } from '../../../hooks/use-clock';
import { HeroCard } from '../../../ui/hero-card';
import { Text } from '../../../ui/text';
import { useNextLightWindow } from '../use-next-light-window';
import { EditSpotButton } from './edit-spot-button';
import { LIGHT_SIDE_TEXT } from './light-side-text';
import type { SpotSectionProps } from './section-props';

type LightSideCardProps = { facingAzimuthDeg: number; sunAzimuthDeg: number };

function LightSideCard({ facingAzimuthDeg, sunAzimuthDeg }: LightSideCardProps): ReactElement {
  const { title, effect } = LIGHT_SIDE_TEXT[getLightSide(facingAzimuthDeg, sunAzimuthDeg)];
  return (
    <CompassCard
      sunAzimuthDeg={sunAzimuthDeg}
      facingAzimuthDeg={facingAzimuthDeg}
      topAzimuthDeg={facingAzimuthDeg}
    >
      <Text variant="overline" color="secondaryText">
        Facing {formatBearing(facingAzimuthDeg)}
      </Text>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="secondaryText">{effect}</Text>
    </CompassCard>
  );
}

export function NextLightSection({ spot, location }: SpotSectionProps): ReactElement {
  const timeFormat = useTimeFormat(spot.timeZone);
  const lightWindow = useNextLightWindow(spot);
  const sunLimit = useMemo(
    () => findDirectSunLimit(location, lightWindow, location.horizonPoints),
    [location, lightWindow],
  );

  const { startMs, azimuthDeg } = lightWindow;
  const directionText = `light from the ${formatCompassName(azimuthDeg)}, ${formatAzimuth(azimuthDeg)}`;
  const lines = [`${formatDate(startMs, spot.timeZone)} · ${directionText}`];
  if (sunLimit) {
    const { type, timeMs } = sunLimit;
    lines.push(`${DIRECT_SUN_LIMIT_LABELS[type]} ${formatTime(timeMs, timeFormat)}`);
  }

  return (
    <>
      <TimeZoneLabel timeZone={spot.timeZone} timeMs={startMs} />
      <HeroCard
        tone={lightWindow.phase}
        overline={formatLightWindowName(lightWindow)}
        headline={formatTimeRange(lightWindow, timeFormat)}
        lines={lines}
      />
      {spot.facingAzimuthDeg === null ? (
        <EditSpotButton label="Add the direction you face" location={location} />
      ) : (
        <LightSideCard facingAzimuthDeg={spot.facingAzimuthDeg} sunAzimuthDeg={azimuthDeg} />
      )}
    </>
  );
}
