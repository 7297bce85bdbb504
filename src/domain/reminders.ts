import { parseLocalTime, shiftDateKey, toDateKey } from './dates';
import { DEFAULT_REMINDER_TIME, type Settings } from './settings';

export const REMINDER_DAY_COUNT = 30;
/** A trigger must still be in the future when the notification library receives it. */
const MIN_LEAD_MS = 60_000;

export type Reminder = { id: string; timestamp: number };

/**
 * One reminder a day instead of one repeating trigger: iOS cannot skip today's occurrence of a
 * repeating trigger, and on Android it drifts at daylight-saving changes.
 */
export function planReminders(
  now: Date,
  settings: Pick<Settings, 'notLoggedReminder' | 'reminderTime'>,
  hasEntryToday: boolean,
): Reminder[] {
  if (!settings.notLoggedReminder) {
    return [];
  }
  const todayKey = toDateKey(now);
  const timeOfDay = settings.reminderTime ?? DEFAULT_REMINDER_TIME;
  return Array.from({ length: REMINDER_DAY_COUNT + 1 }, (_, index) => shiftDateKey(todayKey, index))
    .filter(dateKey => dateKey !== todayKey || !hasEntryToday)
    .map(dateKey => ({
      id: `reminder-${dateKey}`,
      timestamp: parseLocalTime(dateKey, timeOfDay).getTime(),
    }))
    .filter(reminder => reminder.timestamp - now.getTime() >= MIN_LEAD_MS);
}
