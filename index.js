import 'react-native-get-random-values';
import { AppRegistry, LogBox } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { pollNotifications } from './src/notifications/pollNotifications';
import { createNativeServices } from './src/services/createNativeServices';

// Reanimated logs this for the libraries that docs/phone-builds.md lists.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = createNativeServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
services.backgroundFetch.registerHeadlessTask(() =>
  pollNotifications(services),
);
