import { darkTheme, lightTheme, summaryTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the relative luminance of a #rrggbb `color`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

function listColorPairs({ colors, tones }, backgroundNames) {
  const textColors = [colors.text, colors.secondaryText, ...Object.values(tones).map(({ text }) => text)];
  return [
    ...backgroundNames.flatMap((name) => textColors.map((textColor) => [textColor, colors[name]])),
    ...Object.values(tones).map(({ text, tint }) => [text, tint]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.danger],
  ];
}

it.each([
  ['light', lightTheme, ['page', 'card', 'input']],
  ['dark', darkTheme, ['page', 'card', 'input']],
  ['summary', summaryTheme, ['summaryCard']],
])('gives all text of the %s theme a contrast of 4.5', (_name, theme, backgroundNames) => {
  expect(listColorPairs(theme, backgroundNames).filter(hasLowContrast)).toEqual([]);
});
