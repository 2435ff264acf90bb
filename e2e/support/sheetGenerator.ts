// Builds and drives the dive centres' web page.
import { execSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import { PLAN_FIELD_NAMES, PLAN_FIELDS } from '@/src/plans/planForm';

export const PAGE_URL = pathToFileURL('dist/sheet-generator/index.html').href;

export function buildPage() {
  execSync('npm run sheet-generator:build');
}

export function getField(page, fieldName) {
  return page.getByLabel(PLAN_FIELDS[fieldName].label, { exact: true });
}

export async function fillForm(page, plan) {
  for (const fieldName of PLAN_FIELD_NAMES) {
    const field = getField(page, fieldName);
    if (fieldName === 'regionCode') await field.selectOption(plan.regionCode);
    else await field.fill(plan[fieldName]);
  }
}
