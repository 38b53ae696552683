import { describe, expect, it } from 'vitest';
import { gradients, palettes } from './palettes';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2's ratio. */
function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsBelow = (ratio: number, inks: string[], grounds: readonly string[]) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => !(contrast(ink, ground) >= ratio))
      .map((ground) => `${ink} on ${ground}: ${contrast(ink, ground).toFixed(2)}`),
  );

it('measures known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBe(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(palettes))('the %s palette', (name, { colors, hues }) => {
  const grounds = [colors.page, colors.card, colors.well, ...(name === 'signIn' ? gradients.signIn : [])];
  const shades = Object.values(hues);

  it('keeps plain and grey text at 4.5:1 on every ground and tint', () => {
    expect(
      pairsBelow(4.5, [colors.text, colors.muted], [...grounds, ...shades.map(({ tint }) => tint)]),
    ).toEqual([]);
  });

  it('keeps coloured text at 4.5:1 on every ground and its own tint', () => {
    expect(shades.flatMap(({ text, tint }) => pairsBelow(4.5, [text], [...grounds, tint]))).toEqual([]);
  });

  it('keeps white at 4.5:1 on every fill and gradient', () => {
    expect(
      pairsBelow(
        4.5,
        [colors.onFill],
        [...shades.map(({ fill }) => fill), ...Object.values(gradients).flat()],
      ),
    ).toEqual([]);
  });

  it("keeps an input's outline at 3:1", () => {
    expect(pairsBelow(3, [colors.outline], grounds)).toEqual([]);
  });
});
