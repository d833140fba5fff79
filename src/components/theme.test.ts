import { DARK_PALETTE, LIGHT_PALETTE, TONES } from './theme';
import type { ColorRole } from './theme';

const TEXT_ROLES = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'added',
  'warning',
] as const;
const FILL_ROLES = ['background', 'surface', 'surfaceVariant'] as const;

const COLOR_PAIRS: { text: ColorRole; fill: ColorRole }[] = [
  ...Object.values(TONES),
  ...TEXT_ROLES.flatMap((text) => FILL_ROLES.map((fill) => ({ text, fill }))),
  { text: 'onPrimary', fill: 'primary' },
  { text: 'onSurfaceVariant', fill: 'primaryContainer' },
];

/** The WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every %s text and fill pair has AA contrast', (_, palette) => {
  const failingPairs = COLOR_PAIRS.filter(({ text, fill }) => {
    const luminances = [palette[text], palette[fill]].map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(failingPairs).toEqual([]);
});
