import type { LocalNotification, Notifier } from '../../src/services/types';

const BANNER_TIMEOUT_MS = 5000;
/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function showBanner({ title, body }: Omit<LocalNotification, 'id'>): void {
  const banner = document.createElement('div');
  banner.className = 'system-notification';
  banner.role = 'status';
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => banner.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
}

/** Shows notifications as banners in the page, for as long as the page is open. */
export function createNotifier(isGranted: boolean): Notifier {
  let timers: ReturnType<typeof setTimeout>[] = [];
  return {
    requestPermission: async () => isGranted,
    checkPermission: async () => isGranted,
    async reconcileReminders(reminders) {
      timers.forEach(clearTimeout);
      timers = reminders
        .filter(({ timestamp }) => timestamp - Date.now() <= MAX_TIMER_DELAY_MS)
        .map(reminder => setTimeout(() => showBanner(reminder), reminder.timestamp - Date.now()));
    },
    displayGoalAlert: async alert => showBanner(alert),
    openSystemSettings: async () =>
      showBanner({ title: 'Preview', body: 'A phone opens its system settings here.' }),
  };
}
