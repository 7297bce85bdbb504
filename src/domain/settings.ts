import type { Timestamp } from './types';

export const GOAL_KINDS = ['monthlyBudgetCents', 'weeklyCups', 'dailyKcal'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'zh'] as const;
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

export type GoalKind = (typeof GOAL_KINDS)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

/** The values that a backup carries. Each is null until the user sets it. */
export type Preferences = Record<GoalKind, number | null> & {
  /** `HH:mm`. */
  reminderTime: string | null;
  currency: string | null;
  language: LanguagePreference | null;
  appearance: AppearancePreference | null;
};

/** The single row under the `goals` key: the preferences and the state of this device. */
export type Settings = Preferences & {
  notLoggedReminder: boolean;
  goalAlerts: boolean;
  notificationsGranted: boolean;
  /** For each goal, the first date of the last period in which a notification was sent. */
  alertedPeriods: Partial<Record<GoalKind, string>>;
  lastBackupAt: Timestamp | null;
  dismissedProblemIds: string[];
};

/** The currency of catalog prices, and the default. */
export const YUAN_SYMBOL = '¥';
export const DEFAULT_REMINDER_TIME = '21:00';

export const INITIAL_SETTINGS: Settings = {
  monthlyBudgetCents: null,
  weeklyCups: null,
  dailyKcal: null,
  reminderTime: null,
  currency: null,
  language: null,
  appearance: null,
  notLoggedReminder: false,
  goalAlerts: false,
  notificationsGranted: false,
  alertedPeriods: {},
  lastBackupAt: null,
  dismissedProblemIds: [],
};
