import type { Exporter, ShareOutcome } from '../../src/services/types';

async function downloadFile(filename: string, url: string): Promise<ShareOutcome> {
  const link = document.createElement('a');
  link.href = url;
  link.download = filename;
  link.click();
  return 'shared';
}

/** Downloads the file that the phone would pass to the share sheet. */
export const exporter: Exporter = {
  share: (filename, text) => downloadFile(filename, URL.createObjectURL(new Blob([text]))),
  shareImage: (filename, base64Png) => downloadFile(filename, `data:image/png;base64,${base64Png}`),
};
