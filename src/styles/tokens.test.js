import { statusColors, themeColors } from './tokens';

const AA_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['primary', 'muted', 'danger', 'warning', 'success'],
  surface: ['primary', 'muted', 'danger', 'warning', 'success', 'info'],
  secondary: ['primary', 'muted'],
  track: ['primary', 'muted'],
  thumb: ['primary'],
  primary: ['onPrimary'],
  danger: ['onPrimary'],
  header: ['onHeader', 'headerMuted'],
  headerControl: ['onHeader', 'headerMuted'],
  warningSurface: ['warning'],
  dangerSurface: ['danger'],
  infoSurface: ['info'],
};

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  const colors = themeColors[scheme];

  test('text meets WCAG AA on each of its backgrounds', () => {
    const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
      textColors
        .filter((text) => calculateContrast(colors[text], colors[background]) < AA_TEXT_CONTRAST)
        .map((text) => `${text} on ${background}`),
    );
    expect(failingPairs).toEqual([]);
  });

  test('status pills and markers meet WCAG AA', () => {
    const contrasts = Object.values(statusColors[scheme]).flatMap(({ text, fill, marker }) => [
      calculateContrast(text, fill),
      calculateContrast('#FFFFFF', marker),
    ]);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
  });
});
