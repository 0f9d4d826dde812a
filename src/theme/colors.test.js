import { themes } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
];
const SURFACE_COLORS = ['background', 'surface', 'accentSurface'];

const colorPairs = [
  ...TEXT_COLORS.flatMap(text =>
    SURFACE_COLORS.map(surface => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(themes))('%s theme', (name, { colors }) => {
  test.each(colorPairs)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(
      getContrastRatio(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
