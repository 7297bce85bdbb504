import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Uses the Chromium at `CHROMIUM_PATH`, or else the one on PATH. Playwright downloads none. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
      encoding: 'utf8',
    }).trim();
  return { executablePath };
}
