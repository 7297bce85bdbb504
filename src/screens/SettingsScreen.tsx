import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { DataSettings } from '../components/settings/DataSettings';
import { GeneralSettings } from '../components/settings/GeneralSettings';
import { GoalSettings } from '../components/settings/GoalSettings';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { Text } from '../components/Text';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {t('tabs.Settings')}
        </Text>
        <GoalSettings />
        <ReminderSettings />
        <DataSettings />
        <GeneralSettings />
      </ScreenScrollView>
    </Screen>
  );
}
