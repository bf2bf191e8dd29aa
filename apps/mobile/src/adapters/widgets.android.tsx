import { widgetTimelineSchema } from '@golden-hour/domain/widgets';
import Storage from 'expo-sqlite/kv-store';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { TimelineDisplay } from '../services/timeline-display';
import { AndroidHomeWidget } from '../widgets/android-home-widget';
import { HOME_WIDGET_NAME } from '../widgets/widget-names';

/** The timeline is kept outside the store, so that a redraw does not load every spot. */
const TIMELINE_KEY = 'widgetTimeline';

async function renderStoredTimeline({ width }: WidgetInfo): Promise<ReactElement> {
  const timelineJson = await Storage.getItemAsync(TIMELINE_KEY);
  // A timeline of another version fails validation, and the widget then asks to open the app.
  const { data: timeline = null } = widgetTimelineSchema.safeParse(
    JSON.parse(timelineJson ?? 'null'),
  );
  return <AndroidHomeWidget timeline={timeline} nowMs={Date.now()} widthDp={width} />;
}

/** Call it while the entry file loads: Android runs that file alone to redraw a widget. */
export function createNativeWidgets(): TimelineDisplay {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredTimeline(widgetInfo)),
  );
  return {
    async publishTimeline(timeline) {
      await Storage.setItemAsync(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({
        widgetName: HOME_WIDGET_NAME,
        renderWidget: renderStoredTimeline,
      });
    },
  };
}
