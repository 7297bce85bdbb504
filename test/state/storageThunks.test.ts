import { createEntry } from '../../src/state/entryThunks';
import { exportBackup } from '../../src/state/exportThunks';
import { selectUndismissedProblems } from '../../src/state/selectors';
import { updateSettings } from '../../src/state/settingsThunks';
import { dismissProblems, quarantineCorruptValues } from '../../src/state/storageThunks';
import { buildEntry } from '../support/factories';
import {
  buildValues,
  createThunkServices,
  installFakeClock,
  listEntries,
  startAppWith,
} from './support';

installFakeClock();

const JANUARY_KEY = 'entries/2027-01';

/** Starts with one stored entry and one goal, while `key` cannot be read. */
function startWithUnreadableKey(key) {
  const services = createThunkServices({ entries: [buildEntry()], settings: { weeklyCups: 5 } });
  services.storage.unreadableKeys.add(key);
  return startAppWith(services);
}

test('a save into a month that failed to load brings back its entries and ends the warning', async () => {
  const app = await startWithUnreadableKey(JANUARY_KEY);
  app.storage.unreadableKeys.clear();
  await app.dispatch(createEntry(buildValues()));
  expect(listEntries(app)).toHaveLength(2);
  expect(selectUndismissedProblems(app.getState())).toEqual([]);
});

test('a settings change patches the stored row, not the empty one in state', async () => {
  const app = await startWithUnreadableKey('goals');
  app.storage.unreadableKeys.clear();
  await app.dispatch(updateSettings({ currency: '$' }));
  expect(app.getState().settings).toMatchObject({ weeklyCups: 5, currency: '$' });
});

test('a dismissed warning returns at the next start while its key is unreadable', async () => {
  const app = await startWithUnreadableKey(JANUARY_KEY);
  await app.dispatch(dismissProblems());
  expect(selectUndismissedProblems(app.getState())).toEqual([]);
  expect(selectUndismissedProblems((await startAppWith(app)).getState())).toHaveLength(1);
});

test('a dismissed warning about quarantined text stays dismissed after a restart', async () => {
  const services = createThunkServices();
  services.storage.corruptValue(JANUARY_KEY);
  const app = await startAppWith(services);
  await app.dispatch(quarantineCorruptValues());
  expect(selectUndismissedProblems(app.getState())).toMatchObject([{ kind: 'quarantined' }]);
  await app.dispatch(dismissProblems());
  expect(selectUndismissedProblems((await startAppWith(app)).getState())).toEqual([]);
});

test('a backup that lacks an unreadable month is marked, and is not recorded as a backup', async () => {
  const app = await startWithUnreadableKey(JANUARY_KEY);
  await app.dispatch(exportBackup(async () => {}));
  expect(app.exporter.files).toMatchObject([
    { filename: 'cupful-backup-2027-01-08-incomplete.json' },
  ]);
  expect(app.getState().settings.lastBackupAt).toBeNull();
});
