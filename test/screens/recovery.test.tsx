import { createServices } from '../fakes/createServices';
import { importFile, openSetting, pressButton, repeatHouseLatte } from '../support/actions';
import { renderApp, restartApp, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import { expectButton, expectNoText, expectText, getButton } from '../support/queries';

const JANUARY_KEY = 'entries/2027-01';
const WARNING_TITLE = "Some of your data can't be shown";

/** January is damaged as `fault` says; December stays readable. */
async function startWithFault(fault) {
  const services = createServices({
    entries: [buildEntry(), buildEntry({ consumedAt: '2026-12-20T09:00:00' })],
  });
  if (fault === 'corrupt') {
    services.storage.corruptValue(JANUARY_KEY);
  } else {
    services.storage.unreadableKeys.add(JANUARY_KEY);
  }
  const storedText = services.storage.values.get(JANUARY_KEY);
  return { ...(await renderApp(services)), storedText };
}

describe('a failed read', () => {
  test('names the month, and a successful retry brings it back', async () => {
    const { storage } = await startWithFault('unreadable');
    expectText("Couldn't be read: January 2027");
    await pressButton('Try again');
    expectText('Some data still cannot be read');

    storage.unreadableKeys.clear();
    await pressButton('Try again');
    expectNoText(WARNING_TITLE);
    expectButton('January 8, 1 cup, latest coffee');
  });

  test('refuses a save to that month, so the old bytes survive', async () => {
    const { storage, storedText } = await startWithFault('unreadable');
    await pressButton(/^House Latte, Corner Cafe/);
    await pressButton('Save');

    expectText("Couldn't save, try again");
    expect(storage.values.get(JANUARY_KEY)).toBe(storedText);
  });

  test('marks an export and a backup as incomplete', async () => {
    const { exporter } = await startWithFault('unreadable');
    await openSetting('Export CSV');
    expectText(/^This file is incomplete/);

    await pressButton('Backup and restore');
    await pressButton('Back up now');
    expect(exporter.files.map(file => file.filename)).toEqual([
      expect.stringMatching(/incomplete\.csv$/),
      expect.stringMatching(/incomplete\.json$/),
    ]);
  });

  test('warns again after a restart, even when dismissed', async () => {
    const services = await startWithFault('unreadable');
    await pressButton('Dismiss');
    expectNoText(WARNING_TITLE);

    await restartApp(services);
    expectText(WARNING_TITLE);
  });
});

describe('a corrupt value', () => {
  test('can be shared as raw data', async () => {
    const { exporter, storedText } = await startWithFault('corrupt');
    expectText('Damaged: January 2027');
    await pressButton('Share raw data');

    expect(exporter.files[0].text).toContain(storedText);
  });

  test('survives a later save, and so does its warning until it is dismissed', async () => {
    const services = await startWithFault('corrupt');
    await repeatHouseLatte();
    expectButton('January 10, 1 cup, latest coffee');
    expect([...services.storage.values.values()]).toContain(services.storedText);
    expectText(WARNING_TITLE);

    await restartApp(services);
    expectText('Damaged data was set aside: January 2027');
    await pressButton('Dismiss');
    await restartApp(services);
    expectNoText(WARNING_TITLE);
  });

  test('blocks a restore until it is set aside', async () => {
    const services = await startWithFault('corrupt');
    await importFile(services, { name: 'drinks.csv', text: 'date,name\n2027-01-05,Cortado' });
    expectText(/^Restoring is paused/);
    expect(getButton('Restore or import')).toBeDisabled();

    await pressButton('Set damaged data aside');
    await pressButton('Restore or import');
    await pressButton('Add to my log');
    expectText('Entries added: 1. Updated: 0.');
    expect([...services.storage.values.values()]).toContain(services.storedText);
  });
});

test('a key that becomes unreadable after the preview refuses the import', async () => {
  const services = await startApp({ entries: [buildEntry()] });
  await importFile(services, { name: 'drinks.csv', text: 'date,name\n2026-11-23,Cortado' });
  services.storage.unreadableKeys.add(JANUARY_KEY);
  await pressButton('Add to my log');

  expectText("Couldn't be read: January 2027");
  expect(services.storage.writtenKeys).toEqual([]);
});
