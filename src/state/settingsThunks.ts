import type { Settings } from '../domain/settings';
import type { AsyncThunk } from './appStore';
import { getSaveFailureCode, messageShown } from './noticesSlice';
import { contentsWritten } from './storeActions';

type SettingsPatch = Partial<Settings>;

/** A function `patch` receives the freshly read row. */
export function updateSettings(
  patch: SettingsPatch | ((stored: Settings) => SettingsPatch),
): AsyncThunk {
  return async (dispatch, _, { store }) => {
    const createPatch = typeof patch === 'function' ? patch : () => patch;
    dispatch(contentsWritten(await store.put({ collection: 'goals', createPatch })));
  };
}

/** For a change made outside a form: a failure becomes a notice. */
export function updateSettingsOrReport(patch: SettingsPatch): AsyncThunk {
  return async dispatch => {
    try {
      await dispatch(updateSettings(patch));
    } catch (error) {
      dispatch(messageShown(getSaveFailureCode(error)));
    }
  };
}
