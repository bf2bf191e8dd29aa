/** The outcome of parsing typed text. `message` is shown to the user at the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Returns a parser that accepts blank text as null, and passes other text to `parseText`. */
export function createOptionalParser<Value>(
  parseText: (text: string) => ParseResult<Value>,
): (text: string) => ParseResult<Value | null> {
  return (text) => (text.trim() === '' ? { ok: true, value: null } : parseText(text));
}

/** Replaces the typographic variants that keyboards and pasted text contain with ASCII. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
