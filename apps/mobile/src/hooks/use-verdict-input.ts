import type { Forecast } from '@golden-hour/api-contract';
import type { VerdictInput } from '@golden-hour/domain/forecast';
import { useMemo } from 'react';
import type { PlanningLocation } from '../store/planning-location';
import { treatmentsSetting, unitsSetting } from '../store/schema';
import { useSetting } from '../store/store-hooks';

/** Combines `forecast` with this installation's weights and units. Null yields no verdicts. */
export function useVerdictInput(
  location: PlanningLocation,
  forecast: Forecast | null,
): VerdictInput {
  const [{ verdictWeights: weights }] = useSetting(treatmentsSetting);
  const [units] = useSetting(unitsSetting);
  return useMemo(
    () => ({ location, hours: forecast?.hours ?? [], weights, units }),
    [location, forecast, weights, units],
  );
}
