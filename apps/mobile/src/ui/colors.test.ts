import { THEME_COLORS } from './colors';

const TEXT_COLOR_NAMES = ['text', 'secondaryText', 'accentText', 'go', 'maybe', 'skip', 'milkyWay'];

/** WCAG 2.2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs(colors) {
  return [
    ...TEXT_COLOR_NAMES.flatMap((name) => [
      [colors[name], colors.background],
      [colors[name], colors.surface],
    ]),
    ...Object.values(colors.heroes).flatMap(({ gradient, text }) =>
      gradient.map((stop) => [text, stop]),
    ),
    [colors.onAccent, colors.accent],
    [colors.text, colors.border],
  ];
}

it.each(['dark', 'light', 'red'])(
  'keeps text contrast at 4.5 or more in the %s theme',
  (themeName) => {
    const colorPairs = listTextColorPairs(THEME_COLORS[themeName]);

    expect(colorPairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  },
);
