import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TerrainHorizon } from '@golden-hour/api-contract';
import { RADIANS_PER_DEGREE, type GeoLocation } from '@golden-hour/domain/geo';
import {
  computeSeaHorizonSlope,
  computeSightSlope,
  EYE_HEIGHT_M,
} from '@golden-hour/domain/horizon';
import { loadElevationGrid, sampleElevationM, type ElevationGrid } from './elevation-grid';
import { adjustZoom, AZIMUTHS_DEG, FINEST_ZOOM, listRings, type Ray, type Ring } from './rings';
import type { TileLoader } from './tile-cache';
import { projectLocation } from './web-mercator';

/** With one sample, a ray could step over the highest pixel of a crest. */
const SAMPLES_PER_PIXEL = 2;
/** About a millisecond of work, after which other requests get their turn. */
const RAYS_PER_BATCH = 60;

/** A distance at which every ray of a ring is sampled. `fraction` is its position on the ray. */
type Step = { fraction: number; distanceM: number; seaLevelSlope: number };

async function loadRing(loadTile: TileLoader, ring: Ring): Promise<Ring & { grid: ElevationGrid }> {
  const outerPixels = ring.rays.map(({ end }) => end);
  return { ...ring, grid: await loadElevationGrid(loadTile, ring.zoom, outerPixels) };
}

async function loadGroundElevationM(
  loadTile: TileLoader,
  location: GeoLocation,
  waterLevelM: number,
): Promise<number> {
  const zoom = adjustZoom(FINEST_ZOOM, location.lat);
  const pixel = projectLocation(location, zoom);
  return sampleElevationM(await loadElevationGrid(loadTile, zoom, [pixel]), pixel, waterLevelM);
}

function listSteps({ innerRadiusM, outerRadiusM, rays }: Ring, eyeElevationM: number): Step[] {
  const lengthsPx = rays.map(({ start, end }) => Math.hypot(end.x - start.x, end.y - start.y));
  const lastIndex = Math.ceil(SAMPLES_PER_PIXEL * Math.max(...lengthsPx));
  return Array.from({ length: lastIndex + 1 }, (_, index) => {
    const fraction = index / lastIndex;
    const distanceM = innerRadiusM + (outerRadiusM - innerRadiusM) * fraction;
    return { fraction, distanceM, seaLevelSlope: computeSightSlope(-eyeElevationM, distanceM) };
  });
}

/** Returns the slope of the steepest line of sight to the terrain under a ray. */
function traceRay(
  grid: ElevationGrid,
  { start, end }: Ray,
  steps: Step[],
  waterLevelM: number,
): number {
  let maxSlope = -Infinity;
  for (const { fraction, distanceM, seaLevelSlope } of steps) {
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    const elevationM = sampleElevationM(grid, { x, y }, waterLevelM);
    maxSlope = Math.max(maxSlope, seaLevelSlope + elevationM / distanceM);
  }
  return maxSlope;
}

/** Returns the skyline from eye height at `location`. See docs/calculations/terrain.md. */
export async function computeHorizon(
  loadTile: TileLoader,
  location: GeoLocation,
  waterLevelM = 0,
): Promise<Omit<TerrainHorizon, 'attribution'>> {
  const [elevationM, rings] = await Promise.all([
    loadGroundElevationM(loadTile, location, waterLevelM),
    Promise.all(listRings(location).map((ring) => loadRing(loadTile, ring))),
  ]);
  const eyeElevationM = elevationM + EYE_HEIGHT_M;

  // From above 680 m, the sea horizon is beyond the last ring.
  const slopes = AZIMUTHS_DEG.map(() => computeSeaHorizonSlope(eyeElevationM - waterLevelM));
  for (const ring of rings) {
    const steps = listSteps(ring, eyeElevationM);
    for (const [index, ray] of ring.rays.entries()) {
      if (index % RAYS_PER_BATCH === 0) await yieldToEventLoop();
      const slope = traceRay(ring.grid, ray, steps, waterLevelM);
      slopes[index] = Math.max(slopes[index] ?? slope, slope);
    }
  }

  const points = slopes.map((slope, azimuthDeg) => ({
    azimuthDeg,
    altitudeDeg: Number((Math.atan(slope) / RADIANS_PER_DEGREE).toFixed(2)),
  }));
  return { elevationM: Number(elevationM.toFixed(1)), points };
}
