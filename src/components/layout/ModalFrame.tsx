import { createContext, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, useSafeAreaFrame } from 'react-native-safe-area-context';

/** The distance from the top of the window to the top of the current screen. */
export const KeyboardOffsetContext = createContext(0);

type Props = { children: ReactNode };

function KeyboardOffsetProvider({ children }: Props): ReactNode {
  const heightDifference = useWindowDimensions().height - useSafeAreaFrame().height;
  const offset = Platform.OS === 'ios' ? heightDifference : 0;
  return <KeyboardOffsetContext value={offset}>{children}</KeyboardOffsetContext>;
}

/** An iOS modal is a sheet that starts below the status bar, so it measures its own safe area. */
export function ModalFrame({ children }: Props): ReactNode {
  return (
    <SafeAreaProvider>
      <KeyboardOffsetProvider>{children}</KeyboardOffsetProvider>
    </SafeAreaProvider>
  );
}
