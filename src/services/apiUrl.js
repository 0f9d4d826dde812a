import releaseConfig from '../../release.config.json';

// Android reaches this address through `adb reverse tcp:3000 tcp:3000`.
const DEBUG_API_URL = 'http://localhost:3000';

export function getApiUrl() {
  if (__DEV__) {
    return DEBUG_API_URL;
  }
  const { apiUrl } = releaseConfig;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `apiUrl in release.config.json must start with https://, received "${apiUrl}"`,
    );
  }
  return apiUrl;
}
