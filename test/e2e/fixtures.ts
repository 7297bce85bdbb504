import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { PreviewDriver } from '../../scripts/preview/previewDriver';

// react-native-gesture-handler asks for the native animation driver, which a browser lacks.
const LIBRARY_WARNING = /`useNativeDriver` is not supported/;

/** Every test also fails on a console warning, an uncaught error or a request by the app. */
export const test = base.extend({
  driver: async ({ page, baseURL, locale }, runTest) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()) && !LIBRARY_WARNING.test(message.text())) {
        faults.push(message.text());
      }
    });
    page.on('request', request => {
      const isRemote = request.url().startsWith('http') && !request.url().startsWith(baseURL);
      if (isRemote || ['fetch', 'xhr', 'ping'].includes(request.resourceType())) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    await runTest(new PreviewDriver(page, locale.startsWith('zh') ? 'zh' : 'en'));
    expect(faults).toEqual([]);
  },
});

export async function downloadFile(driver, buttonName) {
  const pendingDownload = driver.page.waitForEvent('download');
  await driver.pressButton(buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export { expect };
