import { createEditDraft, parseEntryDraft } from '../../src/domain/entryDraft';
import {
  selectPrefill,
  selectRecentDrinkKeys,
  selectSearchResults,
} from '../../src/state/drinkSelectors';
import {
  createEntry,
  deleteEntry,
  repeatDrink,
  undoChange,
  updateEntry,
} from '../../src/state/entryThunks';
import { updateSettings } from '../../src/state/settingsThunks';
import { buildEntry } from '../support/factories';
import {
  buildValues,
  installFakeClock,
  listEntries,
  resumeAt,
  startApp,
  startAppWith,
} from './support';

installFakeClock();
afterEach(() => setTimeZone('Asia/Shanghai'));

const ENTRY = buildEntry({ drinkId: 'usual', consumedAt: '2027-01-07T15:00:00' });

describe.each([
  ['a save', () => createEntry(buildValues())],
  ['a one-tap save', () => repeatDrink('usual')],
  ['an edit', () => updateEntry(ENTRY, buildValues({ note: 'Edited' }))],
  ['a delete', () => deleteEntry(ENTRY)],
])('%s', (_, createThunk) => {
  test('changes the state only after the write resolves', async () => {
    const app = await startApp({ entries: [ENTRY] });
    const initialState = app.getState();
    const resumeWrites = app.storage.pauseWrites();
    const result = app.dispatch(createThunk());
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.getState()).toBe(initialState);

    resumeWrites();
    await result;
    expect(listEntries(app)).not.toEqual([ENTRY]);
    expect(listEntries(await startAppWith(app))).toEqual(listEntries(app));
  });

  test('rejects and changes no state when the write fails', async () => {
    const app = await startApp({ entries: [ENTRY] });
    const initialState = app.getState();
    app.storage.failNextWrite();
    await expect(app.dispatch(createThunk())).rejects.toThrow('Injected failure');
    expect(app.getState()).toBe(initialState);
  });
});

test('concurrent saves in one month are all kept', async () => {
  const app = await startApp();
  await Promise.all(['a', 'b', 'c'].map(note => app.dispatch(createEntry(buildValues({ note })))));
  expect(
    listEntries(app)
      .map(entry => entry.note)
      .sort(),
  ).toEqual(['a', 'b', 'c']);
});

test('an edit into another month leaves no copy behind', async () => {
  const app = await startApp({ entries: [ENTRY] });
  await app.dispatch(updateEntry(ENTRY, buildValues({ consumedAt: '2026-12-31T09:00:00' })));
  expect(app.getState().entries).toMatchObject({ '2026-12': [{ id: ENTRY.id }], '2027-01': [] });
});

test('a save keeps the identity of the other months, on which their caches depend', async () => {
  const app = await startApp({ entries: [buildEntry({ consumedAt: '2026-12-01T09:00:00' })] });
  const december = app.getState().entries['2026-12'];
  await app.dispatch(createEntry(buildValues()));
  expect(app.getState().entries['2026-12']).toBe(december);
});

test('a settings change keeps the identity of the log', async () => {
  const app = await startApp({ entries: [ENTRY] });
  const log = app.getState().entries;
  await app.dispatch(updateSettings({ currency: '$' }));
  expect(app.getState().entries).toBe(log);
});

test('an edit after the clock was set back still has a later updatedAt', async () => {
  const app = await startApp();
  const { entry } = await app.dispatch(createEntry(buildValues()));
  resumeAt(app, new Date(2027, 0, 8, 6));
  const edit = await app.dispatch(updateEntry(entry, buildValues({ note: 'Edited' })));
  expect(Date.parse(edit.entry.updatedAt)).toBeGreaterThan(Date.parse(entry.updatedAt));
  expect(edit.entry.createdAt).toBe(entry.createdAt);
});

test('a drink logged at 00:30 in Shanghai keeps its date and time when edited in Los Angeles', async () => {
  const app = await startApp();
  resumeAt(app, new Date(2027, 0, 1, 0, 30));
  const { entry } = await app.dispatch(repeatDrink('luckin-latte'));
  setTimeZone('America/Los_Angeles');
  const { value } = parseEntryDraft({ ...createEditDraft(entry), note: 'Jet lag' }, entry.dateKey);
  await app.dispatch(updateEntry(entry, value));
  expect(listEntries(app)).toMatchObject([
    { consumedAt: '2027-01-01T00:30:00', dateKey: '2027-01-01', note: 'Jet lag' },
  ]);
});

test('the first of 21 drinks leaves Recent, and search finds it with its last options', async () => {
  const first = buildEntry({ name: 'Quince Fizz', size: 'xl', consumedAt: '2027-01-01T09:00:00' });
  const others = Array.from({ length: 20 }, (_, index) => buildEntry({ name: `Blend ${index}` }));
  const state = (await startApp({ entries: [first, ...others] })).getState();
  const [drinkKey] = selectSearchResults(state, 'quince');
  expect(selectRecentDrinkKeys(state)).not.toContain(drinkKey);
  expect(selectPrefill(state, drinkKey)).toMatchObject({
    drink: { name: 'Quince Fizz' },
    serving: { size: 'xl' },
  });
});

describe('Undo', () => {
  test('of a delete puts back the identical record', async () => {
    const app = await startApp({ entries: [ENTRY] });
    await app.dispatch(deleteEntry(ENTRY));
    await app.dispatch(undoChange(app.getState().notices.undo));
    expect(listEntries(app)).toEqual([ENTRY]);
    expect(app.getState().notices.undo).toBeNull();
  });

  test('stays on offer after a failure, and works when repeated', async () => {
    const app = await startApp({ entries: [ENTRY] });
    await app.dispatch(repeatDrink('usual'));
    app.storage.failNextWrite();
    await app.dispatch(undoChange(app.getState().notices.undo));
    expect(app.getState().notices.undo.hasFailed).toBe(true);
    await app.dispatch(undoChange(app.getState().notices.undo));
    expect(listEntries(app)).toEqual([ENTRY]);
  });

  test('of a save is withdrawn once that entry is edited', async () => {
    const app = await startApp({ entries: [ENTRY] });
    const { entry } = await app.dispatch(repeatDrink('usual'));
    await app.dispatch(updateEntry(entry, buildValues({ note: 'Edited' })));
    expect(app.getState().notices.undo).toBeNull();
  });

  test('leaves a newer offer in place', async () => {
    const app = await startApp({ entries: [ENTRY] });
    await app.dispatch(repeatDrink('usual'));
    await Promise.all([
      app.dispatch(undoChange(app.getState().notices.undo)),
      app.dispatch(deleteEntry(ENTRY)),
    ]);
    expect(app.getState().notices.undo).toMatchObject({ change: 'deleted', entry: ENTRY });
  });
});
