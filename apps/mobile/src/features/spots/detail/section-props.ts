import type { PlanningLocation } from '../../../store/planning-location';
import type { Spot } from '../../../store/schema';

/** `location` is `spot` with its horizon. */
export type SpotSectionProps = { spot: Spot; location: PlanningLocation };
