// Prints the report's HTML to PDF in Chromium and reads its text back.
import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import {
  createLargeIncident,
  createSampleIncident,
  createSampleTime,
  createTypicalIncident,
} from '@/dev/samples/sampleIncidents';
import { buildReportDocument } from '@/src/report/buildReportDocument';

const MARKUP_TEXT = '<script>document.body.remove()</script>';
const largeIncident = createLargeIncident(500, `${MARKUP_TEXT} Ныряльщик 潜水员`);

/** Returns the text of each page, with white space collapsed. */
async function printReport(page, incident) {
  const { html } = buildReportDocument({
    incident,
    now: createSampleTime(30),
    depthUnit: 'metres',
    attachedDives: [],
    diveSectionHtml: '',
  });
  const pdfPath = test.info().outputPath('report.pdf');
  await page.setContent(html);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

test('an empty incident prints on one page', async ({ page }) => {
  expect(await printReport(page, createSampleIncident())).toEqual([
    expect.stringContaining('No entries were recorded'),
  ]);
});

test('page one of a typical incident has the essentials', async ({ page }) => {
  const [firstPage] = await printReport(page, createTypicalIncident());
  const expectedTexts = [
    'Blue wetsuit',
    'UTC+02:00',
    '26.3130° N',
    'Tingling in the left leg',
    '13:50',
    '28 metres',
    'From 14:03',
    'Strength at 14:09: Left leg',
    'Keep on oxygen, head for port',
  ];
  expect(expectedTexts.filter((text) => !firstPage.includes(text))).toEqual([]);
});

test('the summary of 500 events ends on page one', async ({ page }) => {
  const [firstPage] = await printReport(page, largeIncident);
  expect(firstPage).toMatch(/Doctor's instructions.*Not a medical device/);
});

test('the timeline of 500 events prints every entry', async ({ page }) => {
  const pages = await printReport(page, largeIncident);
  expect(pages.join(' ').match(/\d\d:\d\d:\d\d/g)).toHaveLength(500);
});

test('a 5,000-character note prints to its end', async ({ page }) => {
  expect((await printReport(page, largeIncident)).join(' ')).toContain('Note end');
});

test('markup and non-Latin text print as typed', async ({ page }) => {
  const [firstPage] = await printReport(page, largeIncident);
  expect(firstPage).toContain(largeIncident.casualtyLabel);
});
