import { useEffect } from 'react';

import { noticeDismissed, type NoticesState } from '../state/noticesSlice';
import { useAppDispatch, useAppSelector } from './redux';

const NOTICE_TIMEOUT_MS = 10_000;
const CONFIRMATION_TIMEOUT_MS = 2500;

/** A null `timeoutMs` keeps the notice until the user acts. A new notice restarts the timeout. */
function useNoticeTimeout(slot: keyof NoticesState, timeoutMs: number | null): void {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notices[slot]);
  useEffect(() => {
    if (notice && timeoutMs !== null) {
      const timer = setTimeout(() => dispatch(noticeDismissed(slot)), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [dispatch, notice, slot, timeoutMs]);
}

export function useNoticeTimeouts(): void {
  const hasUndoFailed = useAppSelector(state => state.notices.undo?.hasFailed);
  const isConfirmation = useAppSelector(state => state.notices.message?.code === 'saved');
  useNoticeTimeout('undo', hasUndoFailed ? null : NOTICE_TIMEOUT_MS);
  useNoticeTimeout('goals', NOTICE_TIMEOUT_MS);
  useNoticeTimeout('message', isConfirmation ? CONFIRMATION_TIMEOUT_MS : NOTICE_TIMEOUT_MS);
}
