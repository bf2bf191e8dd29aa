import type { Instruction } from './instruction';
import { MAX_SOFT_RATIO } from './looks';
import {
  createTurn,
  LARGE_TURN_DEG,
  MAX_TURN_COUNT,
  SMALL_TURN_DEG,
  type TurnInput,
} from './turns';

/** Up to this ratio, one small turn reaches soft light. */
const MAX_NEARLY_SOFT_RATIO = 2.5;

/** Turning toward the bright side ends in frontal light, which is even, from any angle. */
export function chooseSoftInstruction(input: TurnInput): Instruction {
  const { lightingRatio, direction } = input.light;
  if (lightingRatio <= MAX_SOFT_RATIO) return { kind: 'takeShot' };
  if (input.previousTurns.length >= MAX_TURN_COUNT) return { kind: 'hardLight' };

  const isNearlySoft = lightingRatio <= MAX_NEARLY_SOFT_RATIO && direction === 'front';
  const angleDeg = isNearlySoft ? SMALL_TURN_DEG : LARGE_TURN_DEG;
  return createTurn(input, { purpose: 'towardLight', cause: 'ratioTooHigh', angleDeg });
}
