// Shows the live A5 preview, which is also the element that the browser prints.
import { isNumberField } from '@/src/plans/bundledNumbers';
import { normalizePlanDraft } from '@/src/plans/normalizePlanDraft';
import type { PlanDraft, PlanFieldName } from '@/src/plans/planForm';
import { renderQrSvg } from '@/src/plans/sheet/renderQrSvg';
import { renderSheetMarkup } from '@/src/plans/sheet/renderSheet';
import { formatCount } from '@/src/text/formatCount';

import { getElement, showLiveText } from './formControls';

const SHEET_WIDTH_PX = (148 / 25.4) * 96;

export function showPreview(draft: PlanDraft, invalidFieldNames: PlanFieldName[]): void {
  const isValid = invalidFieldNames.length === 0;
  const plan = { ...normalizePlanDraft(draft), updatedAt: new Date().toISOString() };
  // The browser's own Print command skips validation, and must not print a rejected number.
  for (const fieldName of invalidFieldNames.filter(isNumberField)) plan[fieldName] = '';
  getElement('preview').innerHTML = renderSheetMarkup(plan, isValid ? renderQrSvg(plan) : null);

  const status = getElement('status');
  showLiveText(
    status,
    isValid ? 'Ready to print' : `${formatCount(invalidFieldNames.length, 'field')} to finish`,
  );
  status.classList.toggle('ready', isValid);
}

export function scalePreviewOnResize(): void {
  const preview = getElement('preview');
  const observer = new ResizeObserver(() => {
    preview.style.setProperty('--preview-scale', String(preview.clientWidth / SHEET_WIDTH_PX));
  });
  observer.observe(preview);
}
