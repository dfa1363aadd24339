const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/**
 * Gives tests a global `setTimeZone(timeZone)`. A test cannot set `process.env.TZ` itself, because
 * Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.initialTimeZone);
    await super.teardown();
  }
};
