import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
