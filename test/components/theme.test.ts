import { describe, expect, test } from '@jest/globals';
import { areaLooks } from '../../src/theme/areas';
import { brand } from '../../src/theme/brand';
import { darkTheme, lightTheme } from '../../src/theme/themes';
import { processColor } from 'react-native';

function luminance(color) {
  const argb = Buffer.alloc(4);
  argb.writeUInt32BE((Number(processColor(color)) + 2 ** 32) % 2 ** 32);
  const [, red, green, blue] = Array.from(argb, byte => byte / 255).map(part =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FF0000', '#FFFFFF')).toBeCloseTo(4, 1);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(Object.entries(tones))('%s text is readable', (_tone, shades) => {
    for (const ground of [colors.background, colors.card, shades.tint]) {
      for (const text of [shades.ink, colors.text, colors.muted]) {
        expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(shades.onFill, shades.fill)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(areaLooks))(
  'the %s tile is readable',
  (_area, { gradient }) => {
    for (const ground of gradient) {
      expect(contrast(brand.onDeep, ground)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
