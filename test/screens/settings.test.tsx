import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { StatusBar } from 'react-native';

import { version } from '../../package.json';
import { COLORS } from '../../src/theme/colors';
import {
  chooseRadio,
  enterText,
  openNewEntry,
  openRecentDrink,
  openSetting,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/actions';
import { restartApp, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getButton,
  getField,
  getFigure,
} from '../support/queries';

describe('preferences', () => {
  test('another currency converts nothing and offers no catalog price', async () => {
    await startApp({ entries: [buildEntry()] });
    await openSetting('Currency symbol');
    await chooseRadio('€');
    await pressButton('Save');
    await openTab('Home');
    expect(getFigure('January spend')).toBe('€20');

    await openNewEntry('unbranded latte');
    await toggleCheckbox('Extra shot');
    expect(getField('Price')).toHaveDisplayValue('');
  });

  test('an empty currency symbol is refused', async () => {
    const { storage } = await startApp();
    await openSetting('Currency symbol');
    await enterText('Currency symbol', ' ');
    await pressButton('Save');

    expectText('Please fill this in');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('the language follows the device until the user chooses one', async () => {
    const services = await startApp({ deviceLanguage: 'zh' });
    await openTab('设置');
    await pressButton('语言');
    await chooseRadio('English');
    expectButton('Language');

    await restartApp(services);
    expectText('Good morning');
  });

  test('the dark appearance applies at once and survives a restart', async () => {
    const services = await startApp();
    await openSetting('Appearance');
    await chooseRadio('Dark');
    expect(screen.getByText('Goals')).toHaveStyle({ color: COLORS.dark.onSurfaceVariant });

    await restartApp(services);
    expect(screen.getByText('Good morning')).toHaveStyle({ color: COLORS.dark.onSurface });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

test('About has the version, the disclaimer, the privacy statement and the license', async () => {
  await startApp();
  await openSetting('About');
  await pressButton('Read the license');

  expectText(`Version ${version}`);
  expectText(/no medical, nutritional or treatment advice/);
  expectText(/No user data is collected/);
  expectText(/Permission is hereby granted/);
});

describe('CSV export', () => {
  test('is disabled without entries', async () => {
    const { exporter } = await startApp();
    await openSetting('Export CSV');

    expect(getButton('Export CSV')).toBeDisabled();
    expect(exporter.files).toEqual([]);
  });

  test('keeps a typed note with quotes, emoji and a line break in one cell', async () => {
    const note = '好喝,"赞"🧋\n再来';
    const { exporter } = await openRecentDrink();
    await enterText('Note', note);
    await pressButton('Save');
    await openSetting('Export CSV');

    const { data } = Papa.parse(exporter.files[0].text, { header: true, skipEmptyLines: true });
    expect(data.map(row => row.note)).toEqual(['', note]);
  });

  test('a failure shows an error and keeps the data', async () => {
    const { exporter } = await startApp({ entries: [buildEntry()] });
    exporter.outcome = 'failed';
    await openSetting('Export CSV');

    expectText(/^Couldn't export, try again/);
    expect(getButton('Export CSV')).toHaveTextContent(/1 entry/);
  });

  test('cancelling the share sheet is no error', async () => {
    const { exporter } = await startApp({ entries: [buildEntry()] });
    exporter.outcome = 'cancelled';
    await openSetting('Export CSV');

    expect(exporter.files).toHaveLength(1);
    expectNoText(/Couldn't/);
  });
});
