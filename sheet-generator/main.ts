// The web page's script: connects the form to validation, the preview and printing.
import { getPrefilledNumber, NUMBER_FIELD_NAMES } from '@/src/plans/bundledNumbers';
import { isTooLongForSheet } from '@/src/plans/isTooLongForSheet';
import {
  createPlanDraft,
  PLAN_FIELD_NAMES,
  type PlanDraft,
  type PlanFieldName,
} from '@/src/plans/planForm';
import { planDraftSchema } from '@/src/plans/planSchema';

import { showDraftButtons } from './draftButtons';
import { loadDrafts, saveDrafts } from './draftStorage';
import {
  getControl,
  getElement,
  getSuggestionButton,
  showDraftValues,
  showFieldFeedback,
} from './formControls';
import { scalePreviewOnResize, showPreview } from './preview';

const drafts = loadDrafts();
let selectedIndex = 0;
let areDraftsStored = true;
let touchedFieldNames = new Set<PlanFieldName>();

/** The first error of each invalid field, in the form's order. */
function getErrorMessages(draft: PlanDraft): Map<PlanFieldName, string> {
  const issues = planDraftSchema.safeParse(draft).error?.issues ?? [];
  const errorMessages = new Map<PlanFieldName, string>();
  for (const fieldName of PLAN_FIELD_NAMES) {
    const issue = issues.find(({ path }) => path[0] === fieldName);
    if (issue) errorMessages.set(fieldName, issue.message);
  }
  return errorMessages;
}

function renderPage(): void {
  const draft = drafts[selectedIndex];
  const errorMessages = getErrorMessages(draft);
  showDraftButtons(drafts, selectedIndex, selectDraft);
  showDraftValues(draft);
  for (const fieldName of PLAN_FIELD_NAMES) {
    const isErrorShown =
      touchedFieldNames.has(fieldName) || isTooLongForSheet(fieldName, draft[fieldName]);
    showFieldFeedback(draft, fieldName, isErrorShown ? errorMessages.get(fieldName) : undefined);
  }
  showPreview(draft, [...errorMessages.keys()]);
}

function selectDraft(draftIndex: number): void {
  selectedIndex = draftIndex;
  touchedFieldNames = new Set(
    PLAN_FIELD_NAMES.filter((fieldName) => drafts[draftIndex][fieldName] !== ''),
  );
  renderPage();
}

function changeField(fieldName: PlanFieldName, value: string): void {
  const draft = drafts[selectedIndex];
  if (fieldName === 'regionCode') {
    for (const numberFieldName of NUMBER_FIELD_NAMES) {
      draft[numberFieldName] = getPrefilledNumber(draft, numberFieldName, value);
    }
  }
  draft[fieldName] = value;
  areDraftsStored = saveDrafts(drafts);
  renderPage();
}

function addDraft(): void {
  // A centre's boats share these. Equipment and radio details would be wrong on another boat.
  const { regionCode, localNumber, hotlineNumber, nearestChamber } = drafts[selectedIndex];
  drafts.push(createPlanDraft({ regionCode, localNumber, hotlineNumber, nearestChamber }));
  selectDraft(drafts.length - 1);
  getControl('name').focus();
}

function deleteDraft(): void {
  if (!window.confirm('Delete everything you have typed for this sheet?')) return;
  drafts.splice(selectedIndex, 1);
  if (drafts.length === 0) drafts.push(createPlanDraft());
  areDraftsStored = saveDrafts(drafts);
  selectDraft(0);
}

function markFieldsTouched(fieldNames: PlanFieldName[]): void {
  fieldNames.forEach((fieldName) => touchedFieldNames.add(fieldName));
  renderPage();
}

function printSheet(event: Event): void {
  event.preventDefault();
  markFieldsTouched(PLAN_FIELD_NAMES);
  const [invalidFieldName] = getErrorMessages(drafts[selectedIndex]).keys();
  if (invalidFieldName) getControl(invalidFieldName).focus();
  else window.print();
}

for (const fieldName of PLAN_FIELD_NAMES) {
  const control = getControl(fieldName);
  control.addEventListener('input', () => changeField(fieldName, control.value));
  control.addEventListener('change', () => markFieldsTouched([fieldName]));
}
for (const fieldName of NUMBER_FIELD_NAMES) {
  const button = getSuggestionButton(fieldName);
  button.addEventListener('click', () => {
    changeField(fieldName, button.value);
    getControl(fieldName).focus();
  });
}
getElement('form').addEventListener('submit', printSheet);
getElement('add-draft').addEventListener('click', addDraft);
getElement('delete-draft').addEventListener('click', deleteDraft);
window.addEventListener('beforeunload', (event) => {
  if (!areDraftsStored) event.preventDefault();
});
scalePreviewOnResize();
selectDraft(0);
