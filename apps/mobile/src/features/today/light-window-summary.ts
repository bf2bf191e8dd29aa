import {
  DIRECT_SUN_LIMIT_LABELS,
  formatLightWindowName,
  LIGHT_PHASE_NAMES,
  type LightWindow,
  type RiseSetEvent,
} from '@golden-hour/domain/astronomy';
import { formatAzimuth, formatCompassName } from '@golden-hour/domain/geo';
import {
  formatDate,
  formatDuration,
  formatTime,
  formatTimeRange,
  getLocalDate,
  roundToMinute,
  type TimeFormat,
} from '@golden-hour/domain/time';

const PAST_LIMIT_LABELS = { rise: 'Direct sun started at', set: 'Direct sun ended at' };

type SummaryInput = {
  lightWindow: LightWindow;
  directSunLimit: RiseSetEvent | null;
  /** The ridge hides the sun for the whole window. */
  isBehindRidge: boolean;
  focusMs: number;
  /** `focusMs` is the present, so the headline counts down. */
  isLive: boolean;
  timeFormat: TimeFormat;
};

type Heading = { overline: string; headline: string };

function buildHeading({ lightWindow, focusMs, isLive, timeFormat }: SummaryInput): Heading {
  if (!isLive)
    return {
      overline: formatLightWindowName(lightWindow),
      headline: formatTimeRange(lightWindow, timeFormat),
    };
  const phaseName = LIGHT_PHASE_NAMES[lightWindow.phase];
  const startsInMs = roundToMinute(lightWindow.startMs) - focusMs;
  const endsInMs = roundToMinute(lightWindow.endMs) - focusMs;
  return startsInMs > 0
    ? { overline: `${phaseName} in`, headline: formatDuration(startsInMs) }
    : { overline: `${phaseName} now`, headline: `${formatDuration(endsInMs)} left` };
}

function formatDetail({ lightWindow, focusMs, isLive, timeFormat }: SummaryInput): string {
  const { startMs, azimuthDeg } = lightWindow;
  const { timeZone } = timeFormat;
  const startsOnLaterDate = getLocalDate(startMs, timeZone) > getLocalDate(focusMs, timeZone);
  const parts = [
    (startsOnLaterDate || !isLive) && formatDate(startMs, timeZone),
    isLive && formatTimeRange(lightWindow, timeFormat),
    `light from the ${formatCompassName(azimuthDeg)}, ${formatAzimuth(azimuthDeg)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns the text of the light window card. */
export function summarizeLightWindow(input: SummaryInput): Heading & { lines: string[] } {
  const { lightWindow, directSunLimit, isBehindRidge, focusMs, isLive, timeFormat } = input;
  if (!directSunLimit) {
    const ridgeLines = isBehindRidge ? ['The sun stays behind the ridge'] : [];
    return { ...buildHeading(input), lines: [formatDetail(input), ...ridgeLines] };
  }

  const { type, timeMs } = directSunLimit;
  const hasPassed = isLive && timeMs < focusMs;
  const limitLabel = hasPassed ? PAST_LIMIT_LABELS[type] : DIRECT_SUN_LIMIT_LABELS[type];
  const limitTime = formatTime(timeMs, timeFormat);
  if (type === 'set' && timeMs < lightWindow.startMs && !hasPassed) {
    const windowText = `The ridge hides the sun before golden hour, ${formatTimeRange(lightWindow, timeFormat)}`;
    return { overline: limitLabel, headline: limitTime, lines: [windowText] };
  }
  return { ...buildHeading(input), lines: [formatDetail(input), `${limitLabel} ${limitTime}`] };
}
