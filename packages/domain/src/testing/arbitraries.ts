import fc from 'fast-check';

export const bodyArbitrary = fc.constantFrom('sun', 'moon');

/** Half of the latitudes are above 60°, where rises and sets are hardest to find. */
export const locationArbitrary = fc.noBias(
  fc.record({
    lat: fc
      .oneof(fc.integer({ min: -8900, max: 8900 }), fc.integer({ min: 6000, max: 8900 }))
      .map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -180, max: 180 }),
  }),
);

/** Whole minutes from 2020 to 2040. */
export const timeArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 20 * 365 * 1440 }))
  .map((minuteIndex) => Date.UTC(2020, 0, 1) + minuteIndex * 60_000);

/** Random bytes rarely form another number or other markup, so half of the edits use these. */
const SYNTAX_BYTES = Buffer.from('019.,:+-e <>/"&');

/** Generates copies of `bytes` in which one to four bytes are replaced. */
export function createMutationArbitrary(bytes) {
  const editArbitrary = fc.record({
    index: fc.noBias(fc.nat(bytes.length - 1)),
    value: fc.oneof(fc.nat(255), fc.constantFrom(...SYNTAX_BYTES)),
  });

  return fc.array(editArbitrary, { minLength: 1, maxLength: 4 }).map((edits) => {
    const mutatedBytes = Uint8Array.from(bytes);
    for (const { index, value } of edits) mutatedBytes[index] = value;
    return mutatedBytes;
  });
}
