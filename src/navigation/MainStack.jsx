import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NotificationsProvider } from '../notifications/NotificationsProvider';
import { useSyncTriggers } from '../session/useSyncTriggers';
import { MainTabs } from './MainTabs';
import { stackRoutes } from './stackRoutes';
import { useOpenPendingSubject } from './useOpenPendingSubject';

const Stack = createNativeStackNavigator();

export function MainStack() {
  useSyncTriggers();
  useOpenPendingSubject();
  return (
    <NotificationsProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {stackRoutes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NotificationsProvider>
  );
}
