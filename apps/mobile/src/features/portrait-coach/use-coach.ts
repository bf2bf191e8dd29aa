import type { ForecastHour } from '@golden-hour/api-contract';
import { getBodyPosition } from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';
import {
  coachPortrait,
  isOvercastAt,
  measureStill,
  type CoachInput,
  type PortraitAdvice,
  type PortraitLook,
} from '@golden-hour/domain/portrait';
import { MINUTE_MS } from '@golden-hour/domain/time';
import { useMemo, useState } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import type { StillCamera } from '../../services/camera';
import { useServices } from '../../services/services';
import { lensSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';

/** Near sunset, the light changes by more than a stop in this time. */
const READING_LIFETIME_MS = 10 * MINUTE_MS;

type MeterReading = Pick<CoachInput, 'measurement' | 'headingDeg'> & { timeMs: number };

type CoachStep = {
  reading: MeterReading;
  /** The instructions before `reading`, and the look to which they belong. */
  history: CoachInput['history'];
  historyLook: PortraitLook;
};

export type CoachResult = PortraitAdvice & { reading: MeterReading };

export type Coach = {
  /** Null without a recent measurement. */
  result: CoachResult | null;
  isMeasuring: boolean;
  /** Why the last measurement failed. */
  errorMessage: string | null;
  measureLight: (headingDeg: number | null) => Promise<void>;
};

/** Keeps the last measurement. Its advice follows changes of the look, lens and location. */
export function useCoach(
  camera: StillCamera | null,
  look: PortraitLook,
  location: GeoLocation,
  forecastHours: ForecastHour[],
): Coach {
  const { clock } = useServices();
  const [lens] = useSetting(lensSetting);
  const [step, setStep] = useState<CoachStep | null>(null);
  // A capture may never settle when its camera stops, and must not block the restarted camera.
  const [busyCamera, setBusyCamera] = useState<StillCamera | null>(null);
  const isMeasuring = camera !== null && camera === busyCamera;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const nowMs = useNowMs();

  const result = useMemo(() => {
    if (!step || nowMs - step.reading.timeMs > READING_LIFETIME_MS) return null;
    const { reading, history, historyLook } = step;
    const advice = coachPortrait({
      ...reading,
      look,
      lens,
      sun: getBodyPosition('sun', location, reading.timeMs),
      isOvercast: isOvercastAt(forecastHours, reading.timeMs),
      history: historyLook === look ? history : [],
    });
    return { ...advice, reading };
  }, [step, nowMs, look, lens, location, forecastHours]);

  async function measureLight(headingDeg: number | null): Promise<void> {
    if (!camera || isMeasuring) return;
    setBusyCamera(camera);
    try {
      const measurement = measureStill(await camera.captureStill());
      const reading = { measurement, headingDeg, timeMs: clock.getNowMs() };
      setStep({ reading, history: result?.history ?? [], historyLook: look });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
    setBusyCamera(null);
  }

  return { result, isMeasuring, errorMessage, measureLight };
}
