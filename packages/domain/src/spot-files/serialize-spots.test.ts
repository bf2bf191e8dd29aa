import fc from 'fast-check';
import { serializeGpx, serializeKml } from '.';
import { parseText } from './testing/samples';

const SPOT = {
  name: 'Pier',
  lat: 51.4779,
  lon: -0.12,
  elevationM: null,
  facingAzimuthDeg: null,
  timeZone: null,
};

const createDegreesArbitrary = (max) =>
  fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
const spotArbitrary = fc.record({
  name: fc.stringMatching(/^[!-~é山]{1,60}$/),
  lat: createDegreesArbitrary(90),
  lon: createDegreesArbitrary(180),
  elevationM: fc.constantFrom(null, 0, -12.5, 3776),
  facingAzimuthDeg: fc.constantFrom(null, 0, 271.5),
  timeZone: fc.constantFrom(null, 'Asia/Tokyo', 'UTC+2'),
});

describe.each([
  ['GPX', serializeGpx],
  ['KML', serializeKml],
])('%s export', (_format, serializeSpots) => {
  it('keeps every field through an import', async () => {
    const property = fc.asyncProperty(fc.array(spotArbitrary), async (expected) => {
      expect((await parseText(serializeSpots(expected))).spots).toEqual(expected);
    });

    await fc.assert(property, { seed: 1 });
  });

  it('escapes markup in a name', () => {
    expect(serializeSpots([{ ...SPOT, name: 'R&R <b>' }])).toContain('>R&amp;R &lt;b&gt;<');
  });

  it('omits characters that XML forbids', () => {
    expect(serializeSpots([{ ...SPOT, name: 'A\u0001\ud800\uffff🌄' }])).toContain('>A🌄<');
  });

  it('writes a tiny longitude without an exponent', () => {
    expect(serializeSpots([{ ...SPOT, lon: 5e-7 }])).toContain('0.0000005');
  });
});
