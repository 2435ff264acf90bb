// Reads and writes the form's controls, counters and messages.
import { findNumberDifference, isNumberField } from '@/src/plans/bundledNumbers';
import {
  getMaxTextLength,
  PLAN_FIELD_NAMES,
  type PlanDraft,
  type PlanFieldName,
} from '@/src/plans/planForm';

export function getElement<ElementType extends HTMLElement>(id: string): ElementType {
  const element = document.querySelector<ElementType>(`#${id}`);
  if (!element) throw new Error(`page has no element with id=${id}`);
  return element;
}

export function getControl(fieldName: PlanFieldName): HTMLInputElement {
  return getElement(fieldName);
}

export function showDraftValues(draft: PlanDraft): void {
  for (const fieldName of PLAN_FIELD_NAMES) {
    const control = getControl(fieldName);
    // Assigning an unchanged value would end an input method's composition.
    if (control.value !== draft[fieldName]) control.value = draft[fieldName];
  }
}

export function isOverLimit(draft: PlanDraft, fieldName: PlanFieldName): boolean {
  return draft[fieldName].length > (getMaxTextLength(fieldName) ?? Infinity);
}

export function showFieldFeedback(
  draft: PlanDraft,
  fieldName: PlanFieldName,
  errorMessage: string | undefined,
): void {
  const hasError = errorMessage !== undefined;
  const difference = isNumberField(fieldName) ? findNumberDifference(draft, fieldName) : null;
  const message = getElement(`${fieldName}-message`);
  showLiveText(message, errorMessage ?? difference?.message ?? '');
  message.classList.toggle('error', hasError);
  getControl(fieldName).setAttribute('aria-invalid', String(hasError));

  const maxLength = getMaxTextLength(fieldName);
  if (maxLength !== undefined) {
    const counter = getElement(`${fieldName}-counter`);
    counter.textContent = `${draft[fieldName].length} / ${maxLength}`;
    counter.classList.toggle('error', isOverLimit(draft, fieldName));
  }
}

/** Skips an unchanged text, which a screen reader would otherwise repeat on every keystroke. */
export function showLiveText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}
