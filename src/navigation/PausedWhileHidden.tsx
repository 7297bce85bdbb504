import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';

import { useAppStore } from '../hooks/redux';
import type { AppStore } from '../state/appStore';

type Props = { children: ReactNode };

/**
 * Keeps a screen on the state it last showed while another screen has the focus. A save then does
 * not rebuild the search index or the charts of screens that nobody is looking at.
 */
function PausedWhileHidden({ children }: Props): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();

  const pausableStore = useMemo((): AppStore => {
    let shownState = store.getState();
    return {
      ...store,
      getState: () => {
        shownState = navigation.isFocused() ? store.getState() : shownState;
        return shownState;
      },
      subscribe: listener => {
        const unsubscribers = [
          store.subscribe(listener),
          navigation.addListener('focus', listener),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    };
  }, [navigation, store]);

  return <ReduxProvider store={pausableStore}>{children}</ReduxProvider>;
}

/** For the `layout` prop of a screen. */
export function renderPausedWhileHidden({ children }: Props): ReactElement {
  return <PausedWhileHidden>{children}</PausedWhileHidden>;
}
