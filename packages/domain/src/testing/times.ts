export function parseInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** An asymmetric matcher for a Unix time within `toleranceSec` of `expectedTime`. */
export function matchTime(expectedTime, toleranceSec = 60) {
  const expectedDate = new Date(expectedTime);
  return {
    $$typeof: Symbol.for('jest.asymmetricMatcher'),
    asymmetricMatch: (timeMs) => Math.abs(timeMs - expectedDate.getTime()) <= toleranceSec * 1000,
    toAsymmetricMatcher: () =>
      `${expectedDate.getTime()} (${expectedDate.toISOString()}) ± ${toleranceSec} s`,
  };
}
