import { getMonthKey, toDateKey, toWallClockTime } from '../domain/dates';
import { getDrinkKey, type DrinkKey } from '../domain/drinkUsage';
import { parseEntryDraft, type EntryValues } from '../domain/entryDraft';
import type { GoalProgress } from '../domain/goals';
import { createNewDraft } from '../domain/prefill';
import type { Entry } from '../domain/types';
import type { AsyncThunk } from './appStore';
import { selectPrefill } from './drinkSelectors';
import { checkGoals, releaseAlertsOfSave } from './goalThunks';
import { noticeDismissed, undoOffered, type UndoOffer } from './noticesSlice';
import { createRecordStamps, createUpdateTimestamp } from './recordStamps';
import { selectCurrency } from './selectors';
import { contentsWritten } from './storeActions';

/** `dueGoals` are the goals for which the caller sends a notification. */
export type SaveResult = { entry: Entry; dueGoals: GoalProgress[] };

function putEntry(entry: Entry, previous?: Entry): AsyncThunk {
  return async (dispatch, _, { store }) => {
    const previousMonthKey = previous && getMonthKey(previous.dateKey);
    dispatch(contentsWritten(await store.put({ collection: 'entries', entry, previousMonthKey })));
  };
}

function removeEntry({ id, dateKey }: Entry): AsyncThunk {
  return async (dispatch, _, { store }) => {
    const monthKey = getMonthKey(dateKey);
    dispatch(contentsWritten(await store.delete({ collection: 'entries', id, monthKey })));
    dispatch(noticeDismissed('goals'));
  };
}

export function createEntry(values: EntryValues): AsyncThunk<SaveResult> {
  return async (dispatch, getState) => {
    const entry = { ...values, ...createRecordStamps() };
    await dispatch(putEntry(entry));
    // An offer for an earlier cup of the same drink would seem to be about this one.
    const { undo } = getState().notices;
    if (undo?.change === 'created' && getDrinkKey(undo.entry) === getDrinkKey(entry)) {
      dispatch(noticeDismissed('undo'));
    }
    return { entry, dueGoals: await dispatch(checkGoals(entry.dateKey)) };
  };
}

export function updateEntry(previous: Entry, values: EntryValues): AsyncThunk<SaveResult> {
  return async (dispatch, getState) => {
    const entry = { ...previous, ...values, updatedAt: createUpdateTimestamp(previous.updatedAt) };
    await dispatch(putEntry(entry, previous));
    // Undoing the creation now would also discard this edit.
    if (getState().notices.undo?.entry.id === entry.id) {
      dispatch(noticeDismissed('undo'));
    }
    return { entry, dueGoals: await dispatch(checkGoals(entry.dateKey)) };
  };
}

/** Saves what the Entry Form would have prefilled for the drink, and offers Undo. */
export function repeatDrink(drinkKey: DrinkKey): AsyncThunk<SaveResult> {
  return async (dispatch, getState) => {
    const now = new Date();
    const prefill = selectPrefill(getState(), drinkKey);
    const draft =
      prefill && createNewDraft(prefill, toWallClockTime(now), selectCurrency(getState()));
    const values = draft && parseEntryDraft(draft, toDateKey(now));
    if (!values?.isValid) {
      throw new Error(`drinkKey "${drinkKey}" has no valid prefill`);
    }
    const result = await dispatch(createEntry(values.value));
    const alertedGoalKinds = result.dueGoals.map(goal => goal.kind);
    dispatch(
      undoOffered({ change: 'created', entry: result.entry, alertedGoalKinds, hasFailed: false }),
    );
    return result;
  };
}

/** Deletes the entry and offers Undo. */
export function deleteEntry(entry: Entry): AsyncThunk {
  return async dispatch => {
    await dispatch(removeEntry(entry));
    dispatch(undoOffered({ change: 'deleted', entry, alertedGoalKinds: [], hasFailed: false }));
  };
}

/** Never rejects: after a failure the offer stays, and each step is safe to repeat. */
export function undoChange(offer: UndoOffer): AsyncThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(offer.change === 'created' ? removeEntry(offer.entry) : putEntry(offer.entry));
      await dispatch(releaseAlertsOfSave(offer.alertedGoalKinds, offer.entry.dateKey));
    } catch {
      dispatch(undoOffered({ ...offer, hasFailed: true }));
      return;
    }
    if (getState().notices.undo === offer) {
      dispatch(noticeDismissed('undo'));
    }
  };
}
