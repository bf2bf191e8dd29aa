import { createThrottle } from './throttle';

it.each([
  ['spaces simultaneous requests evenly', [0, 0, 0], [0, 100, 200]],
  ['refuses a request that would wait too long', [0, 0, 0, 0], [0, 100, 200, null]],
  ['gives a refused request no slot', [0, 0, 0, 0, 150], [0, 100, 200, null, 150]],
  ['allows no burst after an idle period', [0, 5000, 5000], [0, 0, 100]],
])('%s', (_case, requestTimesMs, expectedDelaysMs) => {
  const reserveSlot = createThrottle(10, 250);

  expect(requestTimesMs.map(reserveSlot)).toEqual(expectedDelaysMs);
});
