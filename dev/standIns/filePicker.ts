import type { FilePicker } from '../../src/services/types';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const { name } = file;
    if (file.size > maxByteCount) {
      return { name, failure: 'too_large' };
    }
    const bytes = await file.arrayBuffer();
    try {
      return { name, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
    } catch {
      return { name, failure: 'not_utf8' };
    }
  },
};
