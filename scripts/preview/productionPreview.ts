import { chromium, type Browser } from '@playwright/test';
import { build, preview } from 'vite';

import { getLaunchOptions } from './chromium';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;

/** Builds the preview for production, and serves it to a browser while `task` runs. */
export async function runWithProductionPreview(
  task: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  await build(VITE_OPTIONS);
  const server = await preview(VITE_OPTIONS);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await task(browser, server.resolvedUrls!.local[0]!);
  } finally {
    await browser.close();
    await server.close();
  }
}
