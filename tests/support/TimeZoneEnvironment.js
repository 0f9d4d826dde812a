const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'UTC';

function setTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

/** Adds `global.setTimeZone`, because `process.env` inside a test is a copy that Node does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }
};
