import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSyncTriggers } from '../session/useSyncTriggers';
import { MainTabs } from './MainTabs';
import { concertRoutes } from './routes/concertRoutes';
import { listRoutes } from './routes/listRoutes';
import { musicRoutes } from './routes/musicRoutes';
import { settingsRoutes } from './routes/settingsRoutes';

const Stack = createNativeStackNavigator();

const routes = [
  ...concertRoutes,
  ...listRoutes,
  ...musicRoutes,
  ...settingsRoutes,
];

export function MainStack() {
  useSyncTriggers();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {routes.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
