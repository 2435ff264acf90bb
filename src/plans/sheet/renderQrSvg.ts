// Draws a plan's QR code on a 150 dpi grid, so that its modules print with equal, sharp edges.
import { renderSVG } from 'uqr';

import type { SheetPlan } from '@/src/plans/actionPlan';
import { encodePlanPayload } from '@/src/plans/planPayload';

/** The code's position on the sheet. Multiples of 16 px lie on the grid: 16 px is 25 dots. */
export const QR_BOX_PX = { left: 272, top: 480, size: 256 };

const QR_BOX_SIZE_DOTS = (QR_BOX_PX.size / 96) * 150;

// Each is the largest version that fits the box at its module size.
const STANDARD_SYMBOL = { version: 20, moduleSizeDots: 4, maxPayloadLength: 1249 };
const DENSE_SYMBOL = { version: 29, moduleSizeDots: 3 };

// Scoring all eight masks takes 85 % of the rendering time. Compressed data is already close to
// random, and mask 2 is the one that scoring chooses most often.
const MASK_PATTERN = 2;

/** The SVG has no quiet zone: the sheet keeps the area around it blank. */
export function renderQrSvg(plan: SheetPlan): string {
  const payload = encodePlanPayload(plan);
  const { version, moduleSizeDots } =
    payload.length <= STANDARD_SYMBOL.maxPayloadLength ? STANDARD_SYMBOL : DENSE_SYMBOL;
  // `boostEcc` spends the capacity that the payload leaves on error correction.
  const symbolSvg = renderSVG(payload, {
    minVersion: version,
    ecc: 'L',
    boostEcc: true,
    maskPattern: MASK_PATTERN,
    border: 0,
    pixelSize: 1,
  });
  const sizeDots = (17 + 4 * version) * moduleSizeDots;
  const offsetDots = Math.floor((QR_BOX_SIZE_DOTS - sizeDots) / 2);
  return `<svg viewBox="0 0 ${QR_BOX_SIZE_DOTS} ${QR_BOX_SIZE_DOTS}">
    <svg x="${offsetDots}" y="${offsetDots}" width="${sizeDots}" height="${sizeDots}">${symbolSvg}</svg>
  </svg>`;
}
