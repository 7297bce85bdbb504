import { toDateKey } from '../domain/dates';
import { createBackup } from '../domain/transfer/backup';
import { createCsv } from '../domain/transfer/exportCsv';
import type { ProgressCallback } from '../domain/transfer/types';
import type { AsyncThunk } from './appStore';
import { messageShown } from './noticesSlice';
import { selectIsDataComplete, selectLanguage, selectLog, selectUserData } from './selectors';
import { updateSettingsOrReport } from './settingsThunks';

/** Resolves to whether the file was shared. A failure, or missing data, becomes a notice. */
function shareFile(
  name: string,
  extension: string,
  createText: () => Promise<string>,
): AsyncThunk<boolean> {
  return async (dispatch, getState, { exporter }) => {
    const isComplete = selectIsDataComplete(getState());
    const filename = `${name}-${toDateKey(new Date())}${isComplete ? '' : '-incomplete'}.${extension}`;
    try {
      const isShared = (await exporter.share(filename, await createText())) === 'shared';
      if (isShared && !isComplete) {
        dispatch(messageShown('exportIncomplete'));
      }
      return isShared;
    } catch {
      dispatch(messageShown('exportFailed'));
      return false;
    }
  };
}

export function exportCsv(onProgress: ProgressCallback): AsyncThunk {
  return async (dispatch, getState) => {
    const state = getState();
    await dispatch(
      shareFile('cupful', 'csv', () =>
        createCsv(selectLog(state), selectLanguage(state), onProgress),
      ),
    );
  };
}

export function exportBackup(onProgress: ProgressCallback): AsyncThunk {
  return async (dispatch, getState) => {
    const userData = selectUserData(getState());
    const options = { now: new Date(), isComplete: selectIsDataComplete(getState()) };
    const isShared = await dispatch(
      shareFile('cupful-backup', 'json', () => createBackup(userData, options, onProgress)),
    );
    if (isShared && options.isComplete) {
      await dispatch(updateSettingsOrReport({ lastBackupAt: options.now.toISOString() }));
    }
  };
}
