// The space that the sheet gives each field.
import type { TextBox } from './fitFontSize';

const EQUIPMENT_BOX = { widthMm: 91, heightMm: 8.6, maxFontSizePt: 13 };

// Every field has a box of fixed size, so no text can reach the QR code or add a page.
// The box of a blank field stays, to be filled in by hand.
export const TEXT_BOXES = {
  name: { widthMm: 132, heightMm: 9.6, maxFontSizePt: 21 },
  siteOrVessel: { widthMm: 92, heightMm: 6.8, maxFontSizePt: 13 },
  localNumber: { widthMm: 80, heightMm: 17.8, maxFontSizePt: 42, maxLineCount: 1 },
  hotlineNumber: { widthMm: 124, heightMm: 15.3, maxFontSizePt: 36, maxLineCount: 1 },
  callSign: { widthMm: 30, heightMm: 6, maxFontSizePt: 12 },
  mmsi: { widthMm: 30, heightMm: 6, maxFontSizePt: 12 },
  radioChannel: { widthMm: 60, heightMm: 6, maxFontSizePt: 12 },
  oxygenLocation: EQUIPMENT_BOX,
  kitLocation: EQUIPMENT_BOX,
  aedLocation: EQUIPMENT_BOX,
  nearestChamber: { widthMm: 60, heightMm: 22, maxFontSizePt: 11.5 },
  evacRoute: { widthMm: 60, heightMm: 33, maxFontSizePt: 11.5 },
} satisfies Record<string, TextBox>;

export type TextBoxName = keyof typeof TEXT_BOXES;
