import { tones } from './colors';
import { themes } from './themes';

const WCAG_AA_TEXT_CONTRAST = 4.5;

const SURFACES = ['canvas', 'sheet', 'card', 'fill'];
const BANNER_SURFACES = ['brandSubtle', 'positiveSubtle', 'warningSubtle', 'negativeSubtle'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'brandText',
  'positive',
  'negative',
  'warning',
];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => [text, surface])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...BANNER_SURFACES.map((surface) => ['textSecondary', surface]),
  ['textPrimary', 'selectedSegment'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
  ['onBrandSecondary', 'brandControl'],
  ['tabBarIcon', 'tabBar'],
  ['onTabBar', 'tabBarSelected'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_TEXT_CONTRAST,
    );
  });
});
