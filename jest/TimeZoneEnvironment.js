const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Runs a test file in the time zone of its `@jest-environment-options {"timeZone": …}` docblock.
 * A test cannot set `process.env.TZ` itself, because Jest gives it a copy of `process`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
