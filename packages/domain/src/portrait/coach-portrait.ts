import type { Lens } from '../exposure';
import { isSunBehindSubject } from './backlight-walk';
import { chooseDramaticInstruction } from './dramatic-look';
import { getOppositeSide, type FaceLight } from './face-light';
import type { Instruction } from './instruction';
import {
  MAX_SOFT_RATIO,
  MIN_OVERHEAD_ALTITUDE_DEG,
  SUITABLE_SUN_ALTITUDES,
  type PortraitLook,
} from './looks';
import type { MeasuredSubject, StillMeasurement } from './measure-still';
import { suggestExposure, type PortraitExposure } from './portrait-exposure';
import { getSunAngleDeg, type PortraitScene } from './portrait-scene';
import { chooseSoftInstruction } from './soft-look';

export type CoachInput = PortraitScene & {
  look: PortraitLook;
  lens: Lens;
  /** The `history` of the previous advice for this look. It is empty at first. */
  history: readonly Instruction[];
};

export type PortraitAdvice = {
  instruction: Instruction;
  /** Null without a metered face, or in too little light. */
  exposure: PortraitExposure | null;
  /** The instructions of the attempt so far, for the next call. */
  history: readonly Instruction[];
};

/** A still stays this dark only when the phone's own exposure is at its limit. */
const MAX_BLACK_FRAME_LUMINANCE = 0.005;

/** Two stops below the "sunny 16" rule. */
const MAX_SHADE_EXPOSURE_VALUE = 13;

/** After these, the subject or the light changes, so earlier turns say nothing about it. */
const FINAL_KINDS: Instruction['kind'][] = ['takeShot', 'flatLight', 'hardLight', 'overheadSun'];

function isBlackFrame({ subject, background }: StillMeasurement): boolean {
  if (subject.status !== 'noFace' || !background) return false;
  return background.luminance <= MAX_BLACK_FRAME_LUMINANCE;
}

function hasInstructed({ history }: CoachInput, kind: Instruction['kind']): boolean {
  return history.some((instruction) => instruction.kind === kind);
}

function isInOverheadSun(input: CoachInput, light: FaceLight): boolean {
  if (input.sun.altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG) return false;
  // Hair can hide the forehead, so at first a high ratio counts too.
  if (!hasInstructed(input, 'overheadSun'))
    return light.isLitFromAbove || light.lightingRatio > MAX_SOFT_RATIO;
  // The open sky lights a forehead in the shade as well.
  const isInShade = (input.measurement.exposureValue ?? Infinity) <= MAX_SHADE_EXPOSURE_VALUE;
  return light.isLitFromAbove && !isInShade;
}

function chooseBacklightInstruction(
  input: CoachInput,
  { light, distanceM }: MeasuredSubject,
): Instruction {
  const { headingDeg, sun, isOvercast, measurement } = input;
  if (headingDeg === null) {
    if (light.lightingRatio > MAX_SOFT_RATIO)
      return { kind: 'alignWithShadow', side: getOppositeSide(light.brightSide) };
    // Frontal light is as even as backlight, so only the shadow tells them apart.
    if (!hasInstructed(input, 'alignWithShadow')) return { kind: 'alignWithShadow', side: null };
  } else if (!isSunBehindSubject(headingDeg, sun.azimuthDeg)) {
    return { kind: 'walk', subjectDistanceM: distanceM };
  }
  const isSunHidden = isOvercast && !measurement.background?.hasGlare;
  return { kind: isSunHidden ? 'flatLight' : 'takeShot' };
}

function choosePoseInstruction(input: CoachInput, subject: MeasuredSubject): Instruction {
  const { look, sun, history } = input;
  const { light, yawDeg } = subject;
  if (look === 'backlight') return chooseBacklightInstruction(input, subject);
  if (isInOverheadSun(input, light)) return { kind: 'overheadSun' };

  const previousTurns = history.filter((instruction) => instruction.kind === 'turn');
  const turnInput = { light, sunAngleDeg: getSunAngleDeg(input, yawDeg), previousTurns };
  if (look === 'soft') return chooseSoftInstruction(turnInput);

  const canSunLightSide = sun.altitudeDeg >= 0 && sun.altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG;
  if (light.direction === 'even' && !canSunLightSide) return { kind: 'flatLight' };
  return chooseDramaticInstruction(turnInput);
}

function chooseInstruction(input: CoachInput, canHandHold: boolean): Instruction {
  const { look, sun, measurement } = input;
  if (look === 'backlight') {
    const { minDeg, maxDeg } = SUITABLE_SUN_ALTITUDES.backlight;
    if (sun.altitudeDeg < minDeg) return { kind: 'sunDown' };
    if (sun.altitudeDeg > maxDeg) return { kind: 'sunTooHigh' };
  }
  // Darkness comes before a missing face, because it is the cause.
  if (!canHandHold || isBlackFrame(measurement))
    return { kind: sun.altitudeDeg < 0 ? 'night' : 'tooDark' };

  const { subject } = measurement;
  if (subject.status !== 'found') return { kind: subject.status };
  return choosePoseInstruction(input, subject);
}

/** Turns one measurement and the sun's position into one instruction and an exposure. */
export function coachPortrait(input: CoachInput): PortraitAdvice {
  const exposure = suggestExposure(input, input.look, input.lens);
  const instruction = chooseInstruction(input, exposure !== null);
  const isFinal = FINAL_KINDS.includes(instruction.kind);
  const keptHistory = input.history.filter(({ kind }) => !(isFinal && kind === 'turn'));
  return {
    instruction,
    exposure: input.measurement.subject.status === 'found' ? exposure : null,
    history: [...keptHistory, instruction],
  };
}
