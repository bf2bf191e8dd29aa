import { z } from 'zod';
import { parseDecimal, type ParseResult } from '../input';

export const MAX_FILTER_COUNT = 8;
const STOPS_RULES = { min: 0.1, max: 24, units: ['stops', 'stop', 'ev'] };

/** The strength of each filter in a stack. */
export const filterStopsSchema = z
  .array(z.number().min(STOPS_RULES.min).max(STOPS_RULES.max))
  .min(1)
  .max(MAX_FILTER_COUNT);

/** The three markings that makers print on one filter: ND1000, 3.0 and 10 stops. */
export type FilterPreset = { name: string; densityText: string; stops: number };

export const FILTER_PRESETS: readonly FilterPreset[] = [
  { name: 'ND2', densityText: '0.3', stops: 1 },
  { name: 'ND4', densityText: '0.6', stops: 2 },
  { name: 'ND8', densityText: '0.9', stops: 3 },
  { name: 'ND16', densityText: '1.2', stops: 4 },
  { name: 'ND32', densityText: '1.5', stops: 5 },
  { name: 'ND64', densityText: '1.8', stops: 6 },
  { name: 'ND400', densityText: '2.6', stops: 8.6 },
  { name: 'ND1000', densityText: '3.0', stops: 10 },
  { name: 'ND32000', densityText: '4.5', stops: 15 },
];

function roundStops(stops: number): number {
  return Math.round(stops * 10) / 10;
}

export function sumFilterStops(filterStops: readonly number[]): number {
  return roundStops(filterStops.reduce((sum, stops) => sum + stops, 0));
}

/** Returns the exposure time behind filters whose strengths are `filterStops`. */
export function computeFilteredExposureSec(
  baseExposureSec: number,
  filterStops: readonly number[],
): number {
  return baseExposureSec * 2 ** sumFilterStops(filterStops);
}

/** Parses the strength of one filter, and rounds it to a tenth of a stop. */
export function parseFilterStops(text: string): ParseResult<number> {
  const result = parseDecimal(text, STOPS_RULES);
  return result.ok ? { ok: true, value: roundStops(result.value) } : result;
}

/** "1 stop" or "6.6 stops" */
export function formatStops(stops: number): string {
  return stops === 1 ? '1 stop' : `${stops} stops`;
}

/** "10 stops" or "10 + 3 = 13 stops" */
export function formatFilterStack(filterStops: readonly number[]): string {
  const totalText = formatStops(sumFilterStops(filterStops));
  return filterStops.length > 1 ? `${filterStops.join(' + ')} = ${totalText}` : totalText;
}
