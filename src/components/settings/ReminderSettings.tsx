import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Goal from 'lucide-react-native/icons/goal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTimeOfDay, toTimeOfDay } from '../../domain/dates';
import { REMINDER_DAY_COUNT } from '../../domain/reminders';
import { DEFAULT_REMINDER_TIME } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNotificationToggles } from '../../hooks/useNotificationToggles';
import { useServices } from '../../hooks/useServices';
import { updateSettingsOrReport } from '../../state/settingsThunks';
import { Button } from '../Button';
import { Card } from '../Card';
import { DateTimeDialog } from '../DateTimeDialog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

function ProblemHint({ problem }: { problem: 'denied' | 'failed' }): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const message = t(`settings.${problem}`);
  useAnnouncement(message);
  return (
    <Card role="alert" background="errorContainer">
      <Text color="onErrorContainer">{message}</Text>
      {problem === 'denied' && (
        <Button
          isCompact
          variant="surface"
          label={t('settings.openSystemSettings')}
          onPress={() => notifier.openSystemSettings()}
        />
      )}
    </Card>
  );
}

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isToggleOn, setToggle, problem } = useNotificationToggles();
  const reminderTime = useAppSelector(
    state => state.settings.reminderTime ?? DEFAULT_REMINDER_TIME,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveTime(time: Date): void {
    setIsPickerOpen(false);
    dispatch(updateSettingsOrReport({ reminderTime: toTimeOfDay(time) }));
  }

  return (
    <>
      {/* Above the toggles, because the tab bar can cover what is below them. */}
      {problem && <ProblemHint problem={problem} />}
      <ListGroup
        title={t('settings.reminders')}
        footnote={t('settings.reminderPause', { dayCount: REMINDER_DAY_COUNT })}
      >
        <SwitchRow
          glyph={Bell}
          label={t('settings.notLoggedReminder')}
          isOn={isToggleOn('notLoggedReminder')}
          onChange={isOn => setToggle('notLoggedReminder', isOn)}
        />
        <ListRow
          glyph={Clock}
          label={t('settings.reminderTime')}
          value={reminderTime}
          onPress={() => setIsPickerOpen(true)}
        />
        <SwitchRow
          glyph={Goal}
          label={t('settings.goalAlerts')}
          isOn={isToggleOn('goalAlerts')}
          onChange={isOn => setToggle('goalAlerts', isOn)}
        />
      </ListGroup>
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          title={t('settings.reminderTime')}
          value={parseTimeOfDay(reminderTime)}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
