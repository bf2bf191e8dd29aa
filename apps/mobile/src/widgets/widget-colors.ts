import { z } from 'zod';
import { THEME_COLORS } from '../ui/colors';

// The Android widget library types a colour as `#${string}`.
const hexColorSchema = z.templateLiteral(['#', z.string()]);
const colorNameSchema = z.enum([
  'gradientTop',
  'background',
  'text',
  'secondaryText',
  'golden',
  'blue',
  'go',
  'maybe',
  'skip',
]);

const { background, text, secondaryText, go, maybe, skip, phases } = THEME_COLORS.dark;

/** Always light on dark, because StandBy and the Dynamic Island replace the background with black. */
export const WIDGET_COLORS = z.record(colorNameSchema, hexColorSchema).parse({
  gradientTop: phases.astronomical,
  background,
  text,
  secondaryText,
  golden: phases.golden,
  // The colour of blue hour itself is too dark for text.
  blue: phases.day,
  go,
  maybe,
  skip,
});

export type WidgetColors = typeof WIDGET_COLORS;
