import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { FIXTURE_DIRECTORY } from './support';

const SCRIPT_PATH = join(__dirname, '../../../scripts/inspectImport.ts');

function runScript(filename, ...options) {
  const path = join(FIXTURE_DIRECTORY, 'csv', filename);
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, path, ...options],
    { encoding: 'utf8' },
  );
  return { status, ...JSON.parse(stdout) };
}

it('prints entries without generated fields, and errors with row, value and cause', () => {
  const { status, entries, errors } = runScript('row-errors.csv');
  expect([status, entries.length]).toEqual([0, 1]);
  expect(Object.keys(entries[0]).filter(key => /^(id|createdAt|updatedAt)$/.test(key))).toEqual([]);
  expect(errors).toContain('Row 5: price "-8" is negative.');
});

it.each([
  ['gbk.csv', 'CSV UTF-8'],
  ['ambiguous.csv', '--date-order'],
])('exits with 1 for %s and names the remedy', (filename, remedy) => {
  expect(runScript(filename)).toEqual({
    status: 1,
    entries: [],
    errors: [expect.stringContaining(remedy)],
  });
});

it('applies --date-order', () => {
  const { entries } = runScript('ambiguous.csv', '--date-order', 'month_first');
  expect(entries[0].dateKey).toBe('2026-02-11');
});
