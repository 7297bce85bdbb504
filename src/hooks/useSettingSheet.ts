import { useTranslation } from 'react-i18next';

import type { Settings } from '../domain/settings';
import { updateSettings } from '../state/settingsThunks';
import { useAppDispatch } from './redux';
import { useSubmit } from './useSubmit';

type SettingSheet = {
  failureMessage: string | undefined;
  /** Closes the sheet once the write has succeeded. */
  saveSettings: (patch: Partial<Settings>) => void;
};

export function useSettingSheet(onClose: () => void): SettingSheet {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failureCode, submitWrite } = useSubmit();
  return {
    failureMessage: failureCode ? t(`messages.${failureCode}`) : undefined,
    saveSettings: patch =>
      submitWrite(async () => {
        await dispatch(updateSettings(patch));
        onClose();
      }),
  };
}
