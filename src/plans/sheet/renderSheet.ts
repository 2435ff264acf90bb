// Renders a plan as one A5 sheet, for the app's PDF and the web page alike.
import Mustache from 'mustache';

import { DISTRESS_CHANNEL } from '@/src/emergencyNumbers/regions';
import type { SheetPlan } from '@/src/plans/actionPlan';
import { findHotlineLabel } from '@/src/plans/bundledNumbers';
import { formatPlanField, formatRevisionDate } from '@/src/plans/formatPlanField';
import { PLAN_FIELDS } from '@/src/plans/planForm';

import { fitFontSizePt, type TextBox } from './fitFontSize';
import { renderQrSvg } from './renderQrSvg';
import { SHEET_STYLES } from './sheetStyles';
import { SHEET_PARTIALS, SHEET_TEMPLATE } from './sheetTemplate';

const EQUIPMENT_BOX = { widthMm: 91, heightMm: 8.6, maxFontSizePt: 13 };

// Every field has a box of fixed size, so no text can reach the QR code or add a page.
// The box of a blank field stays, to be filled in by hand.
const TEXT_BOXES = {
  name: { widthMm: 132, heightMm: 9.6, maxFontSizePt: 21 },
  siteOrVessel: { widthMm: 92, heightMm: 6.8, maxFontSizePt: 13 },
  localNumber: { widthMm: 80, heightMm: 17.8, maxFontSizePt: 42, maxLineCount: 1 },
  hotlineNumber: { widthMm: 124, heightMm: 15.3, maxFontSizePt: 36, maxLineCount: 1 },
  callSign: { widthMm: 30, heightMm: 6, maxFontSizePt: 12 },
  mmsi: { widthMm: 30, heightMm: 6, maxFontSizePt: 12 },
  radioChannel: { widthMm: 58, heightMm: 6, maxFontSizePt: 12 },
  oxygenLocation: EQUIPMENT_BOX,
  kitLocation: EQUIPMENT_BOX,
  aedLocation: EQUIPMENT_BOX,
  nearestChamber: { widthMm: 60, heightMm: 22, maxFontSizePt: 11.5 },
  evacRoute: { widthMm: 60, heightMm: 33, maxFontSizePt: 11.5 },
} satisfies Record<string, TextBox>;

// A browser would break a link at its punctuation, into more lines than `fitFontSizePt` counts.
const UNSPACED_RUN = /[!-~]{20}/;

interface FittedField extends TextBox {
  label: string;
  text: string;
  fontSizePt: number;
  lineBreak: 'auto' | 'anywhere';
}

function fitField(plan: SheetPlan, fieldName: keyof typeof TEXT_BOXES): FittedField {
  const text = formatPlanField(plan, fieldName);
  const box = TEXT_BOXES[fieldName];
  return {
    ...box,
    label: PLAN_FIELDS[fieldName].label,
    text,
    fontSizePt: fitFontSizePt(text, box),
    lineBreak: UNSPACED_RUN.test(text) ? 'anywhere' : 'auto',
  };
}

/** Needs `SHEET_STYLES`. `qrSvg` is `null` in the preview of an unfinished form. */
export function renderSheetMarkup(plan: SheetPlan, qrSvg: string | null): string {
  const view = {
    revisionDate: plan.updatedAt && formatRevisionDate(plan.updatedAt),
    name: fitField(plan, 'name'),
    siteOrVessel: fitField(plan, 'siteOrVessel'),
    regionName: formatPlanField(plan, 'regionCode'),
    localNumber: fitField(plan, 'localNumber'),
    hotlineNumber: fitField(plan, 'hotlineNumber'),
    hotlineLabel: findHotlineLabel(plan),
    distressChannel: DISTRESS_CHANNEL,
    radioDetails: [
      fitField(plan, 'callSign'),
      fitField(plan, 'mmsi'),
      fitField(plan, 'radioChannel'),
    ],
    equipment: [
      fitField(plan, 'oxygenLocation'),
      fitField(plan, 'kitLocation'),
      fitField(plan, 'aedLocation'),
    ],
    nearestChamber: fitField(plan, 'nearestChamber'),
    evacRoute: fitField(plan, 'evacRoute'),
    qrSvg,
  };
  return Mustache.render(SHEET_TEMPLATE, view, SHEET_PARTIALS);
}

export function renderSheetDocument(plan: SheetPlan): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<title>Topside emergency action plan</title>
<style>body { margin: 0; }${SHEET_STYLES}</style>
</head>
<body>${renderSheetMarkup(plan, renderQrSvg(plan))}</body>
</html>`;
}
