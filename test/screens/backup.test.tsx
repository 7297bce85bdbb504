import { screen } from '@testing-library/react-native';

import { importFile, openSetting, pressButton } from '../support/actions';
import { advanceTime, listStoredEntries, startApp } from '../support/app';
import { buildDrink, buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getButton,
  getControl,
  getFigure,
} from '../support/queries';

function getPreviewCounts() {
  return ['To add', 'Already here', "Can't be read"].map(getFigure);
}

/** Resolves to the file that an app with `storedData` shares, after closing that app. */
async function createBackupFile(storedData) {
  const { exporter } = await startApp(storedData);
  await openSetting('Backup and restore');
  await pressButton('Back up now');
  screen.unmount();
  return { name: exporter.files[0].filename, text: exporter.files[0].text };
}

async function previewCsv(...lines) {
  const services = await startApp();
  await importFile(services, { name: 'drinks.csv', text: lines.join('\n') });
  return services;
}

describe('backup and restore', () => {
  test('only a shared backup counts as the last backup', async () => {
    const { exporter } = await startApp({ entries: [buildEntry()] });
    await openSetting('Backup and restore');
    exporter.outcome = 'cancelled';
    await pressButton('Back up now');
    expectText('No backup yet');

    exporter.outcome = 'shared';
    await pressButton('Back up now');
    expectText('Last backup: January 10, 2027, 10:00');
  });

  test('back up A, add B, restore twice: exactly A and B', async () => {
    const [entryA, entryB] = [buildEntry({ name: 'A' }), buildEntry({ name: 'B' })];
    const file = await createBackupFile({ entries: [entryA] });
    const services = await startApp({ entries: [entryB] });
    await importFile(services, file);
    expect(getPreviewCounts()).toEqual(['1', '0', '0']);
    expect(services.storage.writtenKeys).toEqual([]);
    await pressButton('Add to my log');
    await pressButton('Done');

    await pressButton('Restore or import');
    expect(getPreviewCounts()).toEqual(['0', '1', '0']);
    expectText('There is nothing new in this file.');
    expect(new Set(listStoredEntries(services))).toEqual(new Set([entryA, entryB]));
  });

  test('restores drinks and unset goals in one write, and switches no reminder on', async () => {
    const settings = { monthlyBudgetCents: 30000, weeklyCups: 5, notLoggedReminder: true };
    const file = await createBackupFile({
      entries: [buildEntry()],
      drinks: [buildDrink()],
      settings,
    });
    const services = await startApp({ settings: { weeklyCups: 3 } });
    await importFile(services, file);
    await pressButton('Add to my log');
    await pressButton('Done');
    await pressButton('Back');

    expect(services.storage.writtenKeys).toHaveLength(1);
    expect(getButton('Custom drinks')).toHaveAccessibleName('Custom drinks, 1');
    expect(getButton('Monthly budget')).toHaveAccessibleName('Monthly budget, ¥300');
    expect(getButton('Weekly cups')).toHaveAccessibleName('Weekly cups, 3 cups');
    expect(getControl('switch', 'If nothing is logged today')).not.toBeChecked();
  });
});

describe('CSV import', () => {
  test('our own export gives a fresh install every row and the same totals', async () => {
    const entries = [buildEntry(), buildEntry(), buildEntry({ name: '桂花乌龙', priceCents: 990 })];
    const { exporter } = await startApp({ entries });
    await openSetting('Export CSV');
    screen.unmount();

    await previewCsv(exporter.files[0].text);
    await pressButton('Add to my log');
    await pressButton('See them in History');
    expectText('3 cups · ¥49.90');
  });

  test('the preview names bad rows, unknown columns and defaults', async () => {
    await previewCsv('date,name,mood', '2026-11-23,Cortado,calm', '2026-11-31,Mocha,sleepy');

    expect(getPreviewCounts()).toEqual(['1', '0', '1']);
    expectText('Cortado');
    expectText('Row 3 · No such date');
    expectText('Columns left out: mood.');
    expectText(/^Filled in where missing: .*time/);
  });

  test('an ambiguous day and month order is asked', async () => {
    const services = await previewCsv('date,name', '02/11/2026,Cortado');
    expectButton('Month first: February 11, 2026');
    await pressButton('Day first: November 2, 2026');
    await pressButton('Add to my log');

    expect(listStoredEntries(services)).toMatchObject([{ consumedAt: '2026-11-02T12:00:00' }]);
  });

  test('going back from the preview writes nothing', async () => {
    const { storage } = await previewCsv('date,name', '2026-11-23,Cortado');
    await pressButton('Back');

    expectText('Bring a log back');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a failed write keeps the preview, and a retry shows progress and imports', async () => {
    const services = await previewCsv('date,name', '2026-11-23,Cortado');
    services.storage.failNextWrite();
    await pressButton('Add to my log');
    expectText("Couldn't save, try again");
    expect(listStoredEntries(services)).toEqual([]);

    const resumeWrites = services.storage.pauseWrites();
    await pressButton('Add to my log');
    expect(getControl('progressbar', 'Working…')).toBeOnTheScreen();
    resumeWrites();
    await advanceTime();
    expectText('Entries added: 1. Updated: 0.');
    expectNoText("Couldn't save, try again");
  });

  test('cancelling the file picker changes nothing', async () => {
    await importFile(await startApp(), null);

    expectText('Bring a log back');
    expectNoText('Nothing was imported');
  });
});

test('each refusal says what to do, and offers another file', async () => {
  const { filePicker, storage } = await previewCsv('');
  expectText('This file has no drinks in it.');

  for (const [result, message] of [
    [{ failure: 'not_utf8' }, /pick "CSV UTF-8"/],
    [{ failure: 'too_large' }, 'This file is larger than 64 MB.'],
    [{ text: 'date,price\n2026-11-23,9' }, /has no "name" column/],
    [{ text: '{"format":"cupful-backup","version":99}' }, /Update the app/],
    [{ text: '{"format":"cupful-backup","version":1,"entr' }, /damaged or cut short/],
    [new Error('Injected failure in pickTextFile'), "Couldn't open this file, try again."],
  ]) {
    filePicker.result = Object.assign(result, { name: 'file' });
    await pressButton('Choose another file');
    expectText(message);
  }
  expect(storage.writtenKeys).toEqual([]);
});
