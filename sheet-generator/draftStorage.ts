// Keeps the form in the browser, so that a reload or next season's revision starts from it.
import { createPlanDraft, type PlanDraft } from '@/src/plans/planForm';

const STORAGE_KEY = 'topside.sheetDraft';

export function loadDraft(): PlanDraft {
  try {
    return createPlanDraft(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  } catch {
    return createPlanDraft();
  }
}

/** Returns false where the browser's privacy settings refuse storage. */
export function saveDraft(draft: PlanDraft): boolean {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
    return true;
  } catch {
    return false;
  }
}
