import { intersectIntervals, invertIntervals, listSampleTimes } from '.';

const createInterval = (startMs, endMs) => ({ startMs, endMs });

it('intersects one interval with several', () => {
  const overlaps = intersectIntervals(
    [createInterval(2, 9)],
    [createInterval(0, 3), createInterval(5, 12)],
  );

  expect(overlaps).toEqual([createInterval(2, 3), createInterval(5, 9)]);
});

it('finds no overlap between adjacent intervals', () => {
  expect(intersectIntervals([createInterval(0, 3)], [createInterval(3, 6)])).toEqual([]);
});

it('returns the gaps inside the bounds', () => {
  const gaps = invertIntervals([createInterval(0, 3), createInterval(5, 7)], createInterval(0, 10));

  expect(gaps).toEqual([createInterval(3, 5), createInterval(7, 10)]);
});

it('includes both ends in the sample times', () => {
  expect(listSampleTimes(createInterval(0, 10), 4)).toEqual([0, 4, 8, 10]);
});
