import { useEffect, useState } from 'react';

import { enableNotifications, type NotificationToggle } from '../state/reminderThunks';
import { selectSettings } from '../state/selectors';
import { updateSettingsOrReport } from '../state/settingsThunks';
import { useAppDispatch, useAppSelector } from './redux';
import { useReminderTexts } from './useReminderTexts';
import { useServices } from './useServices';
import { useSingleFlight } from './useSingleFlight';

type NotificationToggles = {
  isToggleOn: (toggle: NotificationToggle) => boolean;
  setToggle: (toggle: NotificationToggle, isOn: boolean) => void;
  /** Why a toggle reverted, or why one that is on has no effect. */
  problem: 'denied' | 'failed' | null;
};

export function useNotificationToggles(): NotificationToggles {
  const dispatch = useAppDispatch();
  const texts = useReminderTexts();
  const { notifier } = useServices();
  const foregroundCount = useAppSelector(state => state.device.foregroundCount);
  const settings = useAppSelector(selectSettings);
  const { runTask } = useSingleFlight();
  const [pendingToggle, setPendingToggle] = useState<NotificationToggle | null>(null);
  const [lastProblem, setLastProblem] = useState<'denied' | 'failed' | null>(null);
  const isPermissionRevoked =
    (settings.notLoggedReminder || settings.goalAlerts) && !settings.notificationsGranted;

  // On each foreground the user may be back from system settings.
  useEffect(() => {
    if (lastProblem === 'denied') {
      notifier.checkPermission().then(
        isGranted => isGranted && setLastProblem(null),
        // The hint stays until a later check succeeds.
        () => undefined,
      );
    }
  }, [foregroundCount, lastProblem, notifier]);

  async function enableToggle(toggle: NotificationToggle): Promise<void> {
    setPendingToggle(toggle);
    const outcome = await dispatch(enableNotifications(toggle, texts));
    setPendingToggle(null);
    setLastProblem(outcome === 'enabled' ? null : outcome);
  }

  return {
    isToggleOn: toggle => settings[toggle] || pendingToggle === toggle,
    setToggle: (toggle, isOn) =>
      runTask(() =>
        isOn ? enableToggle(toggle) : dispatch(updateSettingsOrReport({ [toggle]: false })),
      ),
    problem: lastProblem ?? (isPermissionRevoked ? 'denied' : null),
  };
}
