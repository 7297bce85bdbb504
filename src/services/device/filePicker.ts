import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { readFile, stat, unlink } from 'react-native-fs';

import type { FilePicker, PickedFile } from '../types';

// The original name may contain characters that react-native-fs parses as URI syntax on Android.
const COPY_FILENAME = 'import';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Providers disagree on the MIME type of CSV. In `open` mode, keepLocalCopy would move the
    // user's original file on iOS.
    const [document] = await pick({ mode: 'import', type: types.allFiles });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Resolves to the path of the copy, which is the only file in a new directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILENAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for "${uri}": ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function readCopy(path: string, name: string, maxByteCount: number): Promise<PickedFile> {
  // Some Android providers report no size, so the copy is measured as well.
  if ((await stat(path)).size > maxByteCount) {
    return { name, failure: 'too_large' };
  }
  try {
    return { name, text: await readFile(path, 'utf8') };
  } catch (error) {
    // Native I/O errors have a `code`; errors from the JavaScript UTF-8 decoder do not.
    if (isErrorWithCode(error)) {
      throw error;
    }
    return { name, failure: 'not_utf8' };
  }
}

export const filePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const name = document.name ?? '';
    if (document.size === 0) {
      // keepLocalCopy reports an empty file as an error on Android.
      return { name, text: '' };
    }
    if ((document.size ?? 0) > maxByteCount) {
      return { name, failure: 'too_large' };
    }
    const path = await copyToCache(document.uri);
    try {
      return await readCopy(path, name, maxByteCount);
    } finally {
      await unlink(path.slice(0, path.lastIndexOf('/')));
    }
  },
};
