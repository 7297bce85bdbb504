// Usage: npm run screenshots -- [PATTERN]
// Writes build/screenshots/<variant>/<scene>.png for each path that matches the regular expression.
import { availableParallelism } from 'node:os';

import type { Browser } from '@playwright/test';

import { LANGUAGES, type Language } from '../src/domain/types';
import { ALL_SCENES } from './preview/allScenes';
import { LOCALES, PreviewDriver, TIME_ZONE } from './preview/previewDriver';
import { runWithProductionPreview } from './preview/productionPreview';
import { showScene, type Scene } from './preview/scene';

const OUTPUT_DIRECTORY = 'build/screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEVICES = [
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 1 },
  { width: 430, height: 932, fontScale: 1 },
  { width: 320, height: 693, fontScale: 2 },
];

type Capture = {
  path: string;
  scene: Scene;
  language: Language;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  device: (typeof DEVICES)[number];
};

function listCaptures(): Capture[] {
  return DEVICES.flatMap(device =>
    LANGUAGES.flatMap(language =>
      COLOR_SCHEMES.flatMap(colorScheme => {
        const variant = `${device.width}-font${device.fontScale * 100}-${language}-${colorScheme}`;
        return ALL_SCENES.map(scene => {
          const path = `${OUTPUT_DIRECTORY}/${variant}/${scene.name}.png`;
          return { path, scene, language, colorScheme, device };
        });
      }),
    ),
  );
}

async function saveScreenshot(browser: Browser, baseURL: string, capture: Capture): Promise<void> {
  const { path, scene, language, colorScheme, device } = capture;
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    locale: LOCALES[language],
    timezoneId: TIME_ZONE,
    viewport: { width: device.width, height: device.height },
    deviceScaleFactor: 2,
  });
  try {
    await showScene(new PreviewDriver(page, language), scene, device.fontScale);
    await page.screenshot({ path });
  } catch (error) {
    console.error(`Could not capture ${path}:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

runWithProductionPreview(async (browser, baseURL) => {
  const pattern = new RegExp(process.argv[2] ?? '');
  const queue = listCaptures().filter(capture => pattern.test(capture.path));
  console.log(`Capturing ${queue.length} screenshots into ${OUTPUT_DIRECTORY}`);
  async function drainQueue(): Promise<void> {
    for (let capture = queue.shift(); capture; capture = queue.shift()) {
      await saveScreenshot(browser, baseURL, capture);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
});
