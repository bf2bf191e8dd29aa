import { normalizeTypedText, type ParseResult } from './typed-text';

export type DecimalRules = {
  min: number;
  max: number;
  /** Lower-case suffixes that may follow the number. Messages name the first. */
  units?: readonly string[];
};

const DEGREE_UNITS = ['degrees', 'deg', '°'];
export const AZIMUTH_RULES: DecimalRules = { min: 0, max: 360, units: DEGREE_UNITS };
export const ALTITUDE_RULES: DecimalRules = { min: -10, max: 90, units: DEGREE_UNITS };

const NUMBER_WITH_UNIT = /^([+-]?) ?(\d+[.,]?\d*|[.,]\d+) ?([^\d.,]*)$/;
const THOUSANDS_WITH_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a typed number. Accepts a decimal comma, a Unicode minus, spaces and a unit. */
export function parseDecimal(
  text: string,
  { min, max, units = [] }: DecimalRules,
): ParseResult<number> {
  const rangeMessage = `Enter a number from ${min} to ${max}.`.replace(/-/g, '−');
  const isInRange = (value: number): boolean => value >= min && value <= max;

  const match = NUMBER_WITH_UNIT.exec(normalizeTypedText(text).toLowerCase());
  if (!match) return { ok: false, message: rangeMessage };
  const [, sign = '', digits = '', unit = ''] = match;

  if (unit !== '' && !units.includes(unit)) {
    const message = units[0] ? `Enter this in ${units[0]}, not “${unit}”.` : rangeMessage;
    return { ok: false, message };
  }

  const decimalText = sign + digits.replace(',', '.');
  const thousandsText = sign + digits.replace(',', '');
  if (THOUSANDS_WITH_COMMA.test(digits) && isInRange(Number(thousandsText))) {
    return { ok: false, message: `The comma is unclear. Type ${thousandsText} or ${decimalText}.` };
  }

  const value = Number(decimalText);
  return isInRange(value) ? { ok: true, value } : { ok: false, message: rangeMessage };
}
