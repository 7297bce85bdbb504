import type { LocalNotification, Notifier, ScheduledNotification } from '../../src/services/types';

export class FakeNotifier implements Notifier {
  permission: 'granted' | 'denied' = 'granted';
  shouldFailScheduling = false;
  shouldFailAlerts = false;
  scheduledReminders: ScheduledNotification[] = [];
  readonly cancelledIds: string[] = [];
  readonly displayedAlerts: LocalNotification[] = [];
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  async requestPermission() {
    this.permissionRequestCount += 1;
    return this.checkPermission();
  }

  async checkPermission() {
    return this.permission === 'granted';
  }

  async reconcileReminders(reminders: ScheduledNotification[]) {
    if (this.shouldFailScheduling) {
      throw new Error('Injected failure in reconcileReminders');
    }
    const keptIds = new Set(reminders.map(({ id }) => id));
    this.cancelledIds.push(
      ...this.scheduledReminders.map(({ id }) => id).filter(id => !keptIds.has(id)),
    );
    this.scheduledReminders = reminders;
  }

  async displayGoalAlert(alert: LocalNotification) {
    if (this.shouldFailAlerts) {
      throw new Error('Injected failure in displayGoalAlert');
    }
    this.displayedAlerts.push(alert);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }
}
