import type { ForecastHour } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';
import {
  MAX_DRAMATIC_RATIO,
  MAX_SOFT_RATIO,
  MIN_DRAMATIC_RATIO,
  type Instruction,
  type PortraitLook,
} from '@golden-hour/domain/portrait';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { ExposureRow } from './exposure-row';
import { getInstructionText } from './instruction-text';
import { InstructionView } from './instruction-view';
import { NextSuitableTime } from './next-suitable-time';
import type { CoachResult } from './use-coach';
import { WalkGuide } from './walk-guide';

const TARGET_TEXTS: Record<PortraitLook, string | null> = {
  soft: `aim for ${MAX_SOFT_RATIO} : 1`,
  dramatic: `aim for ${MIN_DRAMATIC_RATIO}–${MAX_DRAMATIC_RATIO} : 1`,
  backlight: null,
};

const KINDS_WITH_NEXT_TIME: Instruction['kind'][] = [
  'night',
  'overheadSun',
  'flatLight',
  'sunDown',
  'sunTooHigh',
];

function formatRatioLine(
  { reading, instruction }: CoachResult,
  look: PortraitLook,
): string | undefined {
  const { subject } = reading.measurement;
  if (subject.status !== 'found') return undefined;
  const ratioText = `Light on the face ${subject.light.lightingRatio} : 1`;
  const targetText = instruction.kind === 'turn' ? TARGET_TEXTS[look] : null;
  return targetText === null ? ratioText : `${ratioText} · ${targetText}`;
}

type AdviceViewProps = {
  result: CoachResult;
  look: PortraitLook;
  location: GeoLocation;
  timeZone: string;
  forecastHours: ForecastHour[];
};

export function AdviceView({ result, ...query }: AdviceViewProps): ReactElement {
  const { haptics } = useServices();
  const { instruction, exposure, reading } = result;
  const isLookReached = instruction.kind === 'takeShot';
  useEffect(() => {
    if (isLookReached) haptics.playSuccess();
  }, [haptics, isLookReached, reading]);

  // The walk changes the light on the face, so the exposure waits for the next measurement.
  if (instruction.kind === 'walk')
    return <WalkGuide location={query.location} subjectDistanceM={instruction.subjectDistanceM} />;
  return (
    <>
      <InstructionView
        // A repeated instruction is announced again.
        key={reading.timeMs}
        {...getInstructionText(instruction, query.look)}
        overline={formatRatioLine(result, query.look)}
        color={isLookReached ? 'go' : 'text'}
      />
      {KINDS_WITH_NEXT_TIME.includes(instruction.kind) ? (
        <NextSuitableTime {...query} nowMs={reading.timeMs} />
      ) : (
        exposure && <ExposureRow exposure={exposure} />
      )}
    </>
  );
}
