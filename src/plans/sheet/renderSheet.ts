// Renders a plan as one A5 sheet, for the app's PDF and the web page alike.
import Mustache from 'mustache';

import { DISTRESS_CHANNEL, findHotlineLabel } from '@/src/emergencyNumbers/regions';
import type { SheetPlan } from '@/src/plans/actionPlan';
import { formatPlanField, formatRevisionDate } from '@/src/plans/formatPlanField';
import { PLAN_FIELDS } from '@/src/plans/planForm';

import { fitFontSizePt, type TextBox } from './fitFontSize';
import { renderQrSvg } from './renderQrSvg';
import { SHEET_STYLES } from './sheetStyles';
import { SHEET_PARTIALS, SHEET_TEMPLATE } from './sheetTemplate';
import { TEXT_BOXES, type TextBoxName } from './textBoxes';

// A browser would break a link at its punctuation, into more lines than `fitFontSizePt` counts.
const UNSPACED_RUN = /[!-~]{20}/;

interface FittedField extends TextBox {
  label: string;
  text: string;
  fontSizePt: number;
  lineBreak: 'auto' | 'anywhere';
}

function fitField(plan: SheetPlan, fieldName: TextBoxName): FittedField {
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
    hotlineLabel: findHotlineLabel(plan.regionCode, plan.hotlineNumber),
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
