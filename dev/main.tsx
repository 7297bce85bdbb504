import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createStore } from '../src/services/store/createStore';
import type { Store } from '../src/services/store/types';
import type { Services } from '../src/services/types';
import { createSampleStore } from './sampleStore';
import { DateTimePicker } from './standIns/DateTimePicker';
import { exporter } from './standIns/exporter';
import { filePicker } from './standIns/filePicker';
import { createNotifier } from './standIns/notifier';
import { viewCapture } from './standIns/viewCapture';

const parameters = new URLSearchParams(location.search);

async function openStore(): Promise<Store> {
  const entryCount = parameters.get('sampleEntryCount');
  const scenario = parameters.get('scenario');
  return entryCount === null && scenario === null
    ? createStore(createAsyncStorage('cupful'))
    : createSampleStore(Number(entryCount), scenario);
}

const services: Services = {
  store: await openStore(),
  notifier: createNotifier(parameters.get('notifications') !== 'denied'),
  exporter,
  filePicker,
  viewCapture,
  deviceLocale: { getLanguage: () => (navigator.language.startsWith('zh') ? 'zh' : 'en') },
  DateTimePicker,
};

// The browser picks the Chinese glyph variants by this attribute.
document.documentElement.lang = navigator.language;
createRoot(document.getElementById('root')!).render(<App services={services} />);
