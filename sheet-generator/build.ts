// Builds the dive centres' web page as one HTML file with its script, styles and fonts inlined.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import Mustache from 'mustache';

import { searchRegions } from '@/src/emergencyNumbers/searchRegions';
import {
  getMaxTextLength,
  PLAN_FIELDS,
  PLAN_SECTIONS,
  type PlanFieldName,
} from '@/src/plans/planForm';
import { SHEET_STYLES } from '@/src/plans/sheet/sheetStyles';
import { darkPalette, lightPalette, radius } from '@/src/ui/tokens';

const OUTPUT_PATH = path.join(__dirname, '../dist/sheet-generator/index.html');

function readSourceFile(fileName: string): string {
  return readFileSync(path.join(__dirname, fileName), 'utf8');
}

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles[0].text;
}

function createFieldView(fieldName: PlanFieldName): object {
  const { kind, ...definition } = PLAN_FIELDS[fieldName];
  // Mustache has no comparisons, so the template tests `kind.phone` and the like.
  return {
    ...definition,
    fieldName,
    kind: { [kind]: true },
    maxLength: getMaxTextLength(fieldName),
  };
}

const script = bundleFile('main.ts');
const view = {
  script,
  scriptHash: createHash('sha256').update(script).digest('base64'),
  pageStyles: bundleFile('page.css'),
  sheetStyles: SHEET_STYLES,
  lightPalette,
  darkPalette,
  radius,
  regions: searchRegions(''),
  sections: PLAN_SECTIONS.map((section, index) => ({
    ...section,
    number: index + 1,
    fields: section.fieldNames.map(createFieldView),
  })),
};
const partials = {
  field: readSourceFile('field.mustache'),
  palette: readSourceFile('palette.mustache'),
  controlAttributes:
    'id="{{fieldName}}" aria-describedby="{{fieldName}}-message"{{#isRequired}} required{{/isRequired}}',
};

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, Mustache.render(readSourceFile('page.mustache'), view, partials));
console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_PATH)}`);
