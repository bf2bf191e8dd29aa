import { z } from 'zod';

// The watch decodes this schema with the structs in apps/mobile/targets/_shared/LightTimeline.swift.
// An absent value is left out, because iOS stores widget props in UserDefaults, which has no null.

/** Increase it with any change that an older watch app could not decode. */
export const TIMELINE_VERSION = 1;

const intervalSchema = z.object({ startMs: z.int(), endMs: z.int() });

const verdictSchema = z.object({
  label: z.enum(['go', 'maybe', 'skip']),
  /** "Go · Landscape" */
  text: z.string(),
});

const lightWindowSchema = intervalSchema.extend({
  phase: z.enum(['golden', 'blue']),
  /** "Golden hour" */
  name: z.string(),
  /** "19:33 – 20:25" */
  timeText: z.string(),
  /** Of the subject that scores best. Absent without a forecast. */
  verdict: verdictSchema.exactOptional(),
});
export type TimelineLightWindow = z.infer<typeof lightWindowSchema>;

const sunSchema = z.object({
  isUp: z.boolean(),
  /** "Daylight until" */
  label: z.string(),
  /** "20:08", or a date during polar day and polar night. */
  timeText: z.string(),
  /** "20:08 on a flat horizon". Absent unless a ridge moves the time. */
  horizonText: z.string().exactOptional(),
  /** For a surface that can tick: "Daylight left". Absent when `timeText` is a date. */
  timer: intervalSchema.extend({ label: z.string() }).exactOptional(),
});
export type TimelineSun = z.infer<typeof sunSchema>;

const entrySchema = intervalSchema.extend({
  phaseName: z.string(),
  sun: sunSchema,
  /** The first window that has not ended and that the forecast does not rule out. */
  nextLight: z
    .object({
      /** "Now", "Today", "Tomorrow" or "Mon 12 Apr" */
      dayText: z.string(),
      window: lightWindowSchema,
    })
    .exactOptional(),
});
export type TimelineEntry = z.infer<typeof entrySchema>;

const daySchema = intervalSchema.extend({
  times: z.array(z.object({ name: z.string(), timeText: z.string() })),
});
export type TimelineDay = z.infer<typeof daySchema>;

/** Takes the place of all other content from `startMs` on. */
const finalEntrySchema = z.object({ startMs: z.int(), title: z.string(), message: z.string() });
export type TimelineFinalEntry = z.infer<typeof finalEntrySchema>;

export const widgetTimelineSchema = z.object({
  version: z.literal(TIMELINE_VERSION),
  /** The location's name, with its time zone when that is not the device's. */
  locationText: z.string(),
  entries: z.array(entrySchema),
  finalEntry: finalEntrySchema,
  days: z.array(daySchema),
  /** Every golden and blue hour, whatever its verdict. */
  lightWindows: z.array(lightWindowSchema),
});

/** All that the widgets, the live countdown and the watch display. They compute nothing. */
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>;
