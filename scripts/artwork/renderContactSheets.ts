// Renders contact sheets of the illustrations, for review by eye, into dist/contact-sheets/.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '@/scripts/chromiumLaunchOptions';
import { darkPalette, lightPalette, type Palette, radius } from '@/src/ui/tokens';

const INPUT_DIRECTORY = 'assets/illustrations';
const OUTPUT_DIRECTORY = 'dist/contact-sheets';
const IMAGES_PER_SHEET = 12;

function buildFigureHtml(fileName: string): string {
  const markup = readFileSync(path.join(INPUT_DIRECTORY, fileName), 'utf8');
  return `<div>${markup}${path.basename(fileName, '.svg')}</div>`;
}

function buildSheetHtml(fileNames: string[], palette: Palette): string {
  return `<!doctype html>
    <style>
      body { display: grid; grid-template-columns: repeat(3, max-content); gap: 8px 12px; }
      body { background: ${palette.surface}; color: ${palette.text}; font: 13px sans-serif; }
      svg { display: block; background: ${palette.illustrationPanel}; border-radius: ${radius.icon}px; }
    </style>
    ${fileNames.map(buildFigureHtml).join('')}`;
}

async function renderContactSheets(nameFilter: string, palette: Palette): Promise<void> {
  const fileNames = readdirSync(INPUT_DIRECTORY).filter((name) => name.includes(nameFilter));
  if (fileNames.length === 0)
    throw new Error(`No file name in ${INPUT_DIRECTORY} contains nameFilter="${nameFilter}"`);

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage({
      viewport: { width: 1018, height: 220 },
      deviceScaleFactor: 2,
    });
    for (let offset = 0; offset < fileNames.length; offset += IMAGES_PER_SHEET) {
      const sheetFileNames = fileNames.slice(offset, offset + IMAGES_PER_SHEET);
      const outputPath = path.join(OUTPUT_DIRECTORY, `sheet-${offset / IMAGES_PER_SHEET + 1}.png`);
      await page.setContent(buildSheetHtml(sheetFileNames, palette));
      await page.screenshot({ path: outputPath, fullPage: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

const { values, positionals } = parseArgs({
  options: { dark: { type: 'boolean' } },
  allowPositionals: true,
});
void renderContactSheets(positionals[0] ?? '', values.dark ? darkPalette : lightPalette);
