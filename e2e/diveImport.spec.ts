import { expect, test } from '@playwright/test';

import { writeUddfDocument } from '@/__tests__/support/diveImport/xmlFixtures';
import { openPreview, openTab, pressControl } from '@/e2e/support/preview';

test('a file from the browser’s picker appears in the dive log', async ({ page }) => {
  await openPreview(page, { 'dive-file': 'pick-a-file' });
  await openTab(page, 'Dives');
  await pressControl(page, 'Add dives');
  await pressControl(page, /^Import a file/);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose files'),
  ]);
  await fileChooser.setFiles({
    name: 'log.uddf',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(writeUddfDocument()),
  });
  await pressControl(page, 'Done');

  await expect(page.getByRole('button', { name: /14 Mar/ })).toBeVisible();
});
