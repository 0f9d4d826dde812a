import { NativeModules } from 'react-native';
import releaseConfig from '../../release.config.json';

const DEBUG_API_PORT = 3000;

/** Returns the host from which a debug build loaded its bundle. */
function getMetroHost() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // An iPhone that cannot reach Metro loads an embedded bundle, whose file URL has no host.
  return new URL(scriptURL).hostname || 'localhost';
}

export function getApiUrl() {
  if (__DEV__) {
    return `http://${getMetroHost()}:${DEBUG_API_PORT}`;
  }
  return releaseConfig.apiUrl;
}
