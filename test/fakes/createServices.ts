import { createStore } from '../../src/services/store/createStore';
import { groupByMonth, buildSettings } from '../support/factories';
import { FakeDateTimePicker } from './DateTimePicker';
import { FakeExporter } from './exporter';
import { FakeFilePicker } from './filePicker';
import { MemoryStorage } from './memoryStorage';
import { FakeNotifier } from './notifier';
import { FakeViewCapture } from './viewCapture';

function createStorage({ entries = [], drinks, settings }) {
  const itemsByKey = [
    ...Object.entries(groupByMonth(entries)).map(([month, items]) => [`entries/${month}`, items]),
    ['drinks', drinks],
    ['goals', settings && [buildSettings(settings)]],
  ];
  return new MemoryStorage(
    Object.fromEntries(
      itemsByKey
        .filter(([, items]) => items)
        .map(([key, items]) => [key, JSON.stringify({ version: 1, items })]),
    ),
  );
}

/** Fake services around the real Store. `storage` holds `entries`, `drinks` and `settings`. */
export function createServices({ deviceLanguage = 'en', ...storedData } = {}) {
  const storage = createStorage(storedData);
  return {
    storage,
    store: createStore(storage),
    notifier: new FakeNotifier(),
    exporter: new FakeExporter(),
    filePicker: new FakeFilePicker(),
    viewCapture: new FakeViewCapture(),
    deviceLocale: { getLanguage: () => deviceLanguage },
    DateTimePicker: FakeDateTimePicker,
  };
}
