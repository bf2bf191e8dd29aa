import type { Side } from './face-light';
import type { FaceProblem } from './still';

/** The subject turns to the photographer's `side`, and the photographer moves along. */
export type TurnInstruction = {
  kind: 'turn';
  side: Side;
  angleDeg: number;
  /** `search` is a turn to find out where the light comes from. */
  purpose: 'towardLight' | 'awayFromLight' | 'search';
  /** Whether the compass confirms that the light is the sun. */
  isSunlight: boolean;
  /** What was wrong with the light on the face. */
  cause: 'even' | 'ratioTooLow' | 'ratioTooHigh';
};

export type LightProblem =
  'tooDark' | 'night' | 'overheadSun' | 'hardLight' | 'flatLight' | 'sunDown' | 'sunTooHigh';

export type Instruction =
  | TurnInstruction
  /** The photographer circles the subject, guided by `planBacklightWalk`. */
  | { kind: 'walk'; subjectDistanceM: number }
  /** The same walk without a compass. `side` is null when the face does not reveal it. */
  | { kind: 'alignWithShadow'; side: Side | null }
  | { kind: FaceProblem | LightProblem | 'takeShot' };
