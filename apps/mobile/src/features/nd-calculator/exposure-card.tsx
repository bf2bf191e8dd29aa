import {
  formatExposureTime,
  formatExposureWithUnits,
  formatShutterSpeed,
  MAX_SHUTTER_SPEED_SEC,
} from '@golden-hour/domain/exposure';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

const TITLE = 'Shutter time with filters';
/** A shorter exposure cannot be timed by hand. */
const MIN_TIMED_EXPOSURE_SEC = 5;
const MAX_EXPOSURE_SEC = 24 * 3600;

function getExposureTexts(exposureSec: number | null): { timeText: string; advice: string } {
  if (exposureSec === null) return { timeText: '–', advice: 'Enter a shutter speed below' };
  if (exposureSec > MAX_EXPOSURE_SEC) {
    return { timeText: 'Over 24 hours', advice: 'Remove a filter, or use a faster speed' };
  }
  const advice =
    Math.round(exposureSec) > MAX_SHUTTER_SPEED_SEC
      ? `Use bulb mode for ${formatExposureWithUnits(exposureSec)}`
      : `Nearest camera setting: ${formatShutterSpeed(exposureSec)}`;
  return { timeText: formatExposureTime(exposureSec), advice };
}

type ExposureCardProps = {
  /** Null while the base shutter speed is invalid. */
  exposureSec: number | null;
  /** Shows one row without the timer button. */
  isCompact: boolean;
  onStartTimer: (exposureSec: number) => void;
};

export function ExposureCard({
  exposureSec,
  isCompact,
  onStartTimer,
}: ExposureCardProps): ReactElement {
  const { timeText, advice } = getExposureTexts(exposureSec);
  if (isCompact) {
    return (
      <ListSection>
        <ListRow title={TITLE} value={timeText} subtitle={advice} />
      </ListSection>
    );
  }
  const canStartTimer =
    exposureSec !== null &&
    exposureSec >= MIN_TIMED_EXPOSURE_SEC &&
    exposureSec <= MAX_EXPOSURE_SEC;
  return (
    <HeroCard tone="blue" overline={TITLE} headline={timeText} lines={[advice]}>
      {/* Always present, so that the controls below do not move while the input changes. */}
      <Button
        label="Start timer"
        variant="secondary"
        glyph={Timer}
        isDisabled={!canStartTimer}
        onPress={() => canStartTimer && onStartTimer(exposureSec)}
      />
    </HeroCard>
  );
}
