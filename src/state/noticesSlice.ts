import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GoalProgress } from '../domain/goals';
import type { GoalKind } from '../domain/settings';
import type { Entry } from '../domain/types';
import { StoreError } from '../services/store/types';

export type UndoOffer = {
  change: 'created' | 'deleted';
  entry: Entry;
  /** The goals whose notification for this period the save used. */
  alertedGoalKinds: GoalKind[];
  hasFailed: boolean;
};

export type MessageCode =
  | 'saved'
  | 'drinkDeleted'
  | 'exportIncomplete'
  | 'saveFailed'
  | 'valueTooLarge'
  | 'newerVersion'
  | 'deleteFailed'
  | 'exportFailed'
  | 'shareFailed'
  | 'stillUnreadable';

export function getSaveFailureCode(error: unknown): MessageCode {
  const code = error instanceof StoreError ? error.code : undefined;
  if (code === 'value_too_large') {
    return 'valueTooLarge';
  }
  return code === 'newer_version' ? 'newerVersion' : 'saveFailed';
}

/** Three independent slots, so that no other notice displaces Undo. */
export type NoticesState = {
  undo: UndoOffer | null;
  goals: GoalProgress[] | null;
  message: { code: MessageCode } | null;
};

const initialState: NoticesState = { undo: null, goals: null, message: null };

const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    undoOffered(state, { payload }: PayloadAction<UndoOffer>) {
      state.undo = payload;
      state.message = null;
    },
    goalsChecked(state, { payload }: PayloadAction<GoalProgress[]>) {
      state.goals = payload.length > 0 ? payload : null;
      state.message = null;
    },
    /** A goal notice already says that the entry was saved. */
    saveConfirmed(state) {
      state.message = state.goals ? null : { code: 'saved' };
    },
    messageShown(state, { payload }: PayloadAction<MessageCode>) {
      state.message = { code: payload };
    },
    noticeDismissed(state, { payload }: PayloadAction<keyof NoticesState>) {
      state[payload] = null;
    },
  },
});

export const { undoOffered, goalsChecked, saveConfirmed, messageShown, noticeDismissed } =
  noticesSlice.actions;
export const noticesReducer = noticesSlice.reducer;
