import type { PreviewDriver } from './previewDriver';
import { CROWDED, DAMAGED, FRESH, TYPICAL, type Scene } from './scene';

const UNTIDY_CSV = `Date,Store,Drink,Toppings,Cost,Mood
2026-12-30,CoCo,Pearl Milk Tea,Marshmallow,15,good
2026-12-31,Luckin,Latte,,16,
2026-02-30,CoCo,Pearl Milk Tea,,15,
2026-12-31,CoCo,Pearl Milk Tea,,-3,`;
const AMBIGUOUS_CSV = 'date,name\n03/04/2026,Latte';
const NON_UTF8_BYTES = Buffer.from([0xc8, 0xd5, 0xc6, 0xda]);

async function openSetting(driver: PreviewDriver, label: string): Promise<void> {
  await driver.openTab('Settings');
  await driver.pressButton(new RegExp(`^${label}`));
}

async function importFile(driver: PreviewDriver, content: string | Buffer): Promise<void> {
  await driver.openBackup();
  await driver.pickFile('drinks.csv', content);
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', query: TYPICAL, arrange: driver => driver.openTab('Settings') },
  {
    name: 'settings-empty-end',
    query: FRESH,
    arrange: async driver => {
      await driver.openTab('Settings');
      await driver.scrollToEnd();
    },
  },
  {
    name: 'settings-denied',
    query: 'notifications=denied',
    arrange: async driver => {
      await driver.openTab('Settings');
      await driver.page.getByRole('switch').first().click();
    },
  },
  {
    name: 'settings-goal-invalid',
    query: TYPICAL,
    arrange: async driver => {
      await openSetting(driver, driver.t('goals.monthlyBudgetCents.name'));
      await driver.getTextbox(driver.t('goals.monthlyBudgetCents.name')).fill('-5');
    },
  },
  {
    name: 'settings-currency',
    query: FRESH,
    arrange: driver => openSetting(driver, driver.t('settings.currency')),
  },
  {
    name: 'settings-language',
    query: FRESH,
    arrange: driver => openSetting(driver, driver.t('settings.language')),
  },
  {
    name: 'custom-drinks-empty',
    query: FRESH,
    arrange: driver => openSetting(driver, driver.t('customDrink.listTitle')),
  },
  {
    name: 'custom-drinks',
    query: CROWDED,
    arrange: driver => openSetting(driver, driver.t('customDrink.listTitle')),
  },
  { name: 'about', query: FRESH, arrange: driver => openSetting(driver, driver.t('about.title')) },
  { name: 'backup', query: TYPICAL, arrange: driver => driver.openBackup() },
  { name: 'backup-damaged', query: DAMAGED, arrange: driver => driver.openBackup() },
  { name: 'import-review', query: FRESH, arrange: driver => importFile(driver, UNTIDY_CSV) },
  { name: 'import-date-order', query: FRESH, arrange: driver => importFile(driver, AMBIGUOUS_CSV) },
  { name: 'import-refused', query: FRESH, arrange: driver => importFile(driver, NON_UTF8_BYTES) },
  {
    name: 'import-done',
    query: FRESH,
    arrange: async driver => {
      await importFile(driver, UNTIDY_CSV);
      await driver.pressButton(driver.t('importing.confirm'));
      await driver.getButton(driver.t('actions.done')).waitFor();
    },
  },
];
