import { createDrink, deleteDrink, updateDrink } from '../../src/state/drinkThunks';
import { buildDrink, buildEntry } from '../support/factories';
import { installFakeClock, listEntries, resumeAt, startApp } from './support';

installFakeClock();

const DRINK = buildDrink();

test('a failed write adds no drink', async () => {
  const app = await startApp();
  app.storage.failNextWrite();
  await expect(app.dispatch(createDrink(DRINK))).rejects.toThrow('Injected failure');
  expect(app.getState().drinks).toEqual([]);
});

test('an edit after the clock was set back still has a later updatedAt', async () => {
  const app = await startApp({ drinks: [DRINK] });
  resumeAt(app, new Date(2020, 0, 1));
  const { updatedAt } = await app.dispatch(updateDrink(DRINK, { name: 'Renamed' }));
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(DRINK.updatedAt));
});

test('deleting a drink leaves its entries', async () => {
  const entry = buildEntry({ drinkId: DRINK.id });
  const app = await startApp({ drinks: [DRINK], entries: [entry] });
  await app.dispatch(deleteDrink(DRINK.id));
  expect(app.getState().drinks).toEqual([]);
  expect(listEntries(app)).toEqual([entry]);
});
