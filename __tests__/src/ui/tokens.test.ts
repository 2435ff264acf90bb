import { darkPalette, lightPalette, typography } from '@/src/ui/tokens';

const TONES = ['primary', 'hotline', 'emergency', 'warning', 'success', 'neutral'];

// Relative luminance and contrast ratio as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelowContrast(colorPairs, minimumRatio) {
  return colorPairs.filter((pair) => {
    const luminances = pair.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < minimumRatio;
  });
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  const tones = TONES.map((tone) => palette[tone]);
  const plainBackgrounds = [palette.page, palette.pageCircle, palette.surface];
  const allBackgrounds = [...plainBackgrounds, palette.track, ...tones.map((tone) => tone.tint)];

  it('gives instruction text 7:1 on every background', () => {
    const colorPairs = allBackgrounds.map((background) => [palette.text, background]);
    expect(findPairsBelowContrast(colorPairs, 7)).toEqual([]);
  });

  it('gives secondary text 4.5:1 on every background', () => {
    const colorPairs = allBackgrounds.map((background) => [palette.secondaryText, background]);
    expect(findPairsBelowContrast(colorPairs, 4.5)).toEqual([]);
  });

  it('gives the text of each tone 4.5:1 on every background', () => {
    const colorPairs = tones.flatMap((tone) =>
      allBackgrounds.map((background) => [tone.text, background]),
    );
    expect(findPairsBelowContrast(colorPairs, 4.5)).toEqual([]);
  });

  it('gives text on each solid fill 4.5:1', () => {
    const colorPairs = tones.map((tone) => [palette.onFill, tone.fill]);
    expect(findPairsBelowContrast(colorPairs, 4.5)).toEqual([]);
  });
});

it('has no font size under 12', () => {
  expect(Object.values(typography).filter((style) => style.fontSize < 12)).toEqual([]);
});
