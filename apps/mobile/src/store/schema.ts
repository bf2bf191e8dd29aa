import { directionSchema, geoLocationSchema } from '@golden-hour/domain/geo';
import { MIN_HORIZON_POINT_COUNT } from '@golden-hour/domain/horizon';
import { isValidTimeZone } from '@golden-hour/domain/time';
import { z } from 'zod';
import { defineSetting } from './setting';
import { defineTable } from './table';

/** Increase it, and migrate in `loadStore`, when existing rows would no longer validate. */
export const SCHEMA_VERSION = 1;

const timeZoneSchema = z.string().refine(isValidTimeZone);

const spotSchema = geoLocationSchema.extend({
  id: z.string(),
  name: z.string().min(1).max(60),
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
});
export type HorizonProfile = z.infer<typeof horizonProfileSchema>;
export const horizonProfilesTable = defineTable('horizonProfiles', horizonProfileSchema);

/** The tables whose rows are deleted with the spot that their `spotId` names. */
export const SPOT_OWNED_TABLES = [horizonProfilesTable];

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

export const schemaVersionSetting = defineSetting('schemaVersion', z.int(), SCHEMA_VERSION);
export const unitsSetting = defineSetting('units', z.enum(['metric', 'imperial']), 'metric');
export const themeSetting = defineSetting('theme', z.enum(['system', 'light', 'dark']), 'system');
/** Overrides `themeSetting` with the red theme. */
export const nightVisionSetting = defineSetting('nightVision', z.boolean(), false);
