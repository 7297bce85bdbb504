import type { Locator } from '@playwright/test';

import type { PreviewDriver } from './previewDriver';

type GetTarget = (driver: PreviewDriver) => Locator;

/** A tap on the target or, with `key`, a keystroke in it. */
export type TimedAction = {
  name: string;
  /** Untimed steps before the action. */
  arrange?: (driver: PreviewDriver) => Promise<void>;
  getTarget: GetTarget;
  key?: string;
  expectedText?: string;
};

function findByRole(
  role: 'button' | 'radio' | 'tab' | 'textbox',
  name: string | RegExp,
): GetTarget {
  return driver => driver.page.getByRole(role, { name, exact: true }).first();
}

const findFirstRow: GetTarget = driver => driver.getDrinkRows().first();
const findDrinkSearch = findByRole('textbox', 'Search drinks');
const findHistorySearch = findByRole('textbox', 'Search history');

/** One continuous flow, in which each screen is opened for the first time since the start. */
export const TIMED_ACTIONS: TimedAction[] = [
  { name: 'Calendar: previous month', getTarget: findByRole('button', 'Previous month') },
  {
    name: 'One-tap save',
    arrange: driver => driver.pressButton('Back to today'),
    getTarget: findByRole('button', /^Log .* again$/),
    expectedText: 'Undo',
  },
  { name: 'Undo', getTarget: findByRole('button', 'Undo') },
  { name: 'Open Add Drink', getTarget: findByRole('button', 'Add today') },
  { name: 'Add Drink: first keystroke', getTarget: findDrinkSearch, key: 'm' },
  { name: 'Add Drink: next keystroke', getTarget: findDrinkSearch, key: 'o' },
  { name: 'Open the Entry Form', getTarget: findFirstRow },
  { name: 'Save a new entry', getTarget: findByRole('button', 'Save') },
  {
    name: 'Open Day Detail',
    getTarget: driver => driver.getButton(/, latest /),
  },
  {
    name: 'Save an edit',
    arrange: async driver => {
      await findFirstRow(driver).click();
      await driver.getTextbox('Price').fill('77');
    },
    getTarget: findByRole('button', 'Save'),
    expectedText: '¥77',
  },
  {
    name: 'Open History',
    arrange: driver => driver.pressButton('Back'),
    getTarget: findByRole('button', 'History'),
  },
  { name: 'History: first keystroke', getTarget: findHistorySearch, key: 'm' },
  { name: 'History: next keystroke', getTarget: findHistorySearch, key: 'o' },
  {
    name: 'Open Stats',
    arrange: driver => driver.pressButton('Back'),
    getTarget: findByRole('tab', 'Stats'),
    expectedText: 'Daily average',
  },
  { name: 'Stats: previous week', getTarget: findByRole('button', 'Previous week') },
  { name: 'Stats: month view', getTarget: findByRole('radio', 'Month') },
  { name: 'Stats: previous month', getTarget: findByRole('button', 'Previous month') },
  { name: 'Stats: year view', getTarget: findByRole('radio', 'Year') },
  { name: 'Stats: previous year', getTarget: findByRole('button', 'Previous year') },
  { name: 'Open Settings', getTarget: findByRole('tab', 'Settings'), expectedText: 'Export CSV' },
  {
    name: 'Export CSV: progress appears',
    getTarget: findByRole('button', 'Export CSV'),
    expectedText: '%',
  },
];
