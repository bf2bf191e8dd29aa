import { formatTimeZone } from '@golden-hour/domain/time';
import { useDeviceTimeZone } from './use-clock';
import { useSelectedLocation } from './use-selected-location';

/** Names the zone of a row's times, unless it is that of both the device and the planning header. */
export function useRowTimeZoneText(timeZone: string, timeMs: number): string | null {
  const impliedTimeZones = [useDeviceTimeZone(), useSelectedLocation().timeZone];
  const isImplied = impliedTimeZones.every((impliedTimeZone) => impliedTimeZone === timeZone);
  return isImplied ? null : formatTimeZone(timeZone, timeMs);
}
