const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs each test file in the project's `timeZone` and defines the global `setTimeZone(name)`.
 * A test cannot assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone(config.projectConfig.testEnvironmentOptions.timeZone);
  }
};
