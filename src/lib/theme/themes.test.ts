import { DARK_THEME, LIGHT_THEME } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function findLowestContrast(foreground, backgrounds) {
  return Math.min(...backgrounds.map((background) => calculateContrast(foreground, background)));
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_themeName, { colors, tones }) => {
  describe.each(Object.entries(tones))('%s tone', (_toneName, tone) => {
    const backgrounds = [colors.background, colors.surface, tone.tint, tone.surface];

    it.each([
      ['tone', tone.text],
      ['primary', colors.onSurface],
      ['secondary', colors.onSurfaceVariant],
    ])('gives %s text a contrast of 4.5 on every background', (_textName, textColor) => {
      expect(findLowestContrast(textColor, backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('gives text on the solid color a contrast of 4.5', () => {
      expect(calculateContrast(colors.onSolid, tone.solid)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});
