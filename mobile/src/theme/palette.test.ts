import palettes from './palette.json';

const TONES = ['primary', 'warning', 'info', 'accent', 'success', 'danger', 'neutral'];
const FILLS = [
  'primary',
  'button-gradient-start',
  'button-gradient-end',
  'card-gradient-start',
  'card-gradient-end',
];
const TEXT_PAIRS = [
  ...['background', 'surface', 'surface-elevated', 'surface-variant'].flatMap((surface) => [
    ['foreground', surface],
    ['foreground-muted', surface],
  ]),
  ...TONES.flatMap((tone) =>
    [`${tone}-container`, 'surface', 'background'].map((surface) => [`${tone}-text`, surface]),
  ),
  ...FILLS.map((fill) => ['on-primary', fill]),
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(['light', 'dark'])('gives every text pair a contrast of 4.5 in the %s theme', (theme) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => computeLuminance(palettes[theme][name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
