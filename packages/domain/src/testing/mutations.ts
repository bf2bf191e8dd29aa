import fc from 'fast-check';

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
