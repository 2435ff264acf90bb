// The stylesheet of the A5 sheet. It uses no background colour, so it prints in black and white.
import { lightPalette as palette } from '@/src/ui/tokens';

import { LINE_HEIGHT_EM } from './fitFontSize';
import { QR_BOX_PX } from './renderQrSvg';

// The sheet is 1 mm shorter than A5, so that rounding never starts a second page.
export const SHEET_STYLES = `
@page { size: 148mm 210mm; margin: 0; }
.sheet, .sheet * { box-sizing: border-box; margin: 0; }
.sheet {
  position: relative; display: flex; flex-direction: column; justify-content: space-between;
  width: 148mm; height: 209mm; padding: 7mm 8mm 5.5mm; overflow: hidden;
  color: ${palette.text};
  font: 500 8pt/${LINE_HEIGHT_EM} Inter, -apple-system, Roboto, Arial, sans-serif;
  -webkit-text-size-adjust: none; text-size-adjust: none;
}
.sheet .row { display: flex; align-items: center; justify-content: space-between; }
.sheet .fitted {
  display: flex; align-items: center; flex: none; white-space: pre-line; overflow-wrap: anywhere;
}
.sheet .eyebrow {
  color: ${palette.secondaryText}; font-size: 7.5pt; font-weight: 800; letter-spacing: 0.05em;
  text-transform: uppercase; white-space: nowrap;
}
.sheet .brand { color: ${palette.primary.text}; }
.sheet .heavy { font-weight: 800; letter-spacing: -0.01em; }
.sheet .caption { color: ${palette.secondaryText}; font-size: 7.5pt; }
.sheet .region { text-align: right; }

.sheet .calls { display: grid; grid-template-columns: 88mm 42mm; gap: 2mm; }
.sheet .call { padding: 2.2mm 3.2mm 0.4mm; border: 0.8mm solid; border-radius: 4.5mm; }
.sheet .call h2 { font-size: 11pt; font-weight: 800; white-space: nowrap; }
.sheet .call .fitted { color: ${palette.text}; word-spacing: 0.07em; }
.sheet .local { color: ${palette.emergency.text}; }
.sheet .hotline { grid-column: span 2; color: ${palette.hotline.text}; }
.sheet .channel { font-size: 38pt; line-height: 17.8mm; }
.sheet .mayday { font-size: 8.5pt; }

.sheet .panel { padding: 0 3.7mm; border: 0.3mm solid ${palette.secondaryText}; border-radius: 4.5mm; }
.sheet .panel .row { padding: 0.4mm 0; }
.sheet .panel .row + .row { border-top: 0.2mm solid ${palette.controlBorder}; }
.sheet h3 { font-size: 9.5pt; font-weight: 800; white-space: nowrap; }
.sheet .radio { padding: 0 4mm; }
.sheet .pill {
  padding: 0.3mm 1.8mm; border: 0.35mm solid; border-radius: 3mm; color: ${palette.emergency.text};
}
.sheet .care-column { align-self: flex-start; padding-top: 1.2mm; }
.sheet .care .fitted { align-items: flex-start; margin-top: 0.8mm; }
.sheet .care + .care { margin-top: 1mm; padding-top: 1.6mm; border-top: 0.2mm solid ${palette.controlBorder}; }

.sheet .qr, .sheet .scan { width: ${QR_BOX_PX.size}px; text-align: center; }
.sheet .qr, .sheet .care-column { height: ${QR_BOX_PX.size}px; }
.sheet .qr { position: absolute; left: ${QR_BOX_PX.left}px; top: ${QR_BOX_PX.top}px; }
.sheet .qr.missing {
  display: grid; place-items: center; padding: 8mm; font-size: 10pt; color: ${palette.secondaryText};
  border: 0.3mm dashed; border-radius: 4.5mm;
}
`;
