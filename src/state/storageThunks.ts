import { toDateKey } from '../domain/dates';
import { isUnreadable } from '../services/store/contents';
import type { StorageProblem } from '../services/store/types';
import type { AsyncThunk } from './appStore';
import { messageShown, noticeDismissed } from './noticesSlice';
import { selectHasUnreadableKey, selectProblems, selectUndismissedProblems } from './selectors';
import { updateSettings } from './settingsThunks';
import { problemsDismissed } from './storageSlice';
import { contentsLoaded, contentsWritten } from './storeActions';

export function loadUserData(): AsyncThunk {
  return async (dispatch, _, { store }) => {
    dispatch(contentsLoaded(await store.list()));
  };
}

export function retryLoading(): AsyncThunk {
  return async (dispatch, getState) => {
    await dispatch(loadUserData());
    dispatch(
      selectHasUnreadableKey(getState())
        ? messageShown('stillUnreadable')
        : noticeDismissed('message'),
    );
  };
}

/** A key that is still unreadable warns again at the next start; other problems stay dismissed. */
export function dismissProblems(): AsyncThunk {
  return async (dispatch, getState) => {
    const problems = selectUndismissedProblems(getState());
    dispatch(problemsDismissed(problems.map(problem => problem.id)));
    const permanentIds = problems.filter(problem => !isUnreadable(problem)).map(({ id }) => id);
    if (permanentIds.length > 0) {
      await dispatch(
        updateSettings(stored => ({
          dismissedProblemIds: [...stored.dismissedProblemIds, ...permanentIds],
        })),
      );
    }
  };
}

export function quarantineCorruptValues(): AsyncThunk {
  return async (dispatch, _, { store }) => {
    dispatch(contentsWritten(await store.quarantineCorruptValues()));
  };
}

export function hasDamagedText({ kind }: StorageProblem): boolean {
  return kind === 'corrupt' || kind === 'quarantined' || kind === 'hidden_records';
}

/** Shares the stored text of each damaged key, under a line with the key's name. */
export function shareRawData(): AsyncThunk {
  return async (_, getState, { store, exporter }) => {
    const sections = await Promise.all(
      selectProblems(getState())
        .filter(hasDamagedText)
        .map(async ({ key }) => `# ${key}\n${await store.get(key)}\n`),
    );
    await exporter.share(`cupful-raw-data-${toDateKey(new Date())}.txt`, sections.join('\n'));
  };
}
