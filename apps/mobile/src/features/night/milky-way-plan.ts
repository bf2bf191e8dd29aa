import type { ShootPlan } from '@golden-hour/domain/shoot-plan';
import type { Interval } from '@golden-hour/domain/time';
import type { PlanningLocation } from '../../store/planning-location';
import { formatCorePath } from './milky-way-summary';

export function createMilkyWayPlan(location: PlanningLocation, window: Interval): ShootPlan {
  return {
    title: 'Milky Way',
    location,
    timeMs: window.startMs,
    interval: window,
    directionText: formatCorePath(location, window).join('. '),
  };
}
