// Uses the built web page from disk, prints it, and reads the paper back with independent tools.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import {
  createPlanAtLimits,
  createProsePlanAtLimits,
  listCharacters,
} from '@/__tests__/support/planFixtures';
import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { decodePlanPayload } from '@/src/plans/planPayload';
import { renderSheetDocument } from '@/src/plans/sheet/renderSheet';

import { buildPage, fillForm, getField, PAGE_URL } from './support/sheetGenerator';

const RASTER_DPI = 150;
const REVISION_TIME = '2027-01-09T12:00:00.000Z';

const PLANS_BY_DESCRIPTION = {
  'a typical plan': SAMPLE_PLAN,
  'Chinese at every limit': createPlanAtLimits(listCharacters(0x4e00, 0x9fa5)),
  'Arabic at every limit': createPlanAtLimits(listCharacters(0x0627, 0x063a)),
  'Thai at every limit': createPlanAtLimits(listCharacters(0x0e01, 0x0e2e)),
  'wide Cyrillic at every limit': createPlanAtLimits([...'ЖШЩЮЫ']),
  'Tamil prose at every limit': createProsePlanAtLimits('ஆக்சிஜன் உருளை இடதுபுற இருக்கையின் கீழே.'),
  'Malayalam prose at every limit': createProsePlanAtLimits('ഓക്സിജൻ സിലിണ്ടർ ബെഞ്ചിനടിയിൽ ഉണ്ട്.'),
  'Russian capitals at every limit': createProsePlanAtLimits(
    'КИСЛОРОД ПОД СКАМЕЙКОЙ ЛЕВОГО БОРТА.',
  ),
  'wide Latin at every limit': createPlanAtLimits([...'WM@']),
  'link-like punctuation at every limit': createPlanAtLimits(listCharacters(0x21, 0x7e)),
  'mixed scripts at every limit': createPlanAtLimits([
    ...listCharacters(0x1401, 0x166c),
    ...listCharacters(0x3400, 0x4db5),
    ...listCharacters(0x4e00, 0x9fa5),
    ...listCharacters(0xac00, 0xd7a3),
  ]),
};

async function printAndScan(page) {
  const pdfPath = test.info().outputPath('sheet.pdf');
  const imagePrefix = test.info().outputPath('sheet');
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  execFileSync('pdftoppm', [
    '-r',
    `${RASTER_DPI}`,
    '-gray',
    '-png',
    '-singlefile',
    pdfPath,
    imagePrefix,
  ]);

  const image = PNG.sync.read(readFileSync(`${imagePrefix}.png`));
  const code = jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
  expect(code, 'QR code on the rasterised page').not.toBeNull();
  const { topLeftCorner, topRightCorner } = code.location;
  return {
    pdfInfo: execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' }),
    qrWidthMm: ((topRightCorner.x - topLeftCorner.x) / RASTER_DPI) * 25.4,
    plan: decodePlanPayload(code.data),
  };
}

/** The text of each field that leaves its box, and of the sheet if it leaves the page. */
async function findOverflowingTexts(page) {
  await page.emulateMedia({ media: 'print' });
  return page.locator('.sheet').evaluate((sheet) => {
    const fields = [...sheet.querySelectorAll('.fitted > bdi')].filter(
      (text) => text.offsetHeight > text.parentElement.offsetHeight + 1,
    );
    const overflowingElements = sheet.scrollHeight > sheet.clientHeight ? [sheet] : fields;
    return overflowingElements.map(({ textContent }) => textContent);
  });
}

async function expectScannableA5Page(page, expectedPlan) {
  const { pdfInfo, qrWidthMm, plan } = await printAndScan(page);

  expect(pdfInfo).toMatch(/^Pages: +1$/m);
  expect(pdfInfo).toMatch(/^Page size: .*\(A5\)$/m);
  expect(qrWidthMm).toBeGreaterThanOrEqual(45);
  expect(plan).toEqual(expectedPlan);
  expect(await findOverflowingTexts(page)).toEqual([]);
}

test.use({ viewport: { width: 1280, height: 800 } });

test.describe('web page', () => {
  test.beforeAll(buildPage);

  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime(REVISION_TIME);
    await page.goto(PAGE_URL);
  });

  for (const [description, plan] of Object.entries(PLANS_BY_DESCRIPTION)) {
    test(`prints ${description} as one scannable A5 page`, async ({ page }) => {
      await fillForm(page, plan);

      await expectScannableA5Page(page, { ...plan, updatedAt: REVISION_TIME });
    });
  }

  test('requests nothing but its own file', async ({ page }) => {
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await page.reload();
    await fillForm(page, SAMPLE_PLAN);

    expect(requestedUrls).toEqual([PAGE_URL]);
  });

  test('prefills the numbers of the chosen region', async ({ page }) => {
    await getField(page, 'regionCode').selectOption('Australia');

    await expect(getField(page, 'localNumber')).toHaveValue('000');
  });

  test('opens the print dialog for a complete form', async ({ page }) => {
    await page.evaluate(() => (window.print = () => (document.title = 'printed')));
    await fillForm(page, SAMPLE_PLAN);

    await page.getByRole('button', { name: 'Print' }).click();

    await expect(page).toHaveTitle('printed');
  });

  test('moves to the first error when Print is pressed too early', async ({ page }) => {
    await fillForm(page, { ...SAMPLE_PLAN, localNumber: '*123#' });

    await page.getByRole('button', { name: 'Print' }).click();

    await expect(getField(page, 'localNumber')).toBeFocused();
    await expect(getField(page, 'localNumber')).toHaveAccessibleDescription(/digits only/);
  });

  test('replaces an excluded hotline in one click', async ({ page }) => {
    await fillForm(page, { ...SAMPLE_PLAN, hotlineNumber: '0039 06 4211 8685' });

    await page.getByRole('button', { name: 'Use +39 06 4211 5685' }).click();

    await expect(page.getByRole('article')).toContainText('+39 06 4211 5685');
  });

  test('keeps an excluded hotline off the sheet', async ({ page }) => {
    await fillForm(page, { ...SAMPLE_PLAN, hotlineNumber: '+39 06 4211 8685' });

    await expect(page.getByRole('article')).not.toContainText('8685');
  });

  test("starts another boat with the centre's numbers but no equipment", async ({ page }) => {
    await fillForm(page, SAMPLE_PLAN);

    await page.getByRole('button', { name: 'Add another boat' }).click();

    await expect(getField(page, 'localNumber')).toHaveValue('123');
    await expect(getField(page, 'oxygenLocation')).toBeEmpty();
  });

  test("keeps each boat's sheet for a later revision", async ({ page }) => {
    await fillForm(page, SAMPLE_PLAN);
    await page.getByRole('button', { name: 'Add another boat' }).click();
    await fillForm(page, { ...SAMPLE_PLAN, siteOrVessel: 'Sea Serpent', oxygenLocation: 'Stern' });

    await page.reload();
    await expect(getField(page, 'oxygenLocation')).toHaveValue(SAMPLE_PLAN.oxygenLocation);

    await page.getByRole('button', { name: 'Sea Serpent' }).click();
    await expect(getField(page, 'oxygenLocation')).toHaveValue('Stern');
  });

  test('reports an exceeded limit while typing', async ({ page }) => {
    await getField(page, 'name').fill('x'.repeat(41));

    await expect(page.getByText('41 / 40')).toBeVisible();
    await expect(getField(page, 'name')).toHaveAccessibleDescription(/40 characters/);
  });

  test('previews typed markup as text', async ({ page }) => {
    await getField(page, 'name').fill('<b>Heron</b>');

    await expect(page.getByRole('article')).toContainText('<b>Heron</b>');
  });

  test('keeps the form across a reload', async ({ page }) => {
    await getField(page, 'name').fill('Heron');

    await page.reload();

    await expect(getField(page, 'name')).toHaveValue('Heron');
  });

  test('deletes a sheet after confirmation', async ({ page }) => {
    await getField(page, 'name').fill('Heron');
    page.once('dialog', (dialog) => dialog.accept());

    await page.getByRole('button', { name: 'Delete sheet' }).click();

    await expect(getField(page, 'name')).toBeEmpty();
  });
});

test.describe("the app's sheet document, in system fonts", () => {
  for (const [description, fields] of Object.entries(PLANS_BY_DESCRIPTION)) {
    test(`prints ${description} as one scannable A5 page`, async ({ page }) => {
      const plan = { ...fields, updatedAt: REVISION_TIME };
      await page.setContent(renderSheetDocument(plan));

      await expectScannableA5Page(page, plan);
    });
  }
});
