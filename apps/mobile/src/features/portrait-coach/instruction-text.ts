import {
  SMALL_TURN_DEG,
  type FaceProblem,
  type Instruction,
  type LightProblem,
  type PortraitLook,
  type Side,
  type TurnInstruction,
} from '@golden-hour/domain/portrait';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../ui/icon';

export type InstructionText = { glyph: Glyph; title: string; detail: string };

const SIDE_GLYPHS: Record<Side, Glyph> = { left: ArrowLeft, right: ArrowRight };

const PROBLEM_TEXTS: Record<FaceProblem | LightProblem, InstructionText> = {
  noFace: {
    glyph: ScanFace,
    title: 'Get their face in the frame',
    detail: 'No face was found. Move closer, and ask them to look at you.',
  },
  severalFaces: {
    glyph: Users,
    title: 'Frame one person',
    detail: 'There are several faces. Move in on the one that matters most.',
  },
  faceTooSmall: {
    glyph: ScanFace,
    title: 'Step closer',
    detail: 'The face is too small to measure from here.',
  },
  faceCropped: {
    glyph: ScanFace,
    title: 'Get the whole face in the frame',
    detail: 'Part of it is cut off at the edge.',
  },
  faceTurned: {
    glyph: ScanFace,
    title: 'Step round to face them',
    detail: 'Both cheeks must be in view to compare them.',
  },
  tooDark: {
    glyph: Moon,
    title: 'Move them into more light',
    detail: 'It is too dark here to hand-hold your lens.',
  },
  night: {
    glyph: Moon,
    title: 'Move them close to a lamp',
    detail: 'The sun is down, and it is too dark to hand-hold your lens.',
  },
  overheadSun: {
    glyph: TreeDeciduous,
    title: 'Move them into the shade',
    detail: 'The overhead sun puts their eyes in shadow. Try a doorway or a tree.',
  },
  hardLight: {
    glyph: TreeDeciduous,
    title: 'Move them to the edge of the shade',
    detail: 'The light here is too hard for this look.',
  },
  flatLight: {
    glyph: Cloud,
    title: 'The light is too flat for this look',
    detail: 'It needs low, direct sun. Try Soft for now.',
  },
  sunDown: {
    glyph: Sunset,
    title: 'The sun is down',
    detail: 'Backlight needs a low sun behind them.',
  },
  sunTooHigh: {
    glyph: Sun,
    title: 'The sun is too high for backlight',
    detail: 'It would light the top of the head, not its outline.',
  },
};

const SHOT_DETAILS: Record<PortraitLook, string> = {
  soft: 'Soft, even light. Focus on the nearer eye.',
  dramatic: 'One cheek is lit and one is in shadow. Focus on the lit eye.',
  backlight: 'The sun is behind them. Look at the screen, never at the sun.',
};

function formatTurnTitle({ side, angleDeg, purpose, isSunlight }: TurnInstruction): string {
  const action = angleDeg <= SMALL_TURN_DEG ? 'Turn them a little' : 'Turn them';
  const source = isSunlight ? 'sun' : 'light';
  switch (purpose) {
    case 'towardLight':
      return `${action} toward the ${source}, on your ${side}`;
    case 'awayFromLight':
      return `${action} to your ${side}, away from the ${source}`;
    case 'search':
      return `${action} to your ${side} to find side light`;
  }
}

/** A walk has no fixed text: `WalkGuide` follows the compass. */
export function getInstructionText(
  instruction: Exclude<Instruction, { kind: 'walk' }>,
  look: PortraitLook,
): InstructionText {
  switch (instruction.kind) {
    case 'turn':
      return {
        glyph: SIDE_GLYPHS[instruction.side],
        title: formatTurnTitle(instruction),
        detail: `About ${Math.round(instruction.angleDeg)}°. Step ${instruction.side} with them as they turn.`,
      };

    case 'alignWithShadow':
      return {
        glyph: instruction.side ? SIDE_GLYPHS[instruction.side] : Footprints,
        title: instruction.side
          ? `Walk to your ${instruction.side}, around them`
          : 'Walk around them',
        detail: 'Stop when their shadow points at your feet, and ask them to face you.',
      };
    case 'takeShot':
      return { glyph: CircleCheck, title: 'Take the shot', detail: SHOT_DETAILS[look] };
    default:
      return PROBLEM_TEXTS[instruction.kind];
  }
}
