import type { TimelineEntry, TimelineFinalEntry } from '@golden-hour/domain/widgets';
import type { WidgetColors } from './widget-colors';

/**
 * The `'widget'` directive compiles a layout to a string, which the widget extension evaluates. A
 * layout therefore sees only these props, its environment and its `@expo/ui` imports. The widget
 * gallery, and a widget that has no timeline yet, pass no props at all.
 */
export type IosWidgetProps = {
  colors?: WidgetColors;
  locationText?: string;
  entry?: Pick<TimelineEntry, 'sun' | 'nextLight'>;
  finalEntry?: TimelineFinalEntry;
};
