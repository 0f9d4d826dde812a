import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { pollNotifications } from './src/notifications/pollNotifications';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
services.backgroundFetch.registerHeadlessTask(() =>
  pollNotifications(services),
);
