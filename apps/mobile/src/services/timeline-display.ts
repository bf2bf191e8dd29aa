import type { WidgetTimeline } from '@golden-hour/domain/widgets';

/** A surface that keeps a timeline, and replays it while the app is closed. */
export type TimelineDisplay = {
  publishTimeline: (timeline: WidgetTimeline) => Promise<void>;
};
