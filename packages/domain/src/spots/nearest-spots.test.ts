import fc from 'fast-check';
import { getDistanceM } from '../geo';
import { findNearestSpots } from './nearest-spots';

it('finds the nearest spot across the antimeridian', () => {
  const spots = [170, -179].map((lon) => ({ lat: -17, lon }));

  expect(findNearestSpots(spots, { lat: -17, lon: 179 }, 1)).toEqual([{ lat: -17, lon: -179 }]);
});

it('agrees with a full sort by distance', () => {
  const locationArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(fc.array(locationArbitrary), locationArbitrary, (spots, origin) => {
    const listDistancesM = (nearest) => nearest.map((spot) => getDistanceM(origin, spot));
    const sortedDistancesM = listDistancesM(spots).sort((firstM, secondM) => firstM - secondM);

    expect(listDistancesM(findNearestSpots(spots, origin, 3))).toEqual(
      sortedDistancesM.slice(0, 3),
    );
  });

  fc.assert(property, { seed: 1 });
});
