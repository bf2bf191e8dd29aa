import { FACE_BOXES, renderStill } from '@golden-hour/dev-mobile/fakes/portrait/render-still';
import { coachPortrait, measureStill } from '..';
import { DEFAULT_LENS } from '../../exposure';

/** Small images keep thousands of simulated steps quick. */
const IMAGE_SCALE = 0.25;
const MAX_STEP_COUNT = 20;

/** A low sun in the west, on the left of a camera that points north. */
const DEFAULT_SCENE = {
  sun: { azimuthDeg: 270, altitudeDeg: 12 },
  headingDeg: 0,
  sunToSkyRatio: 6,
  skin: 'medium',
  faceBoxes: FACE_BOXES.one,
};

export function createStill(sceneFields = {}) {
  return renderStill({ ...DEFAULT_SCENE, ...sceneFields }, IMAGE_SCALE);
}

/** Renders, meters and coaches one still. `compassErrorDeg` is null without a compass. */
export function coachScene({
  look = 'soft',
  lens = DEFAULT_LENS,
  history = [],
  isOvercast = false,
  compassErrorDeg = 0,
  stillFields,
  ...sceneFields
} = {}) {
  const { sun, headingDeg } = { ...DEFAULT_SCENE, ...sceneFields };
  return coachPortrait({
    look,
    lens,
    history,
    isOvercast,
    sun,
    headingDeg: compassErrorDeg === null ? null : headingDeg + compassErrorDeg,
    measurement: measureStill({ ...createStill(sceneFields), ...stillFields }),
  });
}

/** Follows each turn, multiplied by `turnGain`, and returns the instructions up to another kind. */
export function followTurns({ turnGain = 1, headingDeg, ...options }) {
  const instructions = [];
  let history = [];
  while (instructions.length < MAX_STEP_COUNT) {
    const advice = coachScene({ ...options, headingDeg, history });
    instructions.push(advice.instruction);
    if (advice.instruction.kind !== 'turn') break;
    const { side, angleDeg } = advice.instruction;
    headingDeg += (side === 'left' ? angleDeg : -angleDeg) * turnGain;
    history = advice.history;
  }
  return instructions;
}

export function countSideChanges(steps) {
  const sides = steps.flatMap(({ side }) => side ?? []);
  return sides.slice(1).filter((side, index) => side !== sides[index]).length;
}
