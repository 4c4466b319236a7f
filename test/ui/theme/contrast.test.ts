import { getCctColor, getLightGradient } from '../../../src/ui/theme/lightColor';
import { darkColors, elevatedDarkColors, lightColors } from '../../../src/ui/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2.2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColors: string[], backgrounds: string[]) {
  const contrasts = textColors.flatMap((textColor) =>
    backgrounds.map((background) => {
      const luminances = [getLuminance(textColor), getLuminance(background)];
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    }),
  );
  return Math.min(...contrasts);
}

it.each(Object.entries({ darkColors, elevatedDarkColors, lightColors }))(
  'keeps every text colour of %s readable on every surface',
  (_name, colors) => {
    const textColors = [
      colors.textPrimary,
      colors.textSecondary,
      colors.success,
      colors.warning,
      colors.danger,
    ];
    const surfaces = [colors.background, colors.surface, colors.surfaceRaised];

    expect(getLowestContrast(textColors, surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it('keeps text readable on a light of any level and colour temperature', () => {
  const fills = [2700, 3000, 4000, 5000, 5600, 5700, 6500].flatMap((cctK) =>
    [1, 50, 100].flatMap((level) => getLightGradient({ level, cctK })),
  );
  const textColors = [darkColors.onLight, darkColors.onLightSecondary, darkColors.onLightDanger];

  expect(
    getLowestContrast(textColors, [...fills, darkColors.lightTrack, lightColors.lightTrack]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it('interpolates between two colour temperature stops', () => {
  expect(getCctColor(3250)).toBe('#FFCC8B');
});
