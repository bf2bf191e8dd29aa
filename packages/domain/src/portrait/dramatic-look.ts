import { clampValue } from '../geo';
import { getOppositeSide } from './face-light';
import type { Instruction, TurnInstruction } from './instruction';
import { MAX_DRAMATIC_RATIO, MAX_SOFT_RATIO, MIN_DRAMATIC_RATIO } from './looks';
import {
  createTurn,
  getSunlightAngleDeg,
  getSunSide,
  LARGE_TURN_DEG,
  MAX_TURN_COUNT,
  SMALL_TURN_DEG,
  type TurnInput,
} from './turns';

// The lighting ratio is 1 under frontal light, peaks with the light about 65° to one side, and is 1
// again from about 125°. A ratio alone therefore does not say which way to turn.
const PEAK_RATIO_ANGLE_DEG = 65;
const SIDE_LIGHT_ANGLES = { minDeg: 60, maxDeg: 90 };
const MAX_COMPASS_ERROR_DEG = 20;

/** Under the hardest sun, the target is narrower than `SMALL_TURN_DEG`. */
const FINE_TURN_DEG = 10;
const MAX_NEARLY_DRAMATIC_RATIO = 9;
const SEARCH_TURN_DEG = 60;
/** Three search turns cover more than the arc in which the light is behind the subject. */
const MAX_SEARCH_TURN_COUNT = 3;

function turnSunToSide(sunAngleDeg: number): Instruction {
  const { minDeg, maxDeg } = SIDE_LIGHT_ANGLES;
  const excessDeg = Math.abs(sunAngleDeg) - clampValue(Math.abs(sunAngleDeg), minDeg, maxDeg);
  const angleDeg = Math.round(Math.abs(excessDeg) / SMALL_TURN_DEG) * SMALL_TURN_DEG;
  // The sun is at the side already, and yet the face is evenly lit.
  if (angleDeg === 0) return { kind: 'flatLight' };

  const sunSide = getSunSide(sunAngleDeg);
  const turn = { kind: 'turn', angleDeg, cause: 'even', isSunlight: true } as const;
  return excessDeg > 0
    ? { ...turn, side: sunSide, purpose: 'towardLight' }
    : { ...turn, side: getOppositeSide(sunSide), purpose: 'awayFromLight' };
}

/** An evenly lit face has the light in front of it, behind it or nowhere. */
function searchSideLight({ sunAngleDeg, previousTurns }: TurnInput): Instruction {
  if (sunAngleDeg !== null) return turnSunToSide(sunAngleDeg);

  const searchCount = previousTurns.filter(({ purpose }) => purpose === 'search').length;
  if (searchCount >= MAX_SEARCH_TURN_COUNT) return { kind: 'flatLight' };
  return {
    kind: 'turn',
    side: previousTurns.at(-1)?.side ?? 'left',
    angleDeg: SEARCH_TURN_DEG,
    purpose: 'search',
    cause: 'even',
    isSunlight: false,
  };
}

/** The compass decides where its error cannot matter, and the pixels decide elsewhere. */
function isLightBeforePeak(input: TurnInput): boolean {
  const offsetDeg = (getSunlightAngleDeg(input) ?? PEAK_RATIO_ANGLE_DEG) - PEAK_RATIO_ANGLE_DEG;
  if (Math.abs(offsetDeg) > MAX_COMPASS_ERROR_DEG) return offsetDeg < 0;
  return input.light.direction === 'front';
}

/** Two reversals enclose the peak, which is too low unless a ratio was once too high. */
function isPeakBelowTarget(turns: readonly TurnInstruction[]): boolean {
  if (turns.some(({ cause }) => cause === 'ratioTooHigh')) return false;
  const sides = turns.filter(({ cause }) => cause === 'ratioTooLow').map(({ side }) => side);
  return sides.slice(1).filter((side, index) => side !== sides[index]).length >= 2;
}

function raiseRatio(input: TurnInput): Instruction {
  const turn = createTurn(input, {
    purpose: isLightBeforePeak(input) ? 'awayFromLight' : 'towardLight',
    cause: 'ratioTooLow',
    angleDeg: input.light.lightingRatio <= MAX_SOFT_RATIO ? LARGE_TURN_DEG : SMALL_TURN_DEG,
  });
  return isPeakBelowTarget([...input.previousTurns, turn]) ? { kind: 'flatLight' } : turn;
}

/** Beyond the peak the ratio falls slowly, so the target is wider there than before the peak. */
function lowerRatio(input: TurnInput): Instruction {
  const isNearlyDramatic = input.light.lightingRatio <= MAX_NEARLY_DRAMATIC_RATIO;
  const descendingTurnDeg = isNearlyDramatic ? FINE_TURN_DEG : SMALL_TURN_DEG;
  const angleDeg = isLightBeforePeak(input) ? LARGE_TURN_DEG : descendingTurnDeg;
  return createTurn(input, { purpose: 'awayFromLight', cause: 'ratioTooHigh', angleDeg });
}

export function chooseDramaticInstruction(input: TurnInput): Instruction {
  const { lightingRatio, direction } = input.light;
  const isTooHigh = lightingRatio > MAX_DRAMATIC_RATIO;
  if (lightingRatio >= MIN_DRAMATIC_RATIO && !isTooHigh) return { kind: 'takeShot' };
  if (input.previousTurns.length >= MAX_TURN_COUNT)
    return { kind: isTooHigh ? 'hardLight' : 'flatLight' };

  if (isTooHigh) return lowerRatio(input);
  return direction === 'even' ? searchSideLight(input) : raiseRatio(input);
}
