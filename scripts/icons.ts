import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { COLORS } from '../src/theme/colors';
import { ICON_SPECS, type IconSpec } from './native/iconSpecs';
import { getLaunchOptions } from './preview/chromium';

function createIconHtml({ artwork, artworkScale, background }: IconSpec): string {
  const artworkSvg = readFileSync(`scripts/native/artwork/${artwork}.svg`, 'utf8');
  const backgroundHtml = background
    ? `<div style="inset: ${background.inset}%; border-radius: ${background.radius}%"></div>`
    : '';
  return `
    <style>
      div { position: fixed; background: ${COLORS.light.primaryContainer} }
      svg { position: fixed; inset: 0; margin: auto; width: ${artworkScale * 100}% }
    </style>
    ${backgroundHtml}${artworkSvg}`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.pixelSize, height: spec.pixelSize });
      await page.setContent(createIconHtml(spec));
      // Chromium omits the alpha channel of a fully opaque image, as the App Store requires.
      await page.screenshot({ path: spec.outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${ICON_SPECS.length} icons`);
}

renderIcons();
