import { describe, expect, test } from 'vitest';

import { type ColorName, createTheme, type TextColorName } from './theme';

const DARK_FILLS: ColorName[] = ['background', 'surface'];

const FILLS_BY_TEXT_COLOR: Record<TextColorName, ColorName[]> = {
  text: DARK_FILLS,
  secondaryText: DARK_FILLS,
  staleText: DARK_FILLS,
  errorText: DARK_FILLS,
  inverseText: ['text'],
  delayedText: ['delayedFill'],
  cancelledText: ['cancelledFill'],
};

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['amber', 'white'] as const)('the %s theme', (name) => {
  const { colors } = createTheme(name, 'normal');

  test('has no text colour without a listed background', () => {
    expect(
      Object.keys(colors)
        .filter((key) => /text$/i.test(key))
        .sort()
    ).toEqual(Object.keys(FILLS_BY_TEXT_COLOR).sort());
  });

  test.each(
    Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
      fills.map((fill) => [text as ColorName, fill])
    )
  )('has a contrast of at least 7:1 for %s on %s', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      7
    );
  });
});
