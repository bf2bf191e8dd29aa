import { entitlementSchema } from '@golden-hour/domain/entitlement';
import { DEFAULT_LENS, filterStopsSchema, lensSchema } from '@golden-hour/domain/exposure';
import {
  analyticsEventSchema,
  DEFAULT_TREATMENTS,
  forecastSchema,
  treatmentsSchema,
} from '@golden-hour/api-contract';
import { directionSchema, geoLocationSchema } from '@golden-hour/domain/geo';
import { MIN_HORIZON_POINT_COUNT } from '@golden-hour/domain/horizon';
import { MAX_SPOT_NAME_LENGTH } from '@golden-hour/domain/spots';
import { reminderSchema } from '@golden-hour/domain/reminders';
import { isValidTimeZone } from '@golden-hour/domain/time';
import { unitsSchema } from '@golden-hour/domain/units';
import { subjectSchema } from '@golden-hour/domain/viewpoints';
import { z } from 'zod';
import { defineSetting } from './setting';
import { defineTable } from './table';

/** Increase it, and migrate in `loadStore`, when existing rows would no longer validate. */
export const SCHEMA_VERSION = 1;

const timeZoneSchema = z.string().refine(isValidTimeZone);

const spotSchema = geoLocationSchema.extend({
  id: z.string(),
  name: z.string().min(1).max(MAX_SPOT_NAME_LENGTH),
  elevationM: z.number().nullable(),
  facingAzimuthDeg: directionSchema.shape.azimuthDeg.nullable(),
  timeZone: timeZoneSchema,
  /** Names the measured profile. */
  horizonProfileId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Spot = z.infer<typeof spotSchema>;
export const spotsTable = defineTable('spots', spotSchema);

const horizonProfileSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  source: z.enum(['measured', 'terrain']),
  points: z.array(directionSchema).min(MIN_HORIZON_POINT_COUNT),
  /** The credit for terrain data; null for a measured profile. */
  attribution: z.string().nullable(),
  /** The ground at the spot according to terrain data. Absent for a measured profile. */
  groundElevationM: z.number().optional(),
});
export type HorizonProfile = z.infer<typeof horizonProfileSchema>;
export const horizonProfilesTable = defineTable('horizonProfiles', horizonProfileSchema);

const lightTargetSchema = directionSchema.extend({
  id: z.string(),
  spotId: z.string(),
  source: z.enum(['photo', 'manual', 'camera', 'map']),
  body: z.enum(['sun', 'moon']),
  warmthK: z.number().nullable(),
  /** The heading of a photo's camera, clockwise from the sun. */
  facingOffsetDeg: z.number().nullable(),
});
export type LightTarget = z.infer<typeof lightTargetSchema>;
export const lightTargetsTable = defineTable('lightTargets', lightTargetSchema);

const cachedForecastSchema = z.object({
  /** "lat,lon" */
  id: z.string(),
  /** Null for a location that is not a saved spot. */
  spotId: z.string().nullable(),
  forecast: forecastSchema,
  lastModified: z.string().nullable(),
  fetchedAtMs: z.number(),
  expiresAtMs: z.number(),
});
export type CachedForecast = z.infer<typeof cachedForecastSchema>;
export const forecastsTable = defineTable('forecasts', cachedForecastSchema);

export const queuedEventsTable = defineTable('queuedEvents', analyticsEventSchema);

export const remindersTable = defineTable('reminders', reminderSchema);

const reminderDeliverySchema = z.enum(['onTime', 'inexact', 'denied', 'undetermined', 'failed']);
export type ReminderDelivery = z.infer<typeof reminderDeliverySchema>;
/** The outcome of the last attempt to schedule the reminders. */
export const reminderDeliverySetting = defineSetting(
  'reminderDelivery',
  reminderDeliverySchema,
  'onTime',
);

/** When the live countdown reaches zero. Null while none is displayed. */
export const countdownEndMsSetting = defineSetting('countdownEndMs', z.number().nullable(), null);

/** The tables whose rows are deleted with the spot that their `spotId` names. */
export const SPOT_OWNED_TABLES = [
  remindersTable,
  forecastsTable,
  horizonProfilesTable,
  lightTargetsTable,
];

export const MAX_FILTER_STACK_NAME_LENGTH = 60;
const filterStackSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_FILTER_STACK_NAME_LENGTH),
  stops: filterStopsSchema,
});
export type FilterStack = z.infer<typeof filterStackSchema>;
export const filterStacksTable = defineTable('filterStacks', filterStackSchema);

/** The exposure being timed. It is stored so that it outlives the screen and the process. */
export const bulbTimerSetting = defineSetting(
  'bulbTimer',
  z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
  null,
);

const locationSelectionSchema = z.discriminatedUnion('kind', [
  geoLocationSchema.extend({ kind: z.literal('device') }),
  geoLocationSchema.extend({ kind: z.literal('spot'), spotId: z.string() }),
  geoLocationSchema.extend({
    kind: z.literal('manual'),
    name: z.string(),
    timeZone: timeZoneSchema,
  }),
]);
export type LocationSelection = z.infer<typeof locationSelectionSchema>;
/** Null until onboarding is complete. */
export const lastLocationSetting = defineSetting(
  'lastLocation',
  locationSelectionSchema.nullable(),
  null,
);

/** The offset that the user measured by aiming at the sun or the moon at `timeMs`. */
export const compassCalibrationSetting = defineSetting(
  'compassCalibration',
  z.object({ azimuthDeg: z.number(), altitudeDeg: z.number(), timeMs: z.number() }).nullable(),
  null,
);

/** The interval in which no forecast is requested, because the server was busy. */
export const forecastBackoffSetting = defineSetting(
  'forecastBackoff',
  z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
  null,
);
export const installIdSetting = defineSetting('installId', z.string().nullable(), null);
export const treatmentsSetting = defineSetting('treatments', treatmentsSchema, DEFAULT_TREATMENTS);

export const entitlementSetting = defineSetting('entitlement', entitlementSchema.nullable(), null);
/** The purchases for which `purchase_done` has been queued. */
export const reportedPurchaseIdsSetting = defineSetting(
  'reportedPurchaseIds',
  z.array(z.string()),
  [],
);

/** The last subject of Sun Placement or Where to Stand. */
export const subjectSetting = defineSetting('subject', subjectSchema.nullable(), null);

export const schemaVersionSetting = defineSetting('schemaVersion', z.int(), SCHEMA_VERSION);
export const lensSetting = defineSetting('lens', lensSchema, DEFAULT_LENS);
export const unitsSetting = defineSetting('units', unitsSchema, 'metric');
export const themeSetting = defineSetting('theme', z.enum(['system', 'light', 'dark']), 'system');
/** Overrides `themeSetting` with the red theme. */
export const nightVisionSetting = defineSetting('nightVision', z.boolean(), false);
