// Chooses the largest font size at which a text fits a box of the sheet.
// Widths are estimated, because the phone's PDF renderer runs no script that could measure them.

export interface TextBox {
  widthMm: number;
  heightMm: number;
  maxFontSizePt: number;
  maxLineCount?: number;
}

export const LINE_HEIGHT_EM = 1.2;

const MM_PER_PT = 25.4 / 72;
const FONT_SIZE_STEP_PT = 0.25;

// Upper estimates for bold Inter, San Francisco, Roboto and Noto. The first match applies.
const GLYPH_WIDTHS: { pattern: RegExp; widthEm: number }[] = [
  { pattern: /[ .,:;'!|Iijl]/, widthEm: 0.35 },
  { pattern: /[frt()/-]/, widthEm: 0.48 },
  { pattern: /[mwMW@%]/, widthEm: 1.08 },
  { pattern: /[a-z]/, widthEm: 0.64 },
  { pattern: /[\d+]/, widthEm: 0.7 },
  { pattern: /[!-~]/, widthEm: 0.8 },
  // Combining accents, and Thai vowel and tone marks.
  { pattern: /[\u0300-\u036F\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/, widthEm: 0 },
  // Lower-case Latin-1, Greek and Cyrillic.
  { pattern: /[æжмфшщыюφψω]/, widthEm: 1 },
  { pattern: /[à-ÿά-ώа-я]/, widthEm: 0.7 },
  // Arabic letters, which narrow when they join.
  { pattern: /[\u0633-\u0638]/, widthEm: 1.15 },
  { pattern: /[\u0621-\u064A]/, widthEm: 0.75 },
  // Hebrew and Thai; Chinese, Japanese and Korean.
  { pattern: /[\u0590-\u05FF\u0E01-\u0E59]/, widthEm: 0.95 },
  { pattern: /[\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, widthEm: 1.02 },
  // Whole-word Arabic ligatures, long dashes and cuneiform.
  { pattern: /[\uFDF0-\uFDFF\u2E3A\u2E3B\u{12000}-\u{1254F}]/u, widthEm: 11 },
  // Tamil to Sinhala, Myanmar, Khmer, Balinese and Javanese.
  { pattern: /[\u0B80-\u0DFF\u1000-\u109F\u1780-\u17FF\u1B00-\u1B7F\uA980-\uA9DF]/, widthEm: 2 },
];
const DEFAULT_WIDTH_EM = 1.35;

function estimateGlyphWidthEm(character: string): number {
  return GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM;
}

/** Wraps like CSS `overflow-wrap: anywhere`. Each word is a list of glyph widths. */
function countWrappedLines(words: number[][], lineWidthEm: number): number {
  let lineCount = 1;
  let offsetEm = 0;
  const wrapIfNeeded = (widthEm: number): void => {
    if (offsetEm > 0 && offsetEm + widthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
  };
  for (const glyphWidths of words) {
    wrapIfNeeded(glyphWidths.reduce((sum, widthEm) => sum + widthEm, 0));
    for (const widthEm of glyphWidths) {
      wrapIfNeeded(widthEm);
      offsetEm += widthEm;
    }
    offsetEm += estimateGlyphWidthEm(' ');
  }
  return lineCount;
}

export function fitFontSizePt(text: string, box: TextBox): number {
  const { widthMm, heightMm, maxFontSizePt, maxLineCount = Infinity } = box;
  const paragraphs = text
    .split('\n')
    .map((line) => line.split(' ').map((word) => Array.from(word, estimateGlyphWidthEm)));

  const isOverflowing = (fontSizePt: number): boolean => {
    const emMm = fontSizePt * MM_PER_PT;
    const lineCount = paragraphs.reduce(
      (count, words) => count + countWrappedLines(words, widthMm / emMm),
      0,
    );
    return lineCount > maxLineCount || lineCount * LINE_HEIGHT_EM * emMm > heightMm;
  };

  let fontSizePt = maxFontSizePt;
  while (isOverflowing(fontSizePt)) fontSizePt -= FONT_SIZE_STEP_PT;
  return fontSizePt;
}
