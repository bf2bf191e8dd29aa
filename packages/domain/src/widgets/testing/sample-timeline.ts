import { DEFAULT_TREATMENTS } from '@golden-hour/api-contract';
import { applyOwnedPlans, createTrialEntitlement } from '../../entitlement';
import { CABO_DA_ROCA } from '../../testing/locations';
import { buildWidgetTimeline } from '../build-timeline';

/** 18:51 at Cabo da Roca. Golden hour is 19:33 – 20:25, and the sun sets at 20:09. */
export const SAMPLE_NOW = '2027-04-09T17:51:00Z';

/** The timeline of a paying user without a forecast, unless `input` says otherwise. */
export function buildSampleTimeline({ now = SAMPLE_NOW, location = CABO_DA_ROCA, ...input } = {}) {
  const nowMs = Date.parse(now);
  return buildWidgetTimeline({
    location,
    nowMs,
    entitlement: applyOwnedPlans(createTrialEntitlement(0), ['lifetime'], nowMs),
    hours: [],
    weights: DEFAULT_TREATMENTS.verdictWeights,
    units: 'metric',
    deviceTimeZone: location.timeZone,
    uses24HourClock: true,
    ...input,
  });
}
