import { darkColors, lightColors } from './colors';
import { tones } from './tokens';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'success', 'warning', 'danger', 'info'];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    TEXT_COLORS.map(foreground => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onBadge', background: 'badge' },
];

// The formulas of WCAG 2.
const getLuminance = color => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each(Object.entries({ darkColors, lightColors }))(
  'all text in %s has enough contrast',
  (_, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
