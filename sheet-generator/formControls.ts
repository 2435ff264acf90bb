// Reads and writes the form's controls, counters and messages.
import {
  findNumberDifference,
  isNumberField,
  type NumberFieldName,
} from '@/src/plans/bundledNumbers';
import { isTooLongForSheet } from '@/src/plans/isTooLongForSheet';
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

/** The button's `value` is the suggested number. */
export function getSuggestionButton(fieldName: NumberFieldName): HTMLButtonElement {
  return getElement(`${fieldName}-suggestion`);
}

export function showDraftValues(draft: PlanDraft): void {
  for (const fieldName of PLAN_FIELD_NAMES) {
    const control = getControl(fieldName);
    // Assigning an unchanged value would end an input method's composition.
    if (control.value !== draft[fieldName]) control.value = draft[fieldName];
  }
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

  if (isNumberField(fieldName)) {
    const button = getSuggestionButton(fieldName);
    button.value = difference?.suggestedNumber ?? '';
    button.hidden = button.value === '';
    showLiveText(button, `Use ${button.value}`);
  }

  const maxLength = getMaxTextLength(fieldName);
  if (maxLength !== undefined) {
    const counter = getElement(`${fieldName}-counter`);
    counter.textContent = `${draft[fieldName].length} / ${maxLength}`;
    counter.classList.toggle('error', isTooLongForSheet(fieldName, draft[fieldName]));
  }
}

/** Skips an unchanged text, which a screen reader would otherwise repeat on every keystroke. */
export function showLiveText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}
