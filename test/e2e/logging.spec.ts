import { TYPICAL } from '../../scripts/preview/scene';
import { expect, test } from './fixtures';

const EMPTY_TODAY = 'January 22, no drinks';
const TODAY_WITH_COFFEE = 'January 22, 1 cup, latest coffee';

async function logLatte(driver) {
  await driver.openNewEntry('latte');
  await driver.pressButton('Save');
  await driver.getButton(TODAY_WITH_COFFEE).waitFor();
}

test('a logged latte is still there after a reload', async ({ driver, page }) => {
  await driver.open('');
  await logLatte(driver);

  await page.reload();

  await expect(driver.getButton(TODAY_WITH_COFFEE)).toBeVisible();
  await expect(driver.getButton(/^Cups 1 /)).toBeVisible();
});

test('the date picker moves an entry to another month', async ({ driver, page }) => {
  await driver.open('');
  await driver.openNewEntry('latte');

  await driver.pressButton('Date, Today');
  await page.locator('input[type=date]').fill('2026-12-03');
  await driver.pressButton('Done');
  await driver.pressButton('Save');
  await driver.pressButton('Previous month');

  await expect(driver.getButton('December 3, 1 cup, latest coffee')).toBeVisible();
});

test('a dropdown changes the estimate', async ({ driver, page }) => {
  await driver.open('');
  await driver.openNewEntry('starbucks americano');

  await page.getByLabel('Sweetness').selectOption({ label: 'Full sugar' });

  await expect(driver.getTextbox('Calories')).toHaveValue('115');
});

test('swiping a row and confirming deletes its entry', async ({ driver, page }) => {
  await driver.open('');
  await logLatte(driver);
  await driver.openDay(22);

  await driver.swipeLeft(driver.getDrinkRows().first());
  await driver.pressButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No drinks on this day')).toBeVisible();
});

test('a double tap on "+" logs one cup', async ({ driver, page }) => {
  await driver.open(TYPICAL);
  await driver.getButton(EMPTY_TODAY).waitFor();

  await page
    .getByRole('button', { name: /^Log .* again$/ })
    .first()
    .dblclick();
  await driver.pressButton('Dismiss');

  await expect(driver.getButton(/^January 22, 1 cup,/)).toBeVisible();
});

test('History renders only the rows in view of 20,000 entries', async ({ driver, page }) => {
  await driver.open('sampleEntryCount=20000');

  await driver.pressButton('History');

  await expect(page.getByText(/^20,000 cups · /)).toBeVisible();
  expect(await driver.getDrinkRows().count()).toBeLessThan(100);
});

test('a goal alert appears as a notification in the page', async ({ driver, page }) => {
  await driver.open('');
  await driver.openTab('Settings');
  await page.getByRole('switch', { name: 'When I pass a goal' }).click();
  await driver.pressButton('Weekly cups, Not set');
  await driver.getTextbox('Weekly cups').fill('0');
  await driver.pressButton('Save');
  await driver.openTab('Home');

  await logLatte(driver);

  await expect(page.getByRole('status')).toContainText("You're 1 cup over your weekly goal");
});
