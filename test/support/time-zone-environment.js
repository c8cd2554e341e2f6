const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in `testEnvironmentOptions.timeZone`. A test's own `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.global.expectedTimeZone = this.timeZone;
  }

  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
