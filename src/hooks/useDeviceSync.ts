import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { appForegrounded, deviceStateRead } from '../state/deviceSlice';
import { selectCurrentTime } from '../state/selectors';
import { useAppDispatch, useAppSelector } from './redux';
import { useServices } from './useServices';

/** Reads the time and the device language on each hour, midnight included, and each foreground. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const { deviceLocale } = useServices();
  const currentTime = useAppSelector(selectCurrentTime);

  useEffect(() => {
    function readDeviceState(): void {
      dispatch(deviceStateRead({ currentTime: Date.now(), language: deviceLocale.getLanguage() }));
    }
    const nextHour = startOfHour(addHours(currentTime, 1)).getTime();
    const timer = setTimeout(readDeviceState, nextHour - Date.now());
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        readDeviceState();
        dispatch(appForegrounded());
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [currentTime, deviceLocale, dispatch]);
}
