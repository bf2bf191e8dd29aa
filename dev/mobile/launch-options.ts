import { PAID_PLANS } from '@golden-hour/domain/entitlement';
import { directionSchema, geoLocationSchema } from '@golden-hour/domain/geo';
import { isValidTimeZone } from '@golden-hour/domain/time';
import { z } from 'zod';

const listSchema = z.string().transform((text) => text.split(','));

/** The query of the launch URL, which sets the initial state of the fakes. */
export const launchOptionsSchema = z.object({
  /** The clock starts at this instant and runs on. */
  now: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  /** "lat,lon" of the device. */
  location: listSchema
    .transform(([lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }))
    .pipe(geoLocationSchema)
    .prefault('38.7804,-9.4989'),
  /** Defaults to the zone at `location`. */
  timeZone: z.string().refine(isValidTimeZone).optional(),
  hourCycle: z.enum(['12', '24']).default('24'),
  denied: listSchema
    .pipe(z.array(z.enum(['location', 'camera', 'notifications', 'exactAlarms'])))
    .default([]),
  gps: z.enum(['found', 'disabled', 'unavailable']).default('found'),
  /** "azimuth,altitude" of the rear camera. */
  orientation: listSchema
    .transform(([azimuth, altitude]) => ({
      azimuthDeg: Number(azimuth),
      altitudeDeg: Number(altitude),
    }))
    .pipe(directionSchema)
    .prefault('270,4'),
  compass: z.enum(['high', 'low', 'none']).default('high'),
  /** `unavailable` does not start, `failing` takes no still, and `untagged` stills have no EXIF. */
  camera: z.enum(['working', 'unavailable', 'failing', 'untagged']).default('working'),
  /** Who stands in front of the camera in Portrait Coach. */
  faces: z.enum(['one', 'distant', 'tiny', 'two', 'none']).default('one'),
  skin: z.enum(['light', 'medium', 'dark']).default('medium'),
  /** What the fake store account already owns. */
  plan: z.enum(PAID_PLANS).optional(),
  storage: z.enum(['working', 'unreadable', 'full']).default('working'),
  offline: z.stringbool().default(false),
  /** `fake` needs no dev server, and its sample weather follows `now`. */
  server: z.enum(['dev', 'fake']).default('dev'),
  /** One sky for every hour of the forecast. It implies `server=fake`. */
  weather: z.enum(['clear', 'broken', 'windy', 'overcast', 'fog', 'rain', 'drizzle']).optional(),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;
