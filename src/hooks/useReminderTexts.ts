import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderTexts } from '../state/reminderThunks';

export function useReminderTexts(): ReminderTexts {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      title: t('notifications.reminderTitle'),
      body: t('notifications.reminderBody'),
      channelName: t('notifications.reminderChannel'),
    }),
    [t],
  );
}
