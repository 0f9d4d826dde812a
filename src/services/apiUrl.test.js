import { NativeModules } from 'react-native';
import releaseConfig from '../../release.config.json';
import { getApiUrl } from './apiUrl';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a simulator or USB', 'http://localhost:8081/index.bundle', 'localhost'],
  ['an Android emulator', 'http://10.0.2.2:8081/index.bundle', '10.0.2.2'],
  ['the LAN', 'http://192.168.1.20:8081/index.bundle', '192.168.1.20'],
  ['an embedded bundle', 'file:///Earmark.app/main.jsbundle', 'localhost'],
])('returns the development API for %s', (_target, scriptURL, expectedHost) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getApiUrl()).toBe(`http://${expectedHost}:3000`);
});

test('returns the configured apiUrl in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(getApiUrl()).toBe(releaseConfig.apiUrl);
});
