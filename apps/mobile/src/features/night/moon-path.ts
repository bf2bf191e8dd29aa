import type { MoonIllumination } from '@golden-hour/domain/astronomy';

export const DISC_RADIUS = 50;

type LitSide = 'left' | 'right';

/** A waxing moon is lit on the right in the northern hemisphere, and on the left in the southern. */
export function getLitSide({ isWaxing }: MoonIllumination, lat: number): LitSide {
  const isNorthern = lat >= 0;
  return isWaxing === isNorthern ? 'right' : 'left';
}

/** Returns an SVG path down the lit limb and back up the terminator, which is half an ellipse. */
export function buildLitPath(illuminatedFraction: number, litSide: LitSide): string {
  const terminatorRadius = (DISC_RADIUS * Math.abs(2 * illuminatedFraction - 1)).toFixed(1);
  const limbSweep = litSide === 'right' ? 1 : 0;
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep;
  return [
    `M 0 ${-DISC_RADIUS}`,
    `A ${DISC_RADIUS} ${DISC_RADIUS} 0 0 ${limbSweep} 0 ${DISC_RADIUS}`,
    `A ${terminatorRadius} ${DISC_RADIUS} 0 0 ${terminatorSweep} 0 ${-DISC_RADIUS}`,
  ].join(' ');
}
