// Runs the real expo-audio adapter on the bundled WAV files, which the Jest stand-in cannot.
import { expect, test } from '@playwright/test';

import { openPreview, pressControl } from './support/preview';

function listPlayingFiles(page) {
  return page.evaluate(() =>
    [...window.playedElements]
      .filter((element) => !element.paused && element.currentTime > 0)
      .map((element) => decodeURIComponent(element.src).match(/[\w-]+\.wav/)[0]),
  );
}

test('the sound follows a session from the opening breaths to Stop', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedElements = new Set();
    HTMLMediaElement.prototype.play = function recordPlay() {
      window.playedElements.add(this);
      return play.call(this);
    };
  });
  await openPreview(page);
  await pressControl(page, /^Not responding/);

  await pressControl(page, 'No: from the water, or a child');
  await expect.poll(() => listPlayingFiles(page)).toEqual(['opening-breaths.wav']);
  await expect.poll(() => listPlayingFiles(page), { timeout: 20_000 }).toEqual(['cycle-110.wav']);

  await page.getByRole('button', { name: 'Stop', exact: true }).dblclick();
  await expect.poll(() => listPlayingFiles(page)).toEqual([]);
});
