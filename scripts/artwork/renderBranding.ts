// Renders the app icons and the splash icon in assets/branding/ from their SVG sources.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '@/scripts/chromiumLaunchOptions';

const BRANDING_DIRECTORY = 'assets/branding';
const IMAGE_NAMES = ['icon', 'adaptive-icon-foreground', 'adaptive-icon-monochrome', 'splash-icon'];
const IMAGE_SIZE_PX = 1024;

async function renderBranding(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const imageName of IMAGE_NAMES) {
      const basePath = path.join(BRANDING_DIRECTORY, imageName);
      await page.goto(pathToFileURL(`${basePath}.svg`).href);
      await page.screenshot({ path: `${basePath}.png`, omitBackground: true });
      console.log(`${basePath}.png`);
    }
  } finally {
    await browser.close();
  }
}

void renderBranding();
