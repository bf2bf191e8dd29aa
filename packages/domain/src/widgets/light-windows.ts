import {
  findLightWindows,
  findNextLightWindow,
  LIGHT_PHASE_NAMES,
  type LightWindow,
} from '../astronomy';
import {
  computeWindowVerdicts,
  SUBJECT_NAMES,
  VERDICT_LABEL_NAMES,
  type VerdictInput,
} from '../forecast';
import { formatTimeRange, roundToMinute, type Interval, type TimeFormat } from '../time';
import type { TimelineLightWindow } from './timeline-schema';

function findBestVerdict(
  input: VerdictInput,
  lightWindow: LightWindow,
): TimelineLightWindow['verdict'] {
  const verdicts = computeWindowVerdicts(input, { ...lightWindow, lightWindows: [lightWindow] });
  const [bestVerdict] = verdicts.sort((first, second) => second.score - first.score);
  if (!bestVerdict) return undefined;
  const { label, subject } = bestVerdict;
  const labelName = VERDICT_LABEL_NAMES[label];
  return { label, text: label === 'skip' ? labelName : `${labelName} · ${SUBJECT_NAMES[subject]}` };
}

/** Returns the light windows of `interval` and the one after, which near a pole is months away. */
export function listTimelineLightWindows(
  input: VerdictInput,
  interval: Interval,
  timeFormat: TimeFormat,
): TimelineLightWindow[] {
  const lightWindows = findLightWindows(input.location, interval);
  const searchedUntilMs = Math.max(interval.endMs, lightWindows.at(-1)?.endMs ?? -Infinity);
  return [...lightWindows, findNextLightWindow(input.location, searchedUntilMs)].map(
    (lightWindow) => {
      const verdict = findBestVerdict(input, lightWindow);
      return {
        startMs: roundToMinute(lightWindow.startMs),
        endMs: roundToMinute(lightWindow.endMs),
        phase: lightWindow.phase,
        name: LIGHT_PHASE_NAMES[lightWindow.phase],
        timeText: formatTimeRange(lightWindow, timeFormat),
        ...(verdict && { verdict }),
      };
    },
  );
}
