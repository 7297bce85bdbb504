import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Language } from '../domain/types';
import type { Store } from './store/types';

export type LocalNotification = { id: string; title: string; body: string };

/** `timestamp` is in milliseconds since the epoch. */
export type ScheduledNotification = LocalNotification & { timestamp: number };

/** `channelName` is the translated name under which Android's settings list the notifications. */
export interface Notifier {
  /** Prompts if the system still allows it. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  checkPermission(): Promise<boolean>;
  /** Makes `reminders` the only scheduled notifications. */
  reconcileReminders(reminders: ScheduledNotification[], channelName: string): Promise<void>;
  displayGoalAlert(alert: LocalNotification, channelName: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type ShareOutcome = 'shared' | 'cancelled';

/** Passes a file to the share sheet. The extension of `filename` sets the MIME type. */
export interface Exporter {
  share(filename: string, text: string): Promise<ShareOutcome>;
  shareImage(filename: string, base64Png: string): Promise<ShareOutcome>;
}

export type FileReadFailure = 'too_large' | 'not_utf8';

export type PickedFile =
  { name: string; text: string } | { name: string; failure: FileReadFailure };

export interface FilePicker {
  /** Resolves to null when the user cancels. A file larger than `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickedFile | null>;
}

export interface ViewCapture {
  /** Resolves to a base64-encoded PNG. */
  capturePng(view: View): Promise<string>;
}

export interface DeviceLocale {
  /** The first of the device's preferred languages that the app supports, else English. */
  getLanguage(): Language;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  /** For the buttons and dividers of the Android dialog. */
  accentColor: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** Everything that needs the phone. Each entry point builds its own and passes it to `App`. */
export type Services = {
  store: Store;
  notifier: Notifier;
  exporter: Exporter;
  filePicker: FilePicker;
  viewCapture: ViewCapture;
  deviceLocale: DeviceLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
