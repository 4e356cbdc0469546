import { brandColors, darkColors, lightColors, tones } from './colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ['onSurface', 'surfaceSelected'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onDark', 'alert'],
  ['onDark', 'refundCard'],
  ['onRefundCardVariant', 'refundCard'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['controlTrack', 'favourite'])(
    'has a contrast of 3:1 for the control colour %s',
    (name) => {
      expect(getContrastRatio(colors[name], colors.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});

it.each(brandColors)('has a contrast of 4.5:1 for white on the brand colour %s', (color) => {
  expect(getContrastRatio(lightColors.onDark, color)).toBeGreaterThanOrEqual(4.5);
});
