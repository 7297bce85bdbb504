import { useEffect, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/redux';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useNoticeTimeouts } from '../hooks/useNoticeTimeouts';
import { useReminderSync } from '../hooks/useReminderSync';
import { LoadingScreen } from '../screens/LoadingScreen';
import { selectIsLoaded } from '../state/selectors';
import { loadUserData } from '../state/storageThunks';
import { RootNavigator } from './RootNavigator';

/** A leaf component, so that the state these hooks watch renders no screen again. */
function BackgroundTasks(): null {
  useDeviceSync();
  useReminderSync();
  useNoticeTimeouts();
  return null;
}

/** Loads the stored data, then shows the screens. */
export function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsLoaded);

  useEffect(() => {
    dispatch(loadUserData());
  }, [dispatch]);

  if (!isLoaded) {
    return <LoadingScreen />;
  }
  return (
    <>
      <BackgroundTasks />
      <RootNavigator />
    </>
  );
}
