// Keeps each boat's form in the browser, so that a reload or next season's revision starts from it.
import { createPlanDraft, type PlanDraft } from '@/src/plans/planForm';

const STORAGE_KEY = 'topside.sheetDrafts';

/** Returns at least one draft. */
export function loadDrafts(): PlanDraft[] {
  try {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[{}]').map(createPlanDraft);
  } catch {
    return [createPlanDraft()];
  }
}

/** Returns false where the browser's privacy settings refuse storage. */
export function saveDrafts(drafts: PlanDraft[]): boolean {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(drafts));
    return true;
  } catch {
    return false;
  }
}
