import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStore } from '../store/createStore';
import type { Services } from '../types';
import { DateTimePicker } from './DateTimePicker';
import { deviceLocale } from './deviceLocale';
import { exporter } from './exporter';
import { filePicker } from './filePicker';
import { createNotifier } from './notifier';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): Services {
  return {
    // Unlike the default export, a named database has atomic batches on both platforms.
    store: createStore(createAsyncStorage('cupful')),
    notifier: createNotifier(),
    exporter,
    filePicker,
    viewCapture,
    deviceLocale,
    DateTimePicker,
  };
}
