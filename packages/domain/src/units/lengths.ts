import { z } from 'zod';
import { parseDecimal, type ParseResult } from '../input';
import { formatInteger } from './counts';

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export type LengthRange = { minM: number; maxM: number };

// The international foot and mile of 1959.
const SHORT_UNITS = {
  metric: { symbol: 'm', sizeM: 1, names: ['metres', 'meters', 'metre', 'meter', 'm'] },
  imperial: { symbol: 'ft', sizeM: 0.3048, names: ['feet', 'foot', 'ft', "'"] },
};
const LONG_UNITS = {
  metric: { symbol: 'km', sizeM: 1000 },
  imperial: { symbol: 'mi', sizeM: 1609.344 },
};

/** From this many metres or feet, a distance is given in kilometres or miles. */
const LONG_DISTANCE_THRESHOLD = 1000;

/** "m" or "ft" */
export function getLengthSymbol(units: Units): string {
  return SHORT_UNITS[units].symbol;
}

/** Formats a height or an elevation: "3,776 m" or "12,388 ft". */
export function formatLength(lengthM: number, units: Units): string {
  const { symbol, sizeM } = SHORT_UNITS[units];
  return `${formatInteger(lengthM / sizeM)} ${symbol}`;
}

/** "850 m", "4.2 km" or "1,585 km"; "900 ft", "2.6 mi" or "985 mi" */
export function formatDistance(distanceM: number, units: Units): string {
  if (Math.round(distanceM / SHORT_UNITS[units].sizeM) < LONG_DISTANCE_THRESHOLD) {
    return formatLength(distanceM, units);
  }
  const { symbol, sizeM } = LONG_UNITS[units];
  const decimalText = (distanceM / sizeM).toFixed(1);
  return `${Number(decimalText) < 10 ? decimalText : formatInteger(distanceM / sizeM)} ${symbol}`;
}

/** Returns the initial text of a field that `parseLength` reads: no unit and no digit groups. */
export function formatLengthInput(lengthM: number, units: Units): string {
  return String(Number((lengthM / SHORT_UNITS[units].sizeM).toFixed(1)));
}

/** Parses a length typed in metres or in feet, as `units` says. The value is in metres. */
export function parseLength(
  text: string,
  units: Units,
  { minM, maxM }: LengthRange,
): ParseResult<number> {
  const { sizeM, names } = SHORT_UNITS[units];
  const rules = { min: Math.ceil(minM / sizeM), max: Math.floor(maxM / sizeM), units: names };
  const result = parseDecimal(text, rules);
  return result.ok ? { ok: true, value: result.value * sizeM } : result;
}
