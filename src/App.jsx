import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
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
              <SessionProvider>
                <StoreProvider>
                  <RootNavigator />
                  <ToastHost />
                </StoreProvider>
              </SessionProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
