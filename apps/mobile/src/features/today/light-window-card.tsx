import {
  findDirectSunLimit,
  findNextLightWindow,
  isOccludedByRidge,
} from '@golden-hour/domain/astronomy';
import { getMidpointMs } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { VerdictChips } from '../../components/forecast/verdict-chips';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { HeroCard } from '../../ui/hero-card';
import { summarizeLightWindow } from './light-window-summary';
import { openMoment } from './open-moment';

type LightWindowCardProps = { location: PlanningLocation; focusMs: number; isLive: boolean };

/** The golden or blue hour in progress at `focusMs`, or else the next one. */
export function LightWindowCard({ location, focusMs, isLive }: LightWindowCardProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const lightWindow = useMemo(() => findNextLightWindow(location, focusMs), [location, focusMs]);
  const ridgeEffect = useMemo(
    () => ({
      directSunLimit: findDirectSunLimit(location, lightWindow, location.horizonPoints),
      isBehindRidge: isOccludedByRidge('sun', location, lightWindow, location.horizonPoints),
    }),
    [location, lightWindow],
  );
  const summary = summarizeLightWindow({
    ...ridgeEffect,
    lightWindow,
    focusMs,
    isLive,
    timeFormat,
  });

  return (
    <HeroCard
      tone={lightWindow.phase}
      {...summary}
      onPress={() => openMoment(getMidpointMs(lightWindow))}
    >
      <VerdictChips location={location} lightWindow={lightWindow} />
    </HeroCard>
  );
}
