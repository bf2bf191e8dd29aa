import { normalizeTypedText, type ParseResult } from '../input';
import { isValidTimeZone } from '../time';
import type { LengthRange } from '../units';

export const MAX_SPOT_NAME_LENGTH = 60;

/** From below the shore of the Dead Sea to above Mount Everest. */
export const ELEVATION_RANGE: LengthRange = { minM: -500, maxM: 9000 };

/** Returns `text` on one line, without control characters or surrounding spaces. */
export function normalizeSpotName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function parseSpotName(text: string): ParseResult<string> {
  const name = normalizeSpotName(text);
  if (name === '') return { ok: false, message: 'Give this spot a name.' };
  if (name.length > MAX_SPOT_NAME_LENGTH) {
    return { ok: false, message: `Use at most ${MAX_SPOT_NAME_LENGTH} characters.` };
  }
  return { ok: true, value: name };
}

export function parseTimeZone(text: string): ParseResult<string> {
  const timeZone = normalizeTypedText(text).replace(/ /g, '_');
  return isValidTimeZone(timeZone)
    ? { ok: true, value: timeZone }
    : { ok: false, message: 'Enter a time zone such as Europe/Lisbon or UTC+2.' };
}
