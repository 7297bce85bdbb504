import { pressButton, pressUndo, repeatHouseLatte } from '../support/actions';
import { advanceTime, listStoredEntries, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import { expectButton, expectNoText, expectText } from '../support/queries';

test('"+" saves what the form would prefill, and Undo removes it', async () => {
  const serving = { size: 'large', milkBase: 'oat', addOnIds: ['extra-shot'], priceCents: 1850 };
  const entry = buildEntry({
    ...serving,
    kcal: 333,
    kcalOverridden: true,
    note: 'Nice',
    rating: 5,
  });
  const services = await startApp({ entries: [entry] });
  await repeatHouseLatte();

  expectText('Logged House Latte');
  expectText('¥18.50 · 333 kcal');
  expect(listStoredEntries(services)).toContainEqual(
    expect.objectContaining({ ...serving, dateKey: '2027-01-10', note: '', rating: null }),
  );

  await pressUndo();
  expectNoText('Logged House Latte');
  expect(listStoredEntries(services)).toEqual([entry]);
});

test('a double tap logs one cup', async () => {
  await startApp({ entries: [buildEntry()] });
  await pressButton('Log House Latte again');
  await repeatHouseLatte();

  expectButton('January 10, 1 cup, latest coffee');
});

test('the second tap of a double tap cannot hit Undo', async () => {
  await startApp({ entries: [buildEntry()] });
  await pressButton('Log House Latte again');
  await pressButton('Undo');

  expectButton('January 10, 1 cup, latest coffee');
});

test('a failed write shows an error and offers no Undo', async () => {
  const { storage } = await startApp({ entries: [buildEntry()] });
  storage.failNextWrite();
  await repeatHouseLatte();

  expectText("Couldn't save, try again");
  expectNoText('Undo');
});

test('a failed Undo stays on offer', async () => {
  const { storage } = await startApp({ entries: [buildEntry()] });
  await repeatHouseLatte();
  storage.failNextWrite();
  await pressUndo();
  await advanceTime(60_000);
  expectText("Couldn't undo, try again");

  await pressUndo();
  expectButton('January 10, no drinks');
});

test('the notice goes away by itself', async () => {
  await startApp({ entries: [buildEntry()] });
  await repeatHouseLatte();
  await advanceTime(60_000);

  expectNoText('Undo');
  expectButton('January 10, 1 cup, latest coffee');
});

test('saving the same drink through the form withdraws the Undo of the earlier cup', async () => {
  await startApp({ entries: [buildEntry()] });
  await repeatHouseLatte();
  await pressButton(/^House Latte, /);
  await pressButton('Save');

  expectNoText('Logged House Latte');
});
