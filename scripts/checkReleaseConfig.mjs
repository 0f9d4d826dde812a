// The first step of the Gradle and Xcode release builds.
// Usage: node checkReleaseConfig.mjs CONFIG_PATH [LINK_HOST]
// Xcode passes LINK_HOST, the host that `pod install` last copied from CONFIG_PATH.
import { readFileSync } from 'node:fs';

function exitWithError(message) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${message}`);
  process.exit(1);
}

function isHttpsOrigin(url) {
  return (
    URL.canParse(url) &&
    url.startsWith('https://') &&
    new URL(url).origin === url
  );
}

const [configPath, linkHost] = process.argv.slice(2);
const { apiUrl } = JSON.parse(readFileSync(configPath, 'utf8'));

if (!isHttpsOrigin(apiUrl)) {
  exitWithError(
    `apiUrl in ${configPath} must be an https origin without a path or trailing slash, received "${apiUrl}"`,
  );
}

const { hostname } = new URL(apiUrl);
if (hostname.endsWith('.example')) {
  exitWithError(
    `apiUrl in ${configPath} must name a deployed server, received the example value "${apiUrl}"`,
  );
}
if (linkHost !== undefined && linkHost !== hostname) {
  exitWithError(
    `EARMARK_LINK_HOST must be "${hostname}", received "${linkHost}". Run "bundle exec pod install" in ios/.`,
  );
}
