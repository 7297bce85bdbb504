import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { replaceLoneSurrogates } from '../../domain/text';
import type { Exporter, ShareOutcome } from '../types';

const MIME_TYPES: Record<string, string> = {
  '.csv': 'text/csv',
  '.json': 'application/json',
  '.png': 'image/png',
  '.txt': 'text/plain',
};

function getMimeType(filename: string): string {
  const mimeType = MIME_TYPES[filename.slice(filename.lastIndexOf('.'))];
  if (!mimeType) {
    throw new Error(`filename "${filename}" must end in ${Object.keys(MIME_TYPES).join(', ')}`);
  }
  return mimeType;
}

async function shareFile(
  filename: string,
  contents: string,
  encoding: 'utf8' | 'base64',
): Promise<ShareOutcome> {
  const type = getMimeType(filename);
  // The FileProvider of react-native-share serves the internal cache. The file is not deleted
  // afterwards, because the receiving app may read it after the share sheet has closed.
  const path = `${CachesDirectoryPath}/${filename}`;
  await writeFile(path, contents, encoding);
  const result = await Share.open({ url: `file://${encodeURI(path)}`, type, failOnCancel: false });
  return result.success ? 'shared' : 'cancelled';
}

export const exporter: Exporter = {
  // The UTF-8 encoder of react-native-fs throws on an unpaired surrogate.
  share: (filename, text) => shareFile(filename, replaceLoneSurrogates(text), 'utf8'),
  shareImage: (filename, base64Png) => shareFile(filename, base64Png, 'base64'),
};
