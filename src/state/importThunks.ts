import { v4 as createUuid } from 'uuid';

import { planImport } from '../domain/transfer/planImport';
import { scaleProgress } from '../domain/transfer/progress';
import { readImportFile } from '../domain/transfer/readImportFile';
import type {
  DateOrder,
  ImportFile,
  ImportReadResult,
  ImportSummary,
  ProgressCallback,
} from '../domain/transfer/types';
import type { AsyncThunk } from './appStore';
import { selectCustomDrinks, selectLanguage, selectUserData } from './selectors';
import { contentsWritten } from './storeActions';

/** Reading takes most of a preview's time; comparing with the log takes the rest. */
const READING_SHARE = 0.8;

export type ImportPreview =
  | Exclude<ImportReadResult, { status: 'ready' }>
  | { status: 'ready'; file: ImportFile; summary: ImportSummary };

/** Reads a backup or CSV file and compares it with the log. Writes nothing. */
export function previewImport(
  text: string,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressCallback,
): AsyncThunk<ImportPreview> {
  return async (_, getState) => {
    const options = {
      customDrinks: selectCustomDrinks(getState()),
      language: selectLanguage(getState()),
      now: new Date(),
      dateOrder,
      createId: () => createUuid(),
    };
    const result = await readImportFile(text, options, scaleProgress(onProgress, 0, READING_SHARE));
    if (result.status !== 'ready') {
      return result;
    }
    const onPlanProgress = scaleProgress(onProgress, READING_SHARE, 1);
    const { summary } = await planImport(result.file, selectUserData(getState()), onPlanProgress);
    return { ...result, summary };
  };
}

/** Merges `file` with the freshly read data, in one atomic write. */
export function applyImport(file: ImportFile, onProgress: ProgressCallback): AsyncThunk {
  return async (dispatch, _, { store }) => {
    const contents = await store.putBatch(
      async stored => (await planImport(file, stored, onProgress)).batch,
    );
    dispatch(contentsWritten(contents));
  };
}
