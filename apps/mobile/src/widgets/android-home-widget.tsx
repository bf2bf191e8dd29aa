// The library calls these components as plain functions, so React Compiler must not add hooks.
'use no memo';

import {
  findTimelineEntry,
  OPEN_APP_NOTICE,
  type TimelineEntry,
  type WidgetTimeline,
} from '@golden-hour/domain/widgets';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { fontSize, radius, spacing } from '../ui/tokens';
import { WIDGET_COLORS, type WidgetColors } from './widget-colors';

const MIN_TWO_COLUMN_WIDTH_DP = 250;
const TIME_FONT_SIZE = 28;

const CONTAINER_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  padding: spacing.md,
  borderRadius: radius.card,
  backgroundGradient: {
    from: WIDGET_COLORS.gradientTop,
    to: WIDGET_COLORS.background,
    orientation: 'TOP_BOTTOM',
  },
};

type Line = { text: string; color: keyof WidgetColors; size?: number; maxLines?: number };

function listSunLines({ sun }: TimelineEntry, locationText: string, isWide: boolean): Line[] {
  const lines: Line[] = [
    { text: locationText, color: 'secondaryText' },
    { text: sun.label, color: 'text' },
    { text: sun.timeText, color: 'text', size: TIME_FONT_SIZE },
  ];
  if (isWide && sun.horizonText) lines.push({ text: sun.horizonText, color: 'secondaryText' });
  return lines;
}

function listLightLines({ nextLight }: TimelineEntry): Line[] {
  if (!nextLight) return [{ text: 'No good light forecast', color: 'secondaryText', maxLines: 2 }];
  const { name, phase, timeText, verdict } = nextLight.window;
  // The bitmap can be half an hour old, by when "Now" would be wrong.
  const title = nextLight.dayText === 'Now' ? name : `${name} · ${nextLight.dayText}`;
  const lines: Line[] = [
    { text: title, color: phase, maxLines: 2 },
    { text: timeText, color: 'text', size: fontSize.body },
  ];
  if (verdict) lines.push({ text: verdict.text, color: verdict.label });
  return lines;
}

function listLineGroups({ timeline, nowMs }: AndroidHomeWidgetProps, isWide: boolean): Line[][] {
  const entry = timeline && findTimelineEntry(timeline, nowMs);
  if (entry) return [listSunLines(entry, timeline.locationText, isWide), listLightLines(entry)];
  const { title, message } = timeline?.finalEntry ?? OPEN_APP_NOTICE;
  return [
    [
      { text: title, color: 'text', size: fontSize.heading },
      { text: message, color: 'secondaryText', maxLines: 3 },
    ],
  ];
}

function renderLine({ text, color, size, maxLines = 1 }: Line): ReactElement {
  return (
    <TextWidget
      key={text}
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{
        color: WIDGET_COLORS[color],
        fontSize: size ?? fontSize.caption,
        fontWeight: size === undefined ? 'normal' : 'bold',
      }}
    />
  );
}

type AndroidHomeWidgetProps = { timeline: WidgetTimeline | null; nowMs: number; widthDp: number };

/** An Android widget is a bitmap that cannot tick, so it shows clock times. */
export function AndroidHomeWidget(props: AndroidHomeWidgetProps): ReactElement {
  const isWide = props.widthDp >= MIN_TWO_COLUMN_WIDTH_DP;
  const lineGroups = listLineGroups(props, isWide);
  const layoutStyle: FlexWidgetStyle = isWide
    ? { flexDirection: 'row', alignItems: 'center', flexGap: spacing.md }
    : { flexDirection: 'column', justifyContent: 'space-between' };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={lineGroups.flatMap((lines) => lines.map(({ text }) => text)).join(', ')}
      style={{ ...CONTAINER_STYLE, ...layoutStyle }}
    >
      {lineGroups.map((lines, index) => (
        <FlexWidget key={index} style={isWide ? { flex: 1, width: 0 } : {}}>
          {lines.map(renderLine)}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
