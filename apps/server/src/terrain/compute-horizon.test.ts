import { sampleTile } from '@golden-hour/dev-server/fakes/sample-terrain';
import { computeHorizon } from './compute-horizon';

const METRES_PER_DEGREE = 111_319.5;
const ORIGIN = { lat: 45, lon: 7 };

const createLoader = (terrain) => async (tileId) => sampleTile(tileId, terrain);
const createLevelLoader = (elevationM) => async () => new Float32Array(256 * 256).fill(elevationM);
const listAltitudes = ({ points }) => [...new Set(points.map((point) => point.altitudeDeg))];

/** A cone with a slope of 1 in 5, on a plain at sea level. */
function createCone(apex, heightM) {
  const cosLat = Math.cos((apex.lat * Math.PI) / 180);
  return ({ lat, lon }) => {
    const distanceDeg = Math.sqrt((lat - apex.lat) ** 2 + ((lon - apex.lon) * cosLat) ** 2);
    return Math.max(0, heightM - (distanceDeg * METRES_PER_DEGREE) / 5);
  };
}

// Each angle is atan((heightM − 1.7 − 0.87 × distanceM² / 12,742,000) / distanceM).
it.each([
  ['1.9 km north', ORIGIN, { lat: 45.017_068, lon: 7 }, 300, 0, 8.915],
  ['5 km east', ORIGIN, { lat: 44.999_982, lon: 7.063_52 }, 800, 90, 9.052],
  ['20 km south', ORIGIN, { lat: 44.820_337, lon: 7 }, 2000, 180, 5.628],
  ['90 km west', ORIGIN, { lat: 44.994_296, lon: 5.856_709 }, 4000, 270, 2.192],
  ['20 km south of 78° N', { lat: 78, lon: 15 }, { lat: 77.820_337, lon: 15 }, 2000, 180, 5.628],
  [
    '20 km east, across 180°',
    { lat: 0, lon: 179.9 },
    { lat: 0, lon: -179.920_337 },
    2000,
    90,
    5.628,
  ],
])(
  'gives the angle of a cone %s within 0.05°',
  async (_case, location, apex, heightM, azimuthDeg, expectedDeg) => {
    const { points } = await computeHorizon(createLoader(createCone(apex, heightM)), location);

    expect(Math.abs(points[azimuthDeg].altitudeDeg - expectedDeg)).toBeLessThan(0.05);
  },
);

it('interpolates the ground elevation', async () => {
  const getSlopeElevationM = ({ lat, lon }) => 500 + 20_000 * (lat - 45) + 10_000 * (lon - 7);

  expect((await computeHorizon(createLoader(getSlopeElevationM), ORIGIN)).elevationM).toBe(500);
});

// The dip of the sea horizon is 1.8′ × √(eye height in metres).
it.each([
  [100, -0.3],
  [3000, -1.64],
])('ignores the sea floor around an island %d m high', async (heightM, expectedDeg) => {
  const getIslandElevationM = ({ lat, lon }) =>
    Math.abs(lat - 45) + Math.abs(lon - 7) < 0.0005 ? heightM : -3000;

  const horizon = await computeHorizon(createLoader(getIslandElevationM), ORIGIN);

  expect(listAltitudes(horizon)).toEqual([expectedDeg]);
});

it('puts an observer at sea on the surface', async () => {
  expect((await computeHorizon(createLevelLoader(-3000), ORIGIN)).elevationM).toBe(0);
});

it('keeps land below sea level down to waterLevelM', async () => {
  expect((await computeHorizon(createLevelLoader(-80), ORIGIN, -86)).elevationM).toBe(-80);
});

it('rejects when only the distant tiles are missing', async () => {
  const loadTile = (tileId) =>
    tileId.startsWith('8/') ? Promise.reject(new Error('Missing tile')) : createLevelLoader(0)();

  await expect(computeHorizon(loadTile, ORIGIN)).rejects.toThrow('Missing tile');
});

it.each([0, 59.9, 75.4, 84, -84])('loads at most 60 tiles at latitude %d', async (lat) => {
  const loadTile = jest.fn(createLevelLoader(0));

  await computeHorizon(loadTile, { lat, lon: -180 });

  expect(new Set(loadTile.mock.calls.flat()).size).toBeLessThanOrEqual(60);
});

it('yields to the event loop while it computes', async () => {
  const onImmediate = jest.fn();
  setImmediate(onImmediate);

  await computeHorizon(createLevelLoader(0), ORIGIN);

  expect(onImmediate).toHaveBeenCalled();
});
