import { getOppositeSide, type FaceLight, type Side } from './face-light';
import type { TurnInstruction } from './instruction';

export type TurnInput = {
  light: FaceLight;
  /** See `getSunAngleDeg`. */
  sunAngleDeg: number | null;
  previousTurns: readonly TurnInstruction[];
};

export const SMALL_TURN_DEG = 15;
export const LARGE_TURN_DEG = 30;
/** After this many turns, the look counts as unattainable in the present light. */
export const MAX_TURN_COUNT = 6;
/** Nobody can follow a smaller turn. */
const MIN_TURN_DEG = 5;

export function getSunSide(sunAngleDeg: number): Side {
  return sunAngleDeg < 0 ? 'left' : 'right';
}

/** Returns the sun's unsigned angle, or null when something else lights the bright cheek. */
export function getSunlightAngleDeg({ light, sunAngleDeg }: TurnInput): number | null {
  const isSunlit = sunAngleDeg !== null && getSunSide(sunAngleDeg) === light.brightSide;
  return isSunlit ? Math.abs(sunAngleDeg) : null;
}

/** A reversal means that the last turn passed the target, so a full turn back would pass it again. */
function limitReversalDeg(angleDeg: number, side: Side, lastTurn?: TurnInstruction): number {
  if (!lastTurn || lastTurn.side === side) return angleDeg;
  return Math.min(angleDeg, Math.max(MIN_TURN_DEG, Math.round(lastTurn.angleDeg / 2)));
}

/** Creates a turn toward or away from the bright side of the face. */
export function createTurn(
  input: TurnInput,
  { purpose, cause, angleDeg }: Pick<TurnInstruction, 'purpose' | 'cause' | 'angleDeg'>,
): TurnInstruction {
  const { brightSide } = input.light;
  const side = purpose === 'towardLight' ? brightSide : getOppositeSide(brightSide);
  return {
    kind: 'turn',
    side,
    angleDeg: limitReversalDeg(angleDeg, side, input.previousTurns.at(-1)),
    purpose,
    cause,
    isSunlight: getSunlightAngleDeg(input) !== null,
  };
}
