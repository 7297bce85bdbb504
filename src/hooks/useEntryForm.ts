import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { toDateKey } from '../domain/dates';
import {
  changeServing,
  changeType,
  parseEntryDraft,
  type EntryDraft,
  type EntryErrors,
} from '../domain/entryDraft';
import { getError } from '../domain/result';
import type { DrinkType, Entry, Serving } from '../domain/types';
import { createEntry, deleteEntry, updateEntry } from '../state/entryThunks';
import { saveConfirmed, type MessageCode } from '../state/noticesSlice';
import { useAppDispatch } from './redux';
import { useGoalAlerts } from './useGoalAlerts';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

export type EntryForm = {
  draft: EntryDraft;
  setDraft: (draft: EntryDraft) => void;
  // These three keep their identity, so that typing renders no picker again.
  setType: (type: DrinkType) => void;
  setServing: (serving: Serving) => void;
  setRating: (rating: number | null) => void;
  errors: EntryErrors;
  isSubmitting: boolean;
  failureCode: MessageCode | null;
  leaveGuard: LeaveGuard;
  saveDraft: () => void;
  deleteEditedEntry: (entry: Entry) => void;
};

/** `editedEntry` is undefined for a new entry. */
export function useEntryForm(initialDraft: EntryDraft, editedEntry?: Entry): EntryForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sendGoalAlerts = useGoalAlerts();
  const { isSubmitting, failureCode, submitWrite } = useSubmit();
  const [draft, setDraft] = useState(initialDraft);
  const leaveGuard = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  // After a flight west, a stored entry can lie in tomorrow. It stays editable.
  const todayKey = toDateKey(new Date());
  const keepsStoredDate = editedEntry && draft.consumedAt.startsWith(editedEntry.dateKey);
  const result = parseEntryDraft(draft, keepsStoredDate ? editedEntry.dateKey : todayKey);

  function closeEditor(): void {
    leaveGuard.leaveWithoutAsking(() => navigation.getParent()?.goBack());
  }

  function saveDraft(): void {
    if (!result.isValid) {
      return;
    }
    submitWrite(async () => {
      const { dueGoals } = await dispatch(
        editedEntry ? updateEntry(editedEntry, result.value) : createEntry(result.value),
      );
      sendGoalAlerts(dueGoals);
      dispatch(saveConfirmed());
      closeEditor();
    });
  }

  function deleteEditedEntry(entry: Entry): void {
    submitWrite(async () => {
      await dispatch(deleteEntry(entry));
      closeEditor();
    }, 'deleteFailed');
  }

  const errors = getError(result) ?? {};
  return {
    draft,
    setDraft,
    setType: useCallback(type => setDraft(previous => changeType(previous, type)), []),
    setServing: useCallback(serving => setDraft(previous => changeServing(previous, serving)), []),
    setRating: useCallback(rating => setDraft(previous => ({ ...previous, rating })), []),
    errors,
    isSubmitting,
    failureCode,
    leaveGuard,
    saveDraft,
    deleteEditedEntry,
  };
}
