import { buildWidgetTimeline, type WidgetTimeline } from '@golden-hour/domain/widgets';
import type { Store } from 'tinybase';
import type { Clock } from '../services/clock';
import type { Services } from '../services/services';
import type { TimelineDisplay } from '../services/timeline-display';
import { readCachedForecast } from '../store/forecasts';
import { readPlanningLocation } from '../store/planning-location';
import {
  entitlementSetting,
  lastLocationSetting,
  treatmentsSetting,
  unitsSetting,
} from '../store/schema';

/** The JSON of the timeline that each display last accepted in this process. */
const publishedTimelines = new WeakMap<TimelineDisplay, string>();

/** Builds the timeline from stored data, without a request. Null until onboarding is complete. */
export function readTimeline(store: Store, clock: Clock): WidgetTimeline | null {
  const selection = lastLocationSetting.getValue(store);
  const entitlement = entitlementSetting.getValue(store);
  if (!selection || !entitlement) return null;
  const deviceTimeZone = clock.getTimeZone();
  const location = readPlanningLocation(store, selection, deviceTimeZone);
  return buildWidgetTimeline({
    location,
    entitlement,
    hours: readCachedForecast(store, location)?.forecast.hours ?? [],
    weights: treatmentsSetting.getValue(store).verdictWeights,
    units: unitsSetting.getValue(store),
    nowMs: clock.getNowMs(),
    deviceTimeZone,
    uses24HourClock: clock.uses24HourClock(),
  });
}

/** Sends the timeline to the widgets and to the watch, unless they already have it. */
export async function publishTimeline(
  store: Store,
  { clock, watch, widgets }: Pick<Services, 'clock' | 'watch' | 'widgets'>,
): Promise<void> {
  const timeline = readTimeline(store, clock);
  if (!timeline) return;
  const timelineJson = JSON.stringify(timeline);
  await Promise.all(
    [widgets, watch].map(async (display) => {
      if (!display || publishedTimelines.get(display) === timelineJson) return;
      await display.publishTimeline(timeline);
      publishedTimelines.set(display, timelineJson);
    }),
  );
}
