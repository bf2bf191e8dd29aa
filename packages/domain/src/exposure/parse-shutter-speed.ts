import { normalizeTypedText, parseDecimal, type ParseResult } from '../input';

/** Electronic shutters reach 1/80000 s. */
const MAX_DENOMINATOR = 100_000;
const MAX_BASE_EXPOSURE_SEC = 3600;

const SPEED_WITH_UNIT =
  /^(-?) ?(\d{0,6}[.,]?\d{1,6})(?: ?\/ ?(\d{0,6}[.,]?\d{1,6}))? ?(?:"|s|secs?|seconds?)?$/i;
/** Canon cameras display 1.3 s as `1"3`. */
const QUOTE_AS_DECIMAL_POINT = /^(\d+)"(\d)$/;
/** No camera marks a denominator with three decimals, so "1/1.000" and "1/1,000" are 1/1000. */
const GROUPED_DENOMINATOR = /(\/ ?[1-9]\d{0,2})[.,' ](\d{3})(?!\d)/;
const NUMBER_RULES = { min: 0, max: Infinity };

/** Parses a shutter speed such as `1/60`, `0,5`, `2"` or `2s` into seconds. */
export function parseShutterSpeed(text: string): ParseResult<number> {
  const speedText = normalizeTypedText(text)
    .replace(QUOTE_AS_DECIMAL_POINT, '$1.$2')
    .replace(GROUPED_DENOMINATOR, '$1$2');
  const match = SPEED_WITH_UNIT.exec(speedText);
  if (!match) return { ok: false, message: 'Enter a shutter speed such as 1/60, 0.5 or 2".' };
  const [, sign, numeratorText = '', denominatorText = '1'] = match;

  const numerator = parseDecimal(numeratorText, NUMBER_RULES);
  if (!numerator.ok) return numerator;
  const denominator = parseDecimal(denominatorText, NUMBER_RULES);
  if (!denominator.ok) return denominator;

  if (sign === '-' || numerator.value === 0) {
    return { ok: false, message: 'The shutter speed must be more than zero.' };
  }
  const speedSec = numerator.value / denominator.value;
  return speedSec >= 1 / MAX_DENOMINATOR && speedSec <= MAX_BASE_EXPOSURE_SEC
    ? { ok: true, value: speedSec }
    : {
        ok: false,
        message: `Enter a speed from 1/${MAX_DENOMINATOR} to ${MAX_BASE_EXPOSURE_SEC} seconds.`,
      };
}
