// The web page's script: connects the form to validation, the preview and printing.
import { getPrefilledNumber, NUMBER_FIELD_NAMES } from '@/src/plans/bundledNumbers';
import {
  createPlanDraft,
  PLAN_FIELD_NAMES,
  type PlanDraft,
  type PlanFieldName,
} from '@/src/plans/planForm';
import { planDraftSchema } from '@/src/plans/planSchema';

import { loadDraft, saveDraft } from './draftStorage';
import {
  getControl,
  getElement,
  isOverLimit,
  showDraftValues,
  showFieldFeedback,
} from './formControls';
import { scalePreviewOnResize, showPreview } from './preview';

let draft = loadDraft();
let isDraftStored = true;
const touchedFieldNames = new Set(PLAN_FIELD_NAMES.filter((fieldName) => draft[fieldName] !== ''));

/** The first error of each invalid field, in the form's order. */
function getErrorMessages(): Map<PlanFieldName, string> {
  const issues = planDraftSchema.safeParse(draft).error?.issues ?? [];
  const errorMessages = new Map<PlanFieldName, string>();
  for (const fieldName of PLAN_FIELD_NAMES) {
    const issue = issues.find(({ path }) => path[0] === fieldName);
    if (issue) errorMessages.set(fieldName, issue.message);
  }
  return errorMessages;
}

function renderPage(): void {
  const errorMessages = getErrorMessages();
  showDraftValues(draft);
  for (const fieldName of PLAN_FIELD_NAMES) {
    const isErrorShown = touchedFieldNames.has(fieldName) || isOverLimit(draft, fieldName);
    showFieldFeedback(draft, fieldName, isErrorShown ? errorMessages.get(fieldName) : undefined);
  }
  showPreview(draft, errorMessages.size);
}

function setDraft(nextDraft: PlanDraft): void {
  draft = nextDraft;
  isDraftStored = saveDraft(draft);
  renderPage();
}

function changeField(fieldName: PlanFieldName, value: string): void {
  const nextDraft = { ...draft, [fieldName]: value };
  if (fieldName === 'regionCode') {
    for (const numberFieldName of NUMBER_FIELD_NAMES) {
      nextDraft[numberFieldName] = getPrefilledNumber(draft, numberFieldName, value);
    }
  }
  setDraft(nextDraft);
}

function markFieldsTouched(fieldNames: PlanFieldName[]): void {
  fieldNames.forEach((fieldName) => touchedFieldNames.add(fieldName));
  renderPage();
}

function printSheet(event: Event): void {
  event.preventDefault();
  markFieldsTouched(PLAN_FIELD_NAMES);
  const [invalidFieldName] = getErrorMessages().keys();
  if (invalidFieldName) getControl(invalidFieldName).focus();
  else window.print();
}

function clearForm(event: Event): void {
  event.preventDefault();
  if (!window.confirm('Clear everything you have typed?')) return;
  touchedFieldNames.clear();
  setDraft(createPlanDraft());
}

for (const fieldName of PLAN_FIELD_NAMES) {
  const control = getControl(fieldName);
  control.addEventListener('input', () => changeField(fieldName, control.value));
  control.addEventListener('change', () => markFieldsTouched([fieldName]));
}
getElement('form').addEventListener('submit', printSheet);
getElement('form').addEventListener('reset', clearForm);
window.addEventListener('beforeunload', (event) => {
  if (!isDraftStored) event.preventDefault();
});
scalePreviewOnResize();
renderPage();
