import type { ProgressCallback } from './types';

export const CHUNK_SIZE = 1000;

/** Maps `items` one chunk at a time, and awaits `onProgress` after each chunk. */
export async function mapChunks<Item, Output>(
  items: readonly Item[],
  mapChunk: (chunk: Item[]) => Output,
  onProgress: ProgressCallback,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    const endIndex = Math.min(startIndex + CHUNK_SIZE, items.length);
    outputs.push(mapChunk(items.slice(startIndex, endIndex)));
    await onProgress(endIndex / items.length);
  }
  return outputs;
}

/** Visits `items` in order, and awaits `onProgress` after each chunk. */
export async function visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  await mapChunks(items, chunk => chunk.forEach(visitItem), onProgress);
}

/** Reports one phase's progress as the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressCallback,
  start: number,
  end: number,
): ProgressCallback {
  return fraction => onProgress(start + fraction * (end - start));
}
