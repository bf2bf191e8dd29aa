import { findLightWindows, type LightWindow } from '../astronomy';
import type { GeoLocation } from '../geo';
import { expandInterval, getMidpointMs, MINUTE_MS, overlapsInterval, type Interval } from '../time';

/** The golden and blue hour of one morning or evening. At high latitudes, one can be missing. */
export type VerdictWindow = Interval & {
  period: LightWindow['period'];
  lightWindows: LightWindow[];
};

function groupLightWindows(lightWindows: LightWindow[]): VerdictWindow[] {
  const groups: VerdictWindow[] = [];
  for (const lightWindow of lightWindows) {
    const { startMs, endMs, period } = lightWindow;
    const group = groups.at(-1);
    if (group?.period === period && group.endMs === startMs) {
      group.endMs = endMs;
      group.lightWindows.push(lightWindow);
    } else {
      groups.push({ startMs, endMs, period, lightWindows: [lightWindow] });
    }
  }
  return groups;
}

/** Returns the complete verdict windows that overlap `interval`. */
export function findVerdictWindows(location: GeoLocation, interval: Interval): VerdictWindow[] {
  const findWindowAt = (timeMs: number): LightWindow | undefined =>
    findLightWindows(location, { startMs: timeMs, endMs: timeMs + 1 })[0];
  const startMs = findWindowAt(interval.startMs)?.startMs ?? interval.startMs;
  const endMs = findWindowAt(interval.endMs)?.endMs ?? interval.endMs;
  // The margin reaches the neighbours of the light windows at both ends.
  const lightWindows = findLightWindows(location, expandInterval({ startMs, endMs }, MINUTE_MS));
  return groupLightWindows(lightWindows).filter((group) => overlapsInterval(group, interval));
}

/** Returns the verdict window that `lightWindow` is a part of. */
export function findEnclosingVerdictWindow(
  location: GeoLocation,
  lightWindow: LightWindow,
): VerdictWindow {
  const timeMs = getMidpointMs(lightWindow);
  const [verdictWindow] = findVerdictWindows(location, { startMs: timeMs, endMs: timeMs + 1 });
  if (!verdictWindow) throw new RangeError(`No light window at location contains timeMs ${timeMs}`);
  return verdictWindow;
}
