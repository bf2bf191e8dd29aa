import type { Units } from '../units';
import type { Conditions } from './penalty-rule';

const MM_PER_INCH = 25.4;
const KPH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.236_94;

/** "0.4 mm" or "0.016 in" */
function formatPrecipAmount(precipMm: number, units: Units): string {
  if (units === 'metric') return `${precipMm.toFixed(1)} mm`;
  return `${Number((precipMm / MM_PER_INCH).toFixed(3))} in`;
}

/** "Rain 0.4 mm/h" or "Snow 0.4 mm/h" */
export function formatPrecipRate({ precipMmPerHour, tempC, units }: Conditions): string {
  return `${tempC <= 0 ? 'Snow' : 'Rain'} ${formatPrecipAmount(precipMmPerHour, units)}/h`;
}

/** "Wind 40 km/h" or "Wind 25 mph" */
export function formatWind({ windSpeedMps, units }: Conditions): string {
  const speedMps = windSpeedMps ?? 0;
  return units === 'metric'
    ? `Wind ${Math.round(speedMps * KPH_PER_MPS)} km/h`
    : `Wind ${Math.round(speedMps * MPH_PER_MPS)} mph`;
}

/** "Sun 42° high" or "Sun 9° below the horizon" */
export function formatSunAltitude({ sunAltitudeDeg }: Conditions): string {
  const angleDeg = Math.round(Math.abs(sunAltitudeDeg));
  return `Sun ${angleDeg}° ${sunAltitudeDeg < 0 ? 'below the horizon' : 'high'}`;
}
