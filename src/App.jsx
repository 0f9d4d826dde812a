import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { PendingSubjectProvider } from './navigation/PendingSubjectProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ToastHost } from './overlays/ToastHost';
import { ServicesContext } from './services/ServicesContext';
import { SessionProvider } from './session/SessionProvider';
import { StoreProvider } from './session/StoreProvider';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <PendingSubjectProvider>
                <ErrorBoundary>
                  <SessionProvider>
                    <StoreProvider>
                      <RootNavigator />
                      <ToastHost />
                    </StoreProvider>
                  </SessionProvider>
                </ErrorBoundary>
              </PendingSubjectProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
