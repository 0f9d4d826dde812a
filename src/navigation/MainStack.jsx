import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { NotificationsProvider } from '../notifications/NotificationsProvider';
import { useSyncTriggers } from '../session/useSyncTriggers';
import { MainTabs } from './MainTabs';
import { stackRoutes } from './stackRoutes';
import { useOpenPendingSubject } from './useOpenPendingSubject';

const Stack = createNativeStackNavigator();

// Screen transitions are native, so Reanimated does not skip them.
const REDUCED_MOTION_OPTIONS = { animation: 'fade' };

export function MainStack() {
  const isMotionReduced = useReducedMotion();
  useSyncTriggers();
  useOpenPendingSubject();
  return (
    <NotificationsProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {stackRoutes.map(route => (
          <Stack.Screen
            key={route.name}
            {...route}
            options={{
              ...route.options,
              ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
            }}
          />
        ))}
      </Stack.Navigator>
    </NotificationsProvider>
  );
}
