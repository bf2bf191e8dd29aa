import { KM_PER_AU, MakeTime, SiderealTime } from 'astronomy-engine';
import { RADIANS_PER_DEGREE } from '../geo';
import { getEarthRotationRad } from './earth-rotation';
import { SKY_OBJECT_MODELS, type SkyObject } from './sky-objects';

/**
 * A geocentric position in km. `z` points to the celestial pole, and `x` to the origin of the
 * Earth rotation angle, so that an hour angle needs no sidereal time.
 */
export type GeocentricVector = { x: number; y: number; z: number };

export type Ephemeris = (timeMs: number) => GeocentricVector;

function computeExactVector(object: SkyObject, timeMs: number): GeocentricVector {
  const time = MakeTime(new Date(timeMs));
  const { x, y, z } = SKY_OBJECT_MODELS[object].computeVector(time);
  const originRad = SiderealTime(time) * 15 * RADIANS_PER_DEGREE - getEarthRotationRad(timeMs);
  const cosOrigin = Math.cos(originRad);
  const sinOrigin = Math.sin(originRad);
  return {
    x: (x * cosOrigin + y * sinOrigin) * KM_PER_AU,
    y: (y * cosOrigin - x * sinOrigin) * KM_PER_AU,
    z: z * KM_PER_AU,
  };
}

/** Returns Newton's divided differences of `nodes` at 0, 1, 2, …, highest order first. */
function computeCoefficients(nodes: readonly GeocentricVector[]): GeocentricVector[] {
  const differences = nodes.map(({ x, y, z }) => ({ x, y, z })).reverse();
  for (let order = 1; order < nodes.length; order += 1) {
    for (let index = 0; index < nodes.length - order; index += 1) {
      const later = differences[index];
      const earlier = differences[index + 1];
      if (!later || !earlier) break;
      later.x = (later.x - earlier.x) / order;
      later.y = (later.y - earlier.y) / order;
      later.z = (later.z - earlier.z) / order;
    }
  }
  return differences;
}

/** Evaluates the Newton polynomial by Horner's rule, `nodeOffset` spacings after its first node. */
function evaluatePolynomial(
  coefficients: readonly GeocentricVector[],
  nodeOffset: number,
): GeocentricVector {
  let x = 0;
  let y = 0;
  let z = 0;
  let factor = nodeOffset - (coefficients.length - 1);
  for (const coefficient of coefficients) {
    x = x * factor + coefficient.x;
    y = y * factor + coefficient.y;
    z = z * factor + coefficient.z;
    factor += 1;
  }
  return { x, y, z };
}

function memoizeByIndex<Value>(computeValue: (index: number) => Value): (index: number) => Value {
  const values = new Map<number, Value>();
  return (index) => {
    const cachedValue = values.get(index);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(index);
    values.set(index, value);
    return value;
  };
}

function createEphemeris(object: SkyObject): Ephemeris {
  const { nodeSpacingMs, nodeCount } = SKY_OBJECT_MODELS[object];
  const getNode = memoizeByIndex((index) => computeExactVector(object, index * nodeSpacingMs));
  const getCoefficients = memoizeByIndex((firstIndex) =>
    computeCoefficients(
      Array.from({ length: nodeCount }, (_, offset) => getNode(firstIndex + offset)),
    ),
  );
  const earlierNodeCount = nodeCount / 2 - 1;

  // Successive calls nearly always fall between the same two nodes.
  let nodeIndex = Infinity;
  let coefficients: GeocentricVector[] = [];
  return (timeMs) => {
    const fractionalIndex = timeMs / nodeSpacingMs;
    if (fractionalIndex < nodeIndex || fractionalIndex >= nodeIndex + 1) {
      nodeIndex = Math.floor(fractionalIndex);
      coefficients = getCoefficients(nodeIndex - earlierNodeCount);
    }
    return evaluatePolynomial(coefficients, fractionalIndex - nodeIndex + earlierNodeCount);
  };
}

const ephemerides = new Map<SkyObject, Ephemeris>();

/**
 * Returns the position of `object` as a function of time. astronomy-engine is too slow for
 * searches without a JIT, so it runs only at fixed nodes, which are cached and interpolated.
 * The interpolation error is below 0.003°.
 */
export function getEphemeris(object: SkyObject): Ephemeris {
  const ephemeris = ephemerides.get(object) ?? createEphemeris(object);
  ephemerides.set(object, ephemeris);
  return ephemeris;
}

/** Discards the cached nodes, so that a benchmark can measure the first search after launch. */
export function clearEphemerisCache(): void {
  ephemerides.clear();
}
