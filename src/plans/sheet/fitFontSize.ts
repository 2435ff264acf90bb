// Chooses the largest font size at which a text fits a box of the sheet.
// Widths are estimated, because the phone's PDF renderer runs no script that could measure them.

export interface TextBox {
  widthMm: number;
  heightMm: number;
  maxFontSizePt: number;
  maxLineCount?: number;
}

export const LINE_HEIGHT_EM = 1.2;

const MIN_LEGIBLE_FONT_SIZE_PT = 7.5;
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
  // Accents and vowel signs: above or below a letter, then beside it.
  { pattern: /\p{Mn}/u, widthEm: 0 },
  { pattern: /\p{Mc}/u, widthEm: 0.7 },
  // Accented Latin, Greek and Cyrillic: the wide letters, lower case, then the rest.
  { pattern: /[æœжмфшщыюљњφψω]/i, widthEm: 1.12 },
  { pattern: /[à-ÿά-ώа-я]/, widthEm: 0.7 },
  { pattern: /[\u00C0-\u052F\u1E00-\u1FFF]/, widthEm: 0.85 },
  // Arabic letters, which narrow when they join.
  { pattern: /[\u0633-\u0638]/, widthEm: 1.15 },
  { pattern: /[\u0621-\u064A]/, widthEm: 0.75 },
  // Hebrew, Thaana, Devanagari to Odia, and Thai; Chinese, Japanese and Korean.
  { pattern: /[\u0590-\u05FF\u0780-\u07A5\u0904-\u0B7F\u0E01-\u0E59]/, widthEm: 0.95 },
  { pattern: /[\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, widthEm: 1.02 },
  // Whole-word Arabic ligatures, long dashes and cuneiform.
  { pattern: /[\uFDF0-\uFDFF\u2E3A\u2E3B\u{12000}-\u{1254F}]/u, widthEm: 11 },
  // Tamil to Sinhala, Myanmar and Khmer: the wide letters, then a mean with a margin.
  { pattern: /[ஊஔணஹౠಊೠഅആഈഊഐഔഝൺඎඐဪဿ]/, widthEm: 2 },
  { pattern: /[\u0B80-\u0DFF\u1000-\u109F\u1780-\u17FF]/, widthEm: 1.12 },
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

/** Paragraphs of words of glyph widths. */
function estimateTextWidths(text: string): number[][][] {
  return text
    .split('\n')
    .map((line) => line.split(' ').map((word) => Array.from(word, estimateGlyphWidthEm)));
}

function isOverflowing(paragraphs: number[][][], box: TextBox, fontSizePt: number): boolean {
  const { widthMm, heightMm, maxLineCount = Infinity } = box;
  const emMm = fontSizePt * MM_PER_PT;
  const lineCount = paragraphs.reduce(
    (count, words) => count + countWrappedLines(words, widthMm / emMm),
    0,
  );
  return lineCount > maxLineCount || lineCount * LINE_HEIGHT_EM * emMm > heightMm;
}

export function fitFontSizePt(text: string, box: TextBox): number {
  const paragraphs = estimateTextWidths(text);
  let fontSizePt = box.maxFontSizePt;
  while (isOverflowing(paragraphs, box, fontSizePt)) fontSizePt -= FONT_SIZE_STEP_PT;
  return fontSizePt;
}

/** The forms reject a text that fits its box only at a smaller size. */
export function isLegibleInBox(text: string, box: TextBox): boolean {
  return !isOverflowing(estimateTextWidths(text), box, MIN_LEGIBLE_FONT_SIZE_PT);
}
