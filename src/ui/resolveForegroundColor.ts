// Maps the colour names that text and icons accept to palette values.
import type { Palette, Tone } from './tokens';

export type ForegroundColor = Tone | 'text' | 'secondaryText' | 'onFill';

export function resolveForegroundColor(palette: Palette, color: ForegroundColor): string {
  const paletteEntry = palette[color];
  return typeof paletteEntry === 'string' ? paletteEntry : paletteEntry.text;
}
