import type { WidgetTimeline } from '@golden-hour/domain/widgets';
import type { TimelineDisplay } from '@golden-hour/mobile/src/services/timeline-display';

export type FakeTimelineDisplay = TimelineDisplay & { timelines: WidgetTimeline[] };

/** Records what is published, and displays nothing. */
export function createFakeTimelineDisplay(): FakeTimelineDisplay {
  const timelines: WidgetTimeline[] = [];
  return {
    timelines,
    async publishTimeline(timeline) {
      timelines.push(timeline);
    },
  };
}
