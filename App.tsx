import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { PreferencesProvider } from './src/components/PreferencesProvider';
import { ServicesContext } from './src/hooks/useServices';
import { AppContent } from './src/navigation/AppContent';
import type { Services } from './src/services/types';
import { createAppStore } from './src/state/appStore';

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ReduxProvider store={store}>
            <PreferencesProvider>
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
            </PreferencesProvider>
          </ReduxProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
