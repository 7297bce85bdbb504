import { openRecap } from '../../scripts/preview/reviewScenes';
import { TYPICAL } from '../../scripts/preview/scene';
import { downloadFile, expect, test } from './fixtures';

const UTF8_BOM = [0xef, 0xbb, 0xbf];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

async function exportCsv(driver) {
  await driver.openTab('Settings');
  return downloadFile(driver, 'Export CSV');
}

test('the exported CSV starts with one byte order mark', async ({ driver }) => {
  await driver.open(TYPICAL);

  const { bytes } = await exportCsv(driver);

  expect([...bytes.subarray(0, 4)]).toEqual([...UTF8_BOM, '"'.charCodeAt(0)]);
});

test('a backup restored on a fresh install exports the same CSV', async ({ driver, page }) => {
  await driver.open(TYPICAL);
  const expectedCsv = await exportCsv(driver);
  await driver.openBackup();
  const backup = await downloadFile(driver, 'Back up now');

  await page.goto('/');
  await driver.openBackup();
  await driver.pickFile(backup.name, backup.bytes);
  await driver.pressButton('Add to my log');
  await driver.getButton('Done').waitFor();
  await page.reload();

  expect((await exportCsv(driver)).bytes.toString()).toBe(expectedCsv.bytes.toString());
});

test('the recap downloads as a PNG named after its month', async ({ driver }) => {
  await driver.open(TYPICAL);
  await openRecap(driver, 'month');

  const { name, bytes } = await downloadFile(driver, 'Share picture');

  expect([name, [...bytes.subarray(0, 4)]]).toEqual(['cupful-2027-01.png', PNG_SIGNATURE]);
});
