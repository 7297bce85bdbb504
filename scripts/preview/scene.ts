import type { PreviewDriver } from './previewDriver';

/** One screen in one state: the preview's query string, and the steps that lead there. */
export type Scene = {
  name: string;
  query: string;
  time?: string;
  arrange?: (driver: PreviewDriver) => Promise<unknown>;
};

export const FRESH = '';
export const TYPICAL = 'sampleEntryCount=300';
export const CROWDED = 'sampleEntryCount=2000&scenario=crowded';
export const DAMAGED = `${TYPICAL}&scenario=damaged`;
export const FAILING_WRITE = `${TYPICAL}&scenario=failing-write`;

export async function showScene(
  driver: PreviewDriver,
  scene: Scene,
  fontScale?: number,
): Promise<void> {
  await driver.open(scene.query, { time: scene.time, fontScale });
  await scene.arrange?.(driver);
  await driver.waitForTransitions();
}
