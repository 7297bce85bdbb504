import { act, fireEvent, screen } from '@testing-library/react-native';
import { PanGestureHandler, State, Swipeable } from 'react-native-gesture-handler';

import {
  deleteEntry,
  enterText,
  openDay,
  performAccessibilityAction,
  pickDateTime,
  pressButton,
  pressUndo,
  toggleCheckbox,
} from '../support/actions';
import { advanceTime, listStoredEntries, restartApp, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getButton,
  getFigure,
  listRowNames,
  queryButton,
} from '../support/queries';

const ROW_NAME = /^House Latte, 09:00/;

async function openLoggedDay(options) {
  const services = await startApp({ entries: [buildEntry()], ...options });
  await openDay('January 8');
  return services;
}

function swipeRowOpen() {
  const row = screen.UNSAFE_getByType(Swipeable);
  const layout = { x: 220, y: 0, width: 300, height: 72 };
  for (const view of row.findAll(node => node.type === 'View' && node.props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  const nativeEvent = { oldState: State.ACTIVE, state: State.END, translationX: -80, velocityX: 0 };
  act(() => row.findByType(PanGestureHandler).props.onHandlerStateChange({ nativeEvent }));
  return advanceTime();
}

test('lists the entries newest first, with the totals', async () => {
  const mocha = { name: 'Mocha', size: 'large', priceCents: 990, kcal: 310 };
  await openLoggedDay({
    entries: [buildEntry(), buildEntry({ ...mocha, consumedAt: '2027-01-08T15:00:00' })],
  });

  expectText('Friday, January 8');
  expect(listRowNames()).toEqual([
    'Mocha, 15:00, Corner Cafe, Large, ¥9.90, 310 kcal',
    'House Latte, 09:00, Corner Cafe, Medium, ¥20, 200 kcal',
  ]);
  expect(['Spend', 'Cups', 'Calories'].map(getFigure)).toEqual(['¥29.90', '2', '510']);
});

describe('editing', () => {
  test('an option moves the calories but not the price', async () => {
    await openLoggedDay();
    await pressButton(ROW_NAME);
    await toggleCheckbox('Whipped cream');
    await pressButton('Save');

    expect(listRowNames()).toEqual(['House Latte, 09:00, Corner Cafe, Medium, ¥20, 280 kcal']);
  });

  test('a new date moves the entry to another month, also after a restart', async () => {
    const services = await openLoggedDay();
    await pressButton(ROW_NAME);
    await pickDateTime('Date', '2026-12-24');
    await pressButton('Save');
    expectText('No drinks on this day');

    await restartApp(services);
    expect(getFigure('Cups')).toBe('0');
    await pressButton('Previous month');
    expectButton('December 24, 1 cup, latest coffee');
  });
});

describe('deleting', () => {
  test('a swipe reveals Delete, which asks first', async () => {
    await openLoggedDay();
    expect(queryButton('Delete')).not.toBeOnTheScreen();
    await swipeRowOpen();
    await pressButton('Delete');
    expectText('Delete this entry?');

    await pressButton('Delete');
    expectText('No drinks on this day');
  });

  test('cancelling the screen reader action keeps the entry', async () => {
    const services = await openLoggedDay();
    expect(getButton(ROW_NAME)).toHaveProp('accessibilityActions', [
      { name: 'delete', label: 'Delete' },
    ]);
    await performAccessibilityAction(ROW_NAME, 'delete');
    await pressButton('Cancel');

    expectNoText('Delete this entry?');
    expect(listStoredEntries(services)).toHaveLength(1);
  });

  test('Edit Entry deletes without asking about its unsaved changes', async () => {
    await openLoggedDay();
    await pressButton(ROW_NAME);
    await enterText('Note', 'Wrong day');
    await pressButton('Delete');
    await pressButton('Delete');

    expectText('No drinks on this day');
    expectButton('Undo');
  });

  test('a failed write keeps the entry and says so', async () => {
    const { storage } = await openLoggedDay();
    storage.failNextWrite();
    await deleteEntry(ROW_NAME);

    expectText("Couldn't delete, try again");
    expectButton(ROW_NAME);
  });

  test('Undo puts back the identical record and raises no alert', async () => {
    const entry = buildEntry({ note: 'Nice', rating: 4 });
    const settings = { monthlyBudgetCents: 1000, goalAlerts: true, notificationsGranted: true };
    const services = await openLoggedDay({ entries: [entry], settings });
    await deleteEntry(ROW_NAME);
    await pressUndo();

    expectButton(ROW_NAME);
    expect(listStoredEntries(services)).toEqual([entry]);
    expectNoText(/over budget/);
    expect(services.notifier.displayedAlerts).toEqual([]);
  });
});
