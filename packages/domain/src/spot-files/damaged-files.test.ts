import fc from 'fast-check';
import { zipSync } from 'fflate';
import { z } from 'zod';
import { parseSpotFile, serializeGpx, serializeKml, SpotFileError } from '.';
import { createMutationArbitrary } from '../testing/arbitraries';

const SPOT = {
  name: 'Höhbalmen & hut',
  lat: 46.02,
  lon: 7.75,
  elevationM: 2665,
  facingAzimuthDeg: 190,
  timeZone: 'Europe/Zurich',
};
const KML_BYTES = Buffer.from(serializeKml([SPOT, SPOT]));

const validSpotSchema = z.object({
  name: z.string().min(1).max(60),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevationM: z.number().nullable(),
  facingAzimuthDeg: z.number().min(0).max(360).nullable(),
});

describe.each([
  ['GPX', Buffer.from(serializeGpx([SPOT, SPOT]))],
  ['KML', KML_BYTES],
  ['KMZ', zipSync({ 'doc.kml': KML_BYTES }, { mtime: '2027-01-01' })],
])('a %s file with random damage', (_format, bytes) => {
  let results;

  beforeAll(async () => {
    const files = fc.sample(createMutationArbitrary(bytes), { seed: 1, numRuns: 1000 });
    results = await Promise.allSettled(files.map((file) => parseSpotFile(file)));
  });

  it('is rejected only with a SpotFileError', () => {
    const errorTypes = results.flatMap(({ reason }) => reason?.constructor ?? []);

    expect(new Set(errorTypes)).toEqual(new Set([SpotFileError]));
  });

  it('yields only valid spots', () => {
    const spots = results.flatMap(({ value }) => value?.spots ?? []);

    expect(validSpotSchema.array().nonempty().safeParse(spots).error).toBeUndefined();
  });
});
