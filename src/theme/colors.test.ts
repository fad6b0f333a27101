import { darkColors, lightColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const inks = ['text', 'secondary', 'quiet', 'link', 'success', 'danger'];
const grounds = ['canvas', 'sidebar', 'card', 'inset', 'dangerGround'];
const pairs = [
  ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
  ['onAction', 'action'],
  ['onAction', 'danger'],
  ['onBubble', 'bubble'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of 4.5 on every ground', (_, colors) => {
  const faint = pairs.filter(
    ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
  );
  expect(faint).toEqual([]);
});
