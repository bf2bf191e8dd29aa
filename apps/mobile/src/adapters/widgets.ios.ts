import type { WidgetTimeline } from '@golden-hour/domain/widgets';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import type { TimelineDisplay } from '../services/timeline-display';
import { IosHomeWidget } from '../widgets/ios-home-widget';
import { IosLockScreenWidget } from '../widgets/ios-lock-screen-widget';
import type { IosWidgetProps } from '../widgets/ios-widget-props';
import { WIDGET_COLORS } from '../widgets/widget-colors';
import { HOME_WIDGET_NAME, LOCK_SCREEN_WIDGET_NAME } from '../widgets/widget-names';

type NativeEntry = WidgetTimelineEntry<IosWidgetProps>;

/** WidgetKit renders every entry in advance, and twilight phases change nothing in a widget. */
function hasChangedProps({ props }: NativeEntry, index: number, entries: NativeEntry[]): boolean {
  return JSON.stringify(props) !== JSON.stringify(entries[index - 1]?.props);
}

function listNativeEntries({ entries, finalEntry, locationText }: WidgetTimeline): NativeEntry[] {
  const colors = WIDGET_COLORS;
  const nowMs = Date.now();
  // The widget gallery shows the first entry, whatever its date.
  const remainingEntries = entries.filter(
    ({ endMs }) => Math.min(endMs, finalEntry.startMs) > nowMs,
  );
  return [
    ...remainingEntries.map(({ startMs, sun, nextLight }) => ({
      date: new Date(startMs),
      props: { colors, locationText, entry: nextLight ? { sun, nextLight } : { sun } },
    })),
    { date: new Date(finalEntry.startMs), props: { colors, finalEntry } },
  ].filter(hasChangedProps);
}

export function createNativeWidgets(): TimelineDisplay {
  const widgets = [
    createWidget(HOME_WIDGET_NAME, IosHomeWidget),
    createWidget(LOCK_SCREEN_WIDGET_NAME, IosLockScreenWidget),
  ];
  return {
    async publishTimeline(timeline) {
      const entries = listNativeEntries(timeline);
      widgets.forEach((widget) => widget.updateTimeline(entries));
    },
  };
}
