import { createAppStore } from '../../src/state/appStore';
import { deviceStateRead } from '../../src/state/deviceSlice';
import { loadUserData } from '../../src/state/storageThunks';
import { FakeExporter } from '../fakes/exporter';
import { FakeNotifier } from '../fakes/notifier';
import { openStore } from '../services/store/support';
import { buildEntry, buildSettings, groupByMonth } from '../support/factories';

/** Sets the clock to 09:00 on Friday, January 8, 2027 before each test of the calling file. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) }));
  afterEach(() => jest.useRealTimers());
}

/** The services that thunks use. The screens' fakes need React Native, which these tests lack. */
export function createThunkServices({ entries = [], drinks = [], settings = {} } = {}) {
  const months = Object.entries(groupByMonth(entries)).map(([monthKey, items]) => [
    `entries/${monthKey}`,
    items,
  ]);
  return {
    ...openStore({ ...Object.fromEntries(months), drinks, goals: [buildSettings(settings)] }),
    notifier: new FakeNotifier(),
    exporter: new FakeExporter(),
    deviceLocale: { getLanguage: () => 'en' },
  };
}

/** Starts the state layer on `services`. A second call with the same services is a restart. */
export async function startAppWith(services) {
  const { dispatch, getState } = createAppStore(services);
  await dispatch(loadUserData());
  return { ...services, dispatch, getState };
}

export function startApp(storedData) {
  return startAppWith(createThunkServices(storedData));
}

/** Sets the clock, and lets the app read it as a return to the foreground does. */
export function resumeAt(app, date) {
  jest.setSystemTime(date);
  app.dispatch(deviceStateRead({ currentTime: Date.now(), language: 'en' }));
}

export function listEntries(app) {
  return Object.values(app.getState().entries).flat();
}

/** What the Entry Form passes to a save. */
export function buildValues(overrides) {
  const stampNames = ['id', 'createdAt', 'updatedAt'];
  return Object.fromEntries(
    Object.entries(buildEntry(overrides)).filter(([name]) => !stampNames.includes(name)),
  );
}
