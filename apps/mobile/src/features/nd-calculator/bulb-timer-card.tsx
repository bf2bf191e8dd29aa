import { formatExposureWithUnits, formatMinutesAndSeconds } from '@golden-hour/domain/exposure';
import { clampValue } from '@golden-hour/domain/geo';
import { formatTime, SECOND_MS, type Interval } from '@golden-hour/domain/time';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useDeviceTimeZone, useNowMs, useTimeFormat } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';
import { ProgressBar } from '../../ui/progress-bar';

/** The timer's seconds are not aligned with the clock's, so it samples more often. */
const TICK_MS = 100;

type BulbTimerCardProps = { timer: Interval; onClear: () => void };

export function BulbTimerCard({ timer, onClear }: BulbTimerCardProps): ReactElement {
  const { haptics } = useServices();
  const timeFormat = useTimeFormat(useDeviceTimeZone());
  const endText = useMemo(() => formatTime(timer.endMs, timeFormat), [timer, timeFormat]);
  const durationMs = timer.endMs - timer.startMs;
  const remainingMs = clampValue(timer.endMs - useNowMs(TICK_MS), 0, durationMs);
  const isRunning = remainingMs > 0;
  const durationText = formatExposureWithUnits(durationMs / SECOND_MS);

  const wasRunning = useRef(isRunning);
  useEffect(() => {
    if (wasRunning.current && !isRunning) haptics.playSuccess();
    wasRunning.current = isRunning;
  }, [haptics, isRunning]);

  if (!isRunning) {
    return (
      <HeroCard
        tone="golden"
        overline="Exposure complete"
        headline="Close the shutter"
        lines={[`${durationText}, ended at ${endText}`]}
      >
        <Button label="Done" variant="secondary" onPress={onClear} />
      </HeroCard>
    );
  }
  return (
    <HeroCard
      tone="night"
      overline="Keep the shutter open"
      headline={formatMinutesAndSeconds(Math.ceil(remainingMs / SECOND_MS))}
      lines={[`${durationText}, ends at ${endText}`]}
    >
      <ProgressBar label="Exposure" fraction={1 - remainingMs / durationMs} />
      <Button label="Cancel timer" variant="secondary" onPress={onClear} />
    </HeroCard>
  );
}
